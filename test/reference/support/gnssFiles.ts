import { readFileSync } from 'node:fs';
import { createRtcmReader, messageTypeOf } from '@/src/domain/gnss/rtcm';
import { referencePath } from './referenceData';

/** A byte at a time, a Bluetooth packet, a network packet, ragged, and whole. */
export const READ_SIZES = [[1], [20], [1460], [7, 244, 2, 83, 9000], [Infinity]];

/** The files whose entry in `expected.json` passes the test, each as its name, bytes and entry. */
export function gnssFiles(wanted) {
  const { files } = JSON.parse(readFileSync(referencePath('gnss', 'expected.json'), 'utf8'));
  return Object.entries(files)
    .filter(([, expected]) => wanted(expected))
    .map(([name, expected]) => [name, readFileSync(referencePath('gnss', name)), expected]);
}

export function tally(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

export function rtcmCensus(reads) {
  const frames = reads.flatMap(createRtcmReader());
  return { validFrames: frames.length, byType: tally(frames.map(messageTypeOf)) };
}
