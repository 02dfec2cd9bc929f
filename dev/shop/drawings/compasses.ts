import { divisionAt } from '@/src/domain/bearings/divisions';
import { mountains } from '@/src/domain/bearings/mountains';
import { trigrams } from '@/src/domain/bearings/trigrams';
import { inscription, repeat, shadowOf, type Drawing } from './studio';

const RED = '#a82a1a';
const GOLD = '#ecd082';

/** Luopans are read from the centre, with south at the top. */
const towards = (degrees: number, mark: string): string =>
  `<g transform="rotate(${degrees + 180})">${mark}</g>`;

function spokes(count: number, from: number, to: number, offsetDeg = 0): string {
  return repeat(count, (at) => towards(offsetDeg + (at * 360) / count, `<path d="M0 ${-from}V${-to}"/>`));
}

function trigramRing(ink: string): string {
  const bar = (solid: number, at: number): string =>
    `<path d="M-18 ${-78 - at * 10}h36" stroke="${ink}" stroke-width="6" stroke-dasharray="${solid ? 36 : '15 6'}"/>`;
  return trigrams.map(({ lines }, at) => towards(at * 45, lines.map(bar).join(''))).join('');
}

function mountainRings(ink: string): string {
  const cells = mountains.map(({ name, centreDeg, sanYuan }) => {
    const yang = sanYuan === 'yang';
    const ground = yang
      ? `<path d="M-19.6-148.7L-27.4-208.2A210 210 0 0 1 27.4-208.2L19.6-148.7Z" fill="${RED}"/>`
      : '';
    return (
      towards(centreDeg, ground + inscription(name, 0, -180, 33, yang ? GOLD : ink)) +
      towards(centreDeg - 7.5, inscription(name, 0, -132, 20, ink))
    );
  });
  return cells.join('');
}

function divisionRing(ink: string): string {
  const named = (degrees: number): string =>
    towards(
      degrees,
      [...divisionAt(degrees).name]
        .map((glyph, at) => inscription(glyph, 0, -240 + at * 17, 12, ink))
        .join(''),
    );
  return mountains.map(({ centreDeg }) => named(centreDeg + 3) + named(centreDeg + 12)).join('');
}

function dial(face: string, ink: string): string {
  return `<circle r="284" fill="#000" opacity=".35"/><circle r="280" fill="url(#${face})" stroke="url(#brass)" stroke-width="5"/>
    ${trigramRing(ink)}${mountainRings(ink)}${divisionRing(ink)}
    <g fill="none" stroke="${ink}" stroke-width="1.3">
      ${[114, 150, 210, 254, 274].map((radius) => `<circle r="${radius}"/>`).join('')}
      ${spokes(8, 62, 114, 22.5)}${spokes(24, 114, 150)}${spokes(24, 150, 210, 7.5)}${spokes(36, 254, 274)}
      <g stroke-width=".7">${spokes(120, 210, 254, 1.5)}${spokes(180, 264, 274)}</g>
    </g>
    <circle r="60" fill="#fbf8f0" stroke="url(#brass)" stroke-width="8"/>
    <path d="M0-50L7 0H-7Z" fill="${RED}"/><path d="M0 50L7 0H-7Z" fill="#1c2421"/><circle r="6" fill="url(#brass)"/>
    <path d="M-46-14A48 48 0 0 1 8-47A70 70 0 0 0-46-14Z" fill="#bcd3dc" opacity=".6"/>`;
}

function squareLuopan(base: string, face: string, ink: string, tiltDeg: number): string {
  const plate = 'x="-305" y="-305" width="610" height="610" rx="30"';
  const studs = repeat(4, (at) => towards(at * 90, '<circle cx="262" cy="262" r="13" fill="url(#brass)"/>'));
  return `<g transform="rotate(${tiltDeg}) scale(.96)">${shadowOf(`<rect ${plate}/>`)}
    <rect ${plate} fill="url(#${base})"/>${studs}${dial(face, ink)}
    <path d="M0-305V305M-305 0H305" stroke="#f0402a" stroke-width="1.8"/></g>`;
}

export const brassLuopan: Drawing = {
  backdrop: '#eadfcd',
  body: squareLuopan('cinnabar', 'brass', '#2a1c0c', -7),
  closeUp: [-90, -310],
};

export const lacquerLuopan: Drawing = {
  backdrop: '#d5e0d8',
  body: squareLuopan('rosewood', 'lacquer', GOLD, 6),
  closeUp: [-290, -310],
};

export const pocketLuopan: Drawing = {
  backdrop: '#e8d6cf',
  body: `<g fill="none" stroke="${RED}" stroke-linecap="round">
      <path d="M140-180C250-330 310-200 290-20V90" stroke-width="7"/>
      ${repeat(13, (at) => `<path d="M${281 + at * 1.5} 130Q${272 + at * 3} 200 ${263 + at * 4.5} 300" stroke-width="3"/>`)}
    </g>
    <circle cx="290" cy="70" r="19" fill="url(#jade)"/><rect x="276" y="100" width="28" height="36" rx="8" fill="url(#brass)"/>
    <g transform="translate(-55 20) scale(.88) rotate(14)">${shadowOf('<circle r="316"/>')}
      <circle r="316" fill="url(#rosewood)"/>${dial('boxwood', '#33200f')}</g>`,
};
