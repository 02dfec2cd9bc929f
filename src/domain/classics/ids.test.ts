import fc from 'fast-check';
import { expect, test } from 'vitest';
import { idSchema } from '@/src/contract/common';
import { favoriteId } from './ids';

test("a favourite's id is a UUID that belongs to one user and one book", () => {
  const ids = fc.sample(fc.noBias(fc.uuid()), { seed: 3, numRuns: 20 });
  const made = ids
    .slice(0, 10)
    .flatMap((user) => ids.slice(10).map((book) => idSchema.parse(favoriteId(user, book))));
  expect(new Set(made).size).toBe(100);
});
