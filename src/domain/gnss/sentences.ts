import { toLatin1 } from './bytes';

const DOLLAR = 0x24;
const STAR = 0x2a;
const [A, G, S, T] = Array.from('AGST', (letter) => letter.charCodeAt(0));
/** By byte. What is no hex digit is worth more than any checksum. */
const HEX_VALUES = Int16Array.from({ length: 256 }, (_, byte) => {
  const value = parseInt(String.fromCharCode(byte), 16);
  return Number.isNaN(value) ? 256 : value;
});

/** The standard allows 82 bytes, which high-precision output passes. */
const LONGEST_SENTENCE = 256;
const PIECE_BYTES = 4096;
const WINDOW_BYTES = PIECE_BYTES + LONGEST_SENTENCE;

/** Frames `GPGGA,…` as a line of NMEA. */
export function toSentence(body: string): string {
  const checksum = Array.from(body).reduce((sum, letter) => sum ^ letter.charCodeAt(0), 0);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

/** The XOR of the bytes from `from` up to `to`, which are over four apart. A word holds its first byte lowest. */
function checksumOf(words: Int32Array, from: number, to: number): number {
  const last = to >> 2;
  let at = from >> 2;
  let sum =
    ((words[at] as number) & (-1 << ((from & 3) * 8))) ^ ((words[last] as number) & ~(-1 << ((to & 3) * 8)));
  while (++at < last) sum ^= words[at] as number;
  sum ^= sum >> 16;
  return (sum ^ (sum >> 8)) & 0xff;
}

/**
 * Finds each GGA and GST with a right checksum in a byte stream, and gives what is between `$` and `*`.
 * Phones have no JIT, so the engine's own search does the skipping, and sums take four bytes a step.
 */
export function createSentenceScanner(
  onSentence: (body: string, type: 'GGA' | 'GST') => void,
): (bytes: Uint8Array) => void {
  const window = new Uint8Array(WINDOW_BYTES + Int32Array.BYTES_PER_ELEMENT);
  const words = new Int32Array(window.buffer);
  let held = 0;

  /** Returns where an unfinished last sentence starts. */
  function scan(length: number): number {
    // The window has a spare word for these two, at which every search ends at the latest.
    window[length] = DOLLAR;
    window[length + 1] = STAR;
    for (let start = window.indexOf(DOLLAR), next; start < length; start = next) {
      if (start + 6 > length) return start;
      next = window.indexOf(DOLLAR, start + 1);
      const last = window[start + 5];
      if (last !== A && last !== T) continue;
      if (window[start + 4] !== (last === A ? G : S) || window[start + 3] !== G) continue;

      const star = window.indexOf(STAR, start + 6);
      if (star + 3 > next) {
        if (next === length && length - start < LONGEST_SENTENCE) return start;
        continue;
      }
      const stated = (HEX_VALUES[window[star + 1] ?? 0] ?? 0) * 16 + (HEX_VALUES[window[star + 2] ?? 0] ?? 0);
      if (star + 3 - start <= LONGEST_SENTENCE && checksumOf(words, start + 1, star) === stated) {
        onSentence(toLatin1(window.subarray(start + 1, star)), last === A ? 'GGA' : 'GST');
      }
    }
    return length;
  }

  return function read(bytes) {
    const length = held + bytes.length;
    if (length > WINDOW_BYTES) {
      for (let at = 0; at < bytes.length; at += PIECE_BYTES) read(bytes.subarray(at, at + PIECE_BYTES));
      return;
    }
    window.set(bytes, held);
    held = length - scan(length);
    if (held > 0) window.copyWithin(0, length - held, length);
  };
}
