import { column, inscription, repeat, shadowOf, type Drawing } from './studio';

const PAPER = '#f6eeda';
const INK = '#211a13';
const SEAL = '#b5301f';

function volume(x: number, y: number, tiltDeg: number): string {
  const cover = 'x="-185" y="-270" width="370" height="540" rx="4"';
  const stitches = [-205, -70, 70, 205].map((height) => `M145 ${height}h40`).join('');
  return `<g transform="translate(${x} ${y}) rotate(${tiltDeg})">${shadowOf(`<rect ${cover}/>`)}
    <rect ${cover} transform="translate(-6 8)" fill="${PAPER}"/><rect ${cover} fill="url(#indigo)"/>
    <path d="M145-270V270${stitches}" stroke="${PAPER}" stroke-width="3.5"/>
    <rect x="-158" y="-242" width="92" height="310" fill="${PAPER}"/>
    <rect x="-150" y="-234" width="76" height="294" fill="none" stroke="${INK}" stroke-width="2.5"/>
    ${column('周易本義', -112, -180, 54, INK)}</g>`;
}

export const books: Drawing = {
  backdrop: '#e7dcc8',
  body: volume(85, -10, 11) + volume(-70, 15, -7),
  closeUp: [-330, -260],
};

/** The ruler's eight spans, and whether each is lucky. */
const spans = [...'财病离义官劫害本'].map((name) => ({ name, lucky: '财义官本'.includes(name) }));
const blade = 'x="-410" y="-68" width="820" height="136" rx="8"';

export const ruler: Drawing = {
  backdrop: '#d3ded9',
  body: `<g transform="rotate(-38)">${shadowOf(`<rect ${blade}/>`)}<rect ${blade} fill="url(#brass)"/>
    <rect x="-384" y="-68" width="768" height="136" fill="url(#boxwood)"/>
    ${repeat(81, (at) => `<path d="M${at * 9.6 - 384}-68v${at % 10 ? (at % 5 ? 14 : 24) : 136}" stroke="${INK}" stroke-width="1.6"/>`)}
    ${spans.map(({ name, lucky }, at) => inscription(name, at * 96 - 336, 14, 62, lucky ? SEAL : INK)).join('')}</g>`,
  closeUp: [-190, -190],
};

const ridges = [
  { fill: '#a9c4bb', path: 'M-130 10Q-100-70-76-40Q-50-170-16-120Q6-60 30-70Q70-20 130-30' },
  { fill: '#5f9787', path: 'M-130 90Q-90 30-50 70Q-10 50 20 0Q48-70 76 0Q100 60 130 40' },
  { fill: '#275f52', path: 'M-130 70Q-108 10-82 80Q-60 150-20 140Q40 190 130 160' },
];

export const scroll: Drawing = {
  backdrop: '#e4d5cb',
  body: `<path d="M-80-316L0-372L80-316" fill="none" stroke="#6e3a26" stroke-width="3"/><circle cy="-372" r="7" fill="url(#brass)"/>
    ${shadowOf('<path d="M-165-315H165V325H-165Z"/>')}<path d="M-165-315H165V325H-165Z" fill="#9fb0a4"/>
    <path d="M-165-262H165V262H-165Z" fill="#dcd2b6"/><path d="M-130-236H130V236H-130Z" fill="${PAPER}"/>
    <circle cx="-72" cy="-176" r="25" fill="#d9583b"/>
    ${ridges.map(({ fill, path }) => `<path d="${path}V236H-130Z" fill="${fill}"/>`).join('')}
    <path d="M10 96h96M44 114h70M-112-6h70" stroke="${PAPER}" stroke-width="7" stroke-linecap="round" opacity=".75"/>
    ${column('藏风聚气', 96, -206, 27, INK)}<rect x="86" y="-88" width="20" height="20" fill="${SEAL}"/>
    <g fill="url(#rosewood)"><rect x="-170" y="-324" width="340" height="14" rx="5"/><rect x="-200" y="316" width="400" height="26" rx="11"/></g>`,
};
