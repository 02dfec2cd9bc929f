import type { Bearing } from '@/src/contract/common';
import { markup, type Markup } from '../export/markup';
import { basicDial, DIAL_VIEW_BOX, dialMarks } from './dial';
import { glyphLists, SERIF_FAMILY, type Mark } from './drawing';

function elementOf(mark: Mark): Markup {
  switch (mark.kind) {
    case 'path':
      return markup`<path d="${mark.d}" fill="${mark.fill ?? 'none'}" stroke="${mark.stroke ?? 'none'}" stroke-width="${mark.strokeWidth ?? 0}"/>`;
    case 'text':
      return markup`<text text-anchor="middle" y="${mark.y.toFixed(1)}" transform="rotate(${mark.turnDeg})" font-size="${mark.size.toFixed(1)}" fill="${mark.fill}">${mark.text}</text>`;
    case 'glyphs': {
      const { text, x, y, rotate } = glyphLists(mark);
      return markup`<text x="${x}" y="${y}" rotate="${rotate}" font-size="${mark.size.toFixed(1)}" fill="${mark.fill}">${text}</text>`;
    }
    case 'group':
      return markup`<g transform="translate(${mark.x} ${mark.y}) rotate(${mark.turnDeg}) scale(${mark.scale})" opacity="${mark.opacity}">${mark.marks.map(elementOf)}</g>`;
  }
}

/** Marks as an SVG element, for a printed page. It fills the width that it is given. */
export function marksSvg(marks: readonly Mark[], viewBox: string): Markup {
  const elements = marks.map(elementOf);
  return markup`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" font-family="${SERIF_FAMILY}, serif">${elements}</svg>`;
}

export function dialSvg(facing: Bearing): Markup {
  return marksSvg(dialMarks(basicDial, facing), DIAL_VIEW_BOX);
}
