import { toLatin1 } from './bytes';

const DOLLAR = 0x24;
const STAR = 0x2a;
/** Three letters as one number. */
const GGA = 0x474741;
const GST = 0x475354;

/** The standard allows 82 bytes, which high-precision output passes. */
const LONGEST_SENTENCE = 256;
const WINDOW_BYTES = 8192;

/** Frames `GPGGA,…` as a line of NMEA. */
export function toSentence(body: string): string {
  const checksum = Array.from(body).reduce((sum, letter) => sum ^ letter.charCodeAt(0), 0);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

/**
 * Finds each GGA and GST with a right checksum in a byte stream, and gives what is between `$` and `*`.
 * Phones have no JIT, so the engine's own search does the skipping, and sums take four bytes a step.
 */
export function createSentenceScanner(onSentence: (body: string) => void): (bytes: Uint8Array) => void {
  const window = new Uint8Array(WINDOW_BYTES);
  const words = new Int32Array(window.buffer);
  let held = 0;

  function checksumOf(from: number, to: number): number {
    let sum = 0;
    while (from & 3) sum ^= window[from++] ?? 0;
    while (to & 3) sum ^= window[--to] ?? 0;
    for (let word = from >> 2, end = to >> 2; word < end; word++) sum ^= words[word] ?? 0;
    sum ^= sum >> 16;
    return (sum ^ (sum >> 8)) & 0xff;
  }

  function hexDigitAt(at: number): number {
    const code = window[at] ?? 0;
    if (code >= 0x30 && code <= 0x39) return code - 0x30;
    const lowerCase = code | 0x20;
    return lowerCase >= 0x61 && lowerCase <= 0x66 ? lowerCase - 0x57 : NaN;
  }

  /** Returns where an unfinished last sentence starts. */
  function scan(filled: Uint8Array): number {
    const { length } = filled;
    for (let start = filled.indexOf(DOLLAR), next; start >= 0; start = next) {
      if (start + 6 > length) return start;
      next = filled.indexOf(DOLLAR, start + 1);
      const type =
        ((filled[start + 3] ?? 0) << 16) | ((filled[start + 4] ?? 0) << 8) | (filled[start + 5] ?? 0);
      if (type !== GGA && type !== GST) continue;

      const star = filled.indexOf(STAR, start + 6);
      if (star < 0 || star + 3 > (next < 0 ? length : next)) {
        if (next < 0 && length - start < LONGEST_SENTENCE) return start;
      } else if (
        star + 3 - start <= LONGEST_SENTENCE &&
        checksumOf(start + 1, star) === hexDigitAt(star + 1) * 16 + hexDigitAt(star + 2)
      ) {
        onSentence(toLatin1(filled.subarray(start + 1, star)));
      }
    }
    return length;
  }

  return (bytes) => {
    for (let at = 0; at < bytes.length;) {
      const piece = bytes.subarray(at, at + WINDOW_BYTES - held);
      const length = held + piece.length;
      window.set(piece, held);
      const unfinished = scan(window.subarray(0, length));
      window.copyWithin(0, unfinished, length);
      held = length - unfinished;
      at += piece.length;
    }
  };
}
