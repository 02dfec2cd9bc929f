import type { Position } from '@/src/contract/common';
import { toEcef } from '@/src/domain/geodesy/ecef';
import { joinBytes } from '@/src/domain/gnss/bytes';
import { crc24 } from '@/src/domain/gnss/rtcm';

type BitField = [value: number, bits: number];

/** An RTCM 3 frame that starts with these fields and is filled up with zeros. */
export function rtcmFrame(payloadBytes: number, ...fields: BitField[]): Uint8Array {
  const bits = fields
    .map(([value, count]) => BigInt.asUintN(count, BigInt(value)).toString(2).padStart(count, '0'))
    .join('');
  const frame = new Uint8Array(payloadBytes + 6);
  frame.set([0xd3, payloadBytes >> 8, payloadBytes]);
  frame.set(
    (bits.match(/.{1,8}/g) ?? []).map((byte) => parseInt(byte.padEnd(8, '0'), 2)),
    3,
  );
  const crc = crc24(frame.subarray(0, -3));
  frame.set([crc >> 16, crc >> 8, crc], payloadBytes + 3);
  return frame;
}

/** One second of a base's stream: its true position, and empty observations of a real size. */
export function correctionsFrom(base: Position): Uint8Array {
  const { x, y, z } = toEcef(base);
  const coordinates = [x, y, z].flatMap((metres): BitField[] => [
    [0, 2],
    [Math.round(metres * 10_000), 38],
  ]);
  const observations = [1074, 1084, 1094, 1124].map((type) => rtcmFrame(250, [type, 12]));
  return joinBytes([rtcmFrame(19, [1005, 12], [0, 20], ...coordinates), ...observations]);
}
