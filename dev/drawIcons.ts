import sharp from 'sharp';
import { paletteOf } from '@/constants/themes';
import { exitWith } from '@/server/exit';

const JADE = paletteOf('jade', 'light').primary;
const GOLD = paletteOf('cinnabar', 'dark').primary;

/** Twenty-four mountains around a needle on the meridian, in a square from −512 to 512. */
const mark = `
  <g fill="none" stroke="${GOLD}">
    <circle r="392" stroke-width="16"/><circle r="300" stroke-width="8"/>
    ${Array.from({ length: 24 }, (_, at) => `<path d="M0 300V392" stroke-width="8" transform="rotate(${7.5 + at * 15})"/>`).join('')}
  </g>
  <path d="M-39 297L-51 389H51L39 297ZM-39 -297L-51 -389H51L39 -297Z" fill="${GOLD}"/>
  <path d="M0 -270L72 0H-72Z" fill="#e8553b"/><path d="M0 270L72 0H-72Z" fill="#fff"/>
  <circle r="34" fill="${JADE}" stroke="${GOLD}" stroke-width="14"/>`;

const disc = `<circle r="512" fill="${JADE}"/><g transform="scale(1.1)">${mark}</g>`;

const icons = [
  { name: 'icon', size: 1024, body: `<path d="M-512 -512H512V512H-512Z" fill="${JADE}"/>${mark}` },
  { name: 'adaptive-icon', size: 1024, body: `<g transform="scale(0.72)">${mark}</g>` },
  { name: 'splash', size: 640, body: disc },
  { name: 'favicon', size: 64, body: disc },
];

/** `npx tsx dev/drawIcons.ts` draws the files in assets/icons. */
async function main(): Promise<void> {
  for (const { name, size, body } of icons) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${body}</svg>`;
    await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(`assets/icons/${name}.png`);
  }
}

main().catch(exitWith);
