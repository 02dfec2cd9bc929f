import fc from 'fast-check';

/** Seeded choices. */
export function chanceFrom(seed) {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 2000 });
  let drawn = 0;
  const below = (limit) => draws[drawn++ % draws.length] % limit;
  return {
    below,
    oneIn: (times) => below(times) === 0,
    among: (items) => items[below(items.length)],
  };
}
