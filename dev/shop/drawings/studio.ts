/** A product drawn in a square from −400 to 400, and the corner of the part that its close-up shows. */
export interface Drawing {
  backdrop: string;
  body: string;
  closeUp?: [x: number, y: number];
}

const SERIF = `font-family="'Noto Serif CJK SC','Songti SC',SimSun,serif" font-weight="700" text-anchor="middle"`;

function gradient(id: string, direction: 'across' | 'slanted', colours: string[]): string {
  const stops = colours.map(
    (colour, at) => `<stop offset="${at / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="${id}" x2="1" y2="${direction === 'slanted' ? 1 : 0}">${stops.join('')}</linearGradient>`;
}

const materials = [
  gradient('brass', 'slanted', ['#f7e3a1', '#dcb455', '#efd488', '#b98a2f']),
  gradient('cinnabar', 'slanted', ['#bd3b27', '#7d1d12']),
  gradient('rosewood', 'slanted', ['#6e3a26', '#3a1c12']),
  gradient('boxwood', 'slanted', ['#f0d9a6', '#d2a765']),
  gradient('lacquer', 'slanted', ['#2b3833', '#0d1512']),
  gradient('indigo', 'slanted', ['#31517f', '#172c4d']),
  gradient('carbon', 'across', ['#15181a', '#50575c', '#22262a', '#0d0f10']),
  gradient('steel', 'across', ['#8d969c', '#f4f6f7', '#b4bcc1', '#6f787e']),
  gradient('shell', 'across', ['#d9dee1', '#ffffff', '#f1f3f4', '#bcc4c9']),
  gradient('yellow', 'across', ['#d99400', '#ffcf3d', '#f5b81c', '#c07f00']),
  gradient('jade', 'across', ['#0f5a3e', '#2a9a6f', '#17714f', '#0b452f']),
  '<radialGradient id="light" cy=".38" r=".7"><stop stop-color="#fff" stop-opacity=".75"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>',
  '<radialGradient id="shade"><stop stop-opacity=".3"/><stop offset="1" stop-opacity="0"/></radialGradient>',
].join('');

export function repeat(count: number, draw: (at: number) => string): string {
  return Array.from({ length: count }, (_, at) => draw(at)).join('');
}

export function inscription(text: string, x: number, y: number, size: number, fill: string): string {
  return `<text x="${x}" y="${y + size * 0.36}" font-size="${size}" fill="${fill}" ${SERIF}>${text}</text>`;
}

export function column(text: string, x: number, top: number, size: number, fill: string): string {
  return [...text].map((glyph, at) => inscription(glyph, x, top + at * size * 1.15, size, fill)).join('');
}

/** The soft shadow of a shape that lies flat. Widening strokes draw much faster than a blur. */
export function shadowOf(shape: string): string {
  const layers = repeat(7, (at) => `<g stroke-width="${at * 7}">${shape}</g>`);
  return `<g transform="translate(8 16)" fill-opacity=".025" stroke="#000" stroke-opacity=".022" stroke-linejoin="round">${layers}</g>`;
}

export function floorShadow(x: number, y: number, width: number): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${width}" ry="${width / 7}" fill="url(#shade)"/>`;
}

/** The whole product as SVG, then its close-up if it has one. */
export function picturesOf({ backdrop, body, closeUp }: Drawing): string[] {
  const views = ['-400 -400 800 800', ...(closeUp ? [`${closeUp.join(' ')} 380 380`] : [])];
  const wall = (fill: string): string => `<path d="M-400-400H400V400H-400Z" fill="${fill}"/>`;
  return views.map(
    (view) => `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900" viewBox="${view}">
      <defs>${materials}</defs>${wall(backdrop)}${wall('url(#light)')}${body}</svg>`,
  );
}
