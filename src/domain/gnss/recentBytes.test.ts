import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bytesOf } from '@/test/support/rtk';
import { createRecentBytes } from './recentBytes';

test('holds exactly the end of the stream', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 30 }),
      fc.array(fc.uint8Array({ maxLength: 40 })),
      (capacity, reads) => {
        const recent = createRecentBytes(capacity);
        reads.forEach(recent.add);
        expect(recent.read()).toEqual(bytesOf(...reads).slice(-capacity));
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});
