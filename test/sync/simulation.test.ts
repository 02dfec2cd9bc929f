import { expect, test, vi } from 'vitest';
import { serveApi } from '@/test/support/api';
import { simulate } from './simulation/world';

// Small pages and batches put many page ends within reach of a kill.
vi.mock('@/src/domain/sync/limits', async (original) => ({
  ...(await original()),
  ROWS_PER_PAGE: 4,
  EDITS_PER_PUSH: 4,
}));

vi.stubEnv('PGOPTIONS', '-c synchronous_commit=off');
const server = serveApi();

const seeds = Array.from({ length: Number(process.env.SEEDS ?? 12) }, (_, at) => at + 1);

test.concurrent.for(seeds)('seed %i loses nothing, and all devices converge', async (seed) => {
  const { lost, contents, unsent } = await simulate(server, seed);
  expect(lost).toEqual([]);
  expect(unsent).toEqual([]);
  for (const content of contents) expect(content).toEqual(contents.at(-1));
});
