import type { RecordedFacing } from '@/src/contract/compass';
import { directionOf, divisionWordingOf, wordingOf } from '../bearings/direction';
import type { Size } from '../images/sizes';
import { captionLine } from './caption';
import { clearDial, DIAL_REACH, dialMarks } from './dial';
import { dialColours } from './dialColours';
import { boxPath, filled, group, stroked, type Mark, type TextMark } from './drawing';

/** What is burned into a photo of any shape: the dial on its centre line, and under it the wording and `lines`. */
export function photoStamp({ width, height }: Size, facing: RecordedFacing, lines: string[]): Mark[] {
  const em = Math.min(width, height) / 28;
  const top = height - em * (2.9 + lines.length * 1.45);
  const direction = directionOf(facing.degrees);
  const line = (text: string, baseline: number, size: number): TextMark =>
    captionLine(text, baseline * em, size * em, width);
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
