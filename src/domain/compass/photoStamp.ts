import type { RecordedFacing } from '@/src/contract/compass';
import { directionOf, divisionWordingOf, wordingOf } from '../bearings/direction';
import type { Size } from '../images/sizes';
import { clearDial, DIAL_REACH, dialMarks } from './dial';
import { dialColours } from './dialColours';
import { boxPath, filled, group, stroked, type Mark, type TextMark } from './drawing';

/** A generous guess at a line's width in ems, since no renderer is at hand to measure it. */
function emsOf(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + (character < '\u2e80' ? 0.6 : 1), 0);
}

/** What is burned into a photo of any shape: the dial on its centre line, and under it the wording and `lines`. */
export function photoStamp({ width, height }: Size, facing: RecordedFacing, lines: string[]): Mark[] {
  const em = Math.min(width, height) / 28;
  const top = height - em * (2.9 + lines.length * 1.45);
  const direction = directionOf(facing.degrees);
  const line = (text: string, baseline: number, size: number): TextMark => ({
    kind: 'text',
    text,
    y: baseline * em,
    turnDeg: 0,
    size: Math.min(size * em, (0.95 * width) / emsOf(text)),
    fill: dialColours.ivory,
    font: 'sans',
  });
  const wording = line(`${wordingOf(direction)} ${divisionWordingOf(direction)}`, 2.05, 1.5);
  const caption: Mark[] = [
    { ...wording, fill: dialColours.gold, font: 'serif' },
    ...lines.map((text, at) => line(text, 3.65 + at * 1.45, 1)),
  ];

  return [
    stroked(`M${width / 2} 0V${top}`, dialColours.thread, em / 20),
    group(dialMarks(clearDial, facing, facing.headingDeg), {
      x: width / 2,
      y: top / 2,
      scale: (0.48 * Math.min(width, top)) / DIAL_REACH,
    }),
    filled(boxPath(0, top, width, height - top), dialColours.clearLacquer),
    group(caption, { x: width / 2, y: top }),
  ];
}
