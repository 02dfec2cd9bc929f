import { CodedError } from '@/src/domain/errors';

const BUSY_MS = 80;

/** Cuts a long job into steps, between which the screen can draw its progress and take a tap on Cancel. */
export interface Pacer {
  /** Adds to the steps that the whole job will take. */
  expect(steps: number): void;
  /** Maps the items in turn, a step each. */
  each<Item, Made>(items: readonly Item[], make: (item: Item) => Made | Promise<Made>): Promise<Made[]>;
  /** Lets the screen draw now. It throws if the job was cancelled. */
  rest(): Promise<void>;
}

export function createPacer(onProgress: (fraction: number) => void, cancelled: AbortSignal): Pacer {
  let done = 0;
  // The last step is putting the file together.
  let total = 1;
  let restedAt = Date.now();

  async function rest(): Promise<void> {
    onProgress(done / total);
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (cancelled.aborted) throw new CodedError('export.cancelled');
    restedAt = Date.now();
  }

  return {
    rest,
    expect: (steps) => void (total += steps),
    async each(items, make) {
      const made = [];
      for (const item of items) {
        made.push(await make(item));
        done++;
        if (Date.now() - restedAt > BUSY_MS) await rest();
      }
      return made;
    },
  };
}
