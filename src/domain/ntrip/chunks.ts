import { joinBytes } from '../gnss/bytes';

const LINE_FEED = 0x0a;
const LONGEST_SIZE_LINE = 256;
const SIZE_LINE = /^([\da-f]{1,8})\s*(;|$)/i;

/** Takes a chunked HTTP body, however it is cut, and returns the data in it; null once the framing is broken. */
export function createChunkReader(): (bytes: Uint8Array) => Uint8Array | null {
  let line = '';
  let bytesLeft = 0;
  let ended = false;

  function endLine(): boolean {
    const text = line.trim();
    line = '';
    if (text === '') return true;
    const size = SIZE_LINE.exec(text)?.[1];
    if (size === undefined) return false;
    bytesLeft = parseInt(size, 16);
    ended = bytesLeft === 0;
    return true;
  }

  return (bytes) => {
    const data: Uint8Array[] = [];
    for (let at = 0; at < bytes.length && !ended;) {
      if (bytesLeft > 0) {
        const piece = bytes.subarray(at, at + bytesLeft);
        data.push(piece);
        bytesLeft -= piece.length;
        at += piece.length;
      } else {
        const byte = bytes[at++] ?? 0;
        line += String.fromCharCode(byte);
        if (line.length > LONGEST_SIZE_LINE || (byte === LINE_FEED && !endLine())) return null;
      }
    }
    return joinBytes(data);
  };
}
