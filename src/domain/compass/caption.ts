import { dialColours } from './dialColours';
import type { TextMark } from './drawing';

/** A generous guess at a line's width in ems, since no renderer is at hand to measure it. */
function emsOf(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + (character < '\u2e80' ? 0.6 : 1), 0);
}

/** A centred line for a dark band, made smaller if it would not fit `width`. */
export function captionLine(text: string, y: number, size: number, width: number): TextMark {
  const fitting = Math.min(size, (0.95 * width) / emsOf(text));
  return { kind: 'text', text, y, turnDeg: 0, size: fitting, fill: dialColours.ivory, font: 'sans' };
}
