import type { Bearing } from '@/src/contract/common';
import { basicDial, DIAL_VIEW_BOX, dialMarks } from './dial';
import { glyphLists, SERIF_FAMILY, type Mark } from './drawing';

function elementOf(mark: Mark): string {
  switch (mark.kind) {
    case 'path':
      return `<path d="${mark.d}" fill="${mark.fill ?? 'none'}" stroke="${mark.stroke ?? 'none'}" stroke-width="${mark.strokeWidth ?? 0}"/>`;
    case 'text':
      return `<text text-anchor="middle" y="${mark.y.toFixed(1)}" transform="rotate(${mark.turnDeg})" font-size="${mark.size.toFixed(1)}" fill="${mark.fill}">${mark.text}</text>`;
    case 'glyphs': {
      const { text, x, y, rotate } = glyphLists(mark);
      return `<text x="${x}" y="${y}" rotate="${rotate}" font-size="${mark.size.toFixed(1)}" fill="${mark.fill}">${text}</text>`;
    }
    case 'group':
      return `<g transform="translate(${mark.x} ${mark.y}) rotate(${mark.turnDeg}) scale(${mark.scale})" opacity="${mark.opacity}">${mark.marks.map(elementOf).join('')}</g>`;
  }
}

/** Marks as an SVG element, for a printed page. It fills the width that it is given. */
export function marksSvg(marks: readonly Mark[], viewBox: string): string {
  const elements = marks.map(elementOf).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" font-family="${SERIF_FAMILY}, serif">${elements}</svg>`;
}

export function dialSvg(facing: Bearing): string {
  return marksSvg(dialMarks(basicDial, facing), DIAL_VIEW_BOX);
}
