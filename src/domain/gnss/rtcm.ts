import type { Position } from '@/src/contract/common';
import { fromEcef } from '../geodesy/ecef';
import { joinBytes } from './bytes';

const PREAMBLE = 0xd3;
const HEADER_BYTES = 3;
const CRC_BYTES = 3;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte << 16;
  for (let bit = 0; bit < 8; bit++) crc = (crc << 1) ^ (crc & 0x800000 ? 0x1864cfb : 0);
  return crc;
});

/** CRC-24Q. Over a whole frame, its own CRC included, it is 0. */
export function crc24(bytes: Uint8Array): number {
  let crc = 0;
  for (let at = 0; at < bytes.length; at++) {
    crc = ((crc << 8) & 0xffffff) ^ (CRC_TABLE[(crc >> 16) ^ (bytes[at] ?? 0)] ?? 0);
  }
  return crc;
}

/** Takes a stream's bytes, however they are cut, and returns the RTCM 3 frames that they complete. */
export function createRtcmReader(): (bytes: Uint8Array) => Uint8Array[] {
  let held = new Uint8Array(0);

  return (bytes) => {
    const stream = joinBytes([held, bytes]);
    const frames: Uint8Array[] = [];
    let start = stream.indexOf(PREAMBLE);
    while (start >= 0 && start + HEADER_BYTES <= stream.length) {
      const payloadBytes = ((stream[start + 1] ?? 0) << 8) | (stream[start + 2] ?? 0);
      const end = start + HEADER_BYTES + payloadBytes + CRC_BYTES;
      const plausible = payloadBytes < 1024;
      if (plausible && end > stream.length) break;
      const whole = plausible && crc24(stream.subarray(start, end)) === 0;
      if (whole) frames.push(stream.slice(start, end));
      start = stream.indexOf(PREAMBLE, whole ? end : start + 1);
    }
    held = stream.slice(start < 0 ? stream.length : start);
    return frames;
  };
}

function payloadBits(frame: Uint8Array, from: number, count: number): number {
  let value = 0;
  for (let bit = from; bit < from + count; bit++) {
    value = value * 2 + (((frame[HEADER_BYTES + (bit >> 3)] ?? 0) >> (7 - (bit & 7))) & 1);
  }
  return value;
}

export function messageTypeOf(frame: Uint8Array): number {
  return payloadBits(frame, 0, 12);
}

/** Where the base stands, if this is a message 1005 or 1006 from a base that knows. */
export function basePositionIn(frame: Uint8Array): Position | null {
  if (![1005, 1006].includes(messageTypeOf(frame))) return null;
  // Each coordinate is 38 signed bits of tenths of a millimetre.
  const metresAt = (bit: number): number =>
    (payloadBits(frame, bit + 1, 37) - payloadBits(frame, bit, 1) * 2 ** 37) / 10_000;
  const [x, y, z] = [metresAt(34), metresAt(74), metresAt(114)];
  return x === 0 && y === 0 && z === 0 ? null : fromEcef({ x, y, z });
}
