import type { ServerContext } from '../context';
import { transaction, type Transaction } from '../database/pool';
import { removeFiles } from './folder';
import { deleteImages, lockDueImages, lockImages, reviewTomorrow } from './queries';

const BATCH = 500;

type Context = Pick<ServerContext, 'config' | 'pool' | 'features'>;

/** Locks some images, so that nothing can attach them meanwhile, and erases those that no feature uses. */
function review(
  { config, pool, features }: Context,
  lock: (tx: Transaction) => Promise<string[]>,
): Promise<number> {
  return transaction(pool, async (tx) => {
    const ids = await lock(tx);
    if (ids.length === 0) return 0;
    const unused = new Set(ids);
    for (const feature of features) {
      for (const id of (await feature.imagesInUse?.(tx, ids)) ?? []) unused.delete(id);
    }
    await Promise.all([...unused].map((id) => removeFiles(config.IMAGE_FOLDER, id)));
    await deleteImages(tx, [...unused]);
    await reviewTomorrow(tx, ids);
    return ids.length;
  });
}

/** Erases images that a feature has just let go of, unless something else uses them. Call it after the commit. */
export async function eraseReleased(context: Context, ids: string[]): Promise<void> {
  for (let from = 0; from < ids.length; from += BATCH) {
    await review(context, (tx) => lockImages(tx, ids.slice(from, from + BATCH)));
  }
}

/** Erases the unused images whose grace period is over or whose owner has been deleted. */
export async function eraseUnused(context: Context): Promise<void> {
  let reviewed = BATCH;
  while (reviewed === BATCH) reviewed = await review(context, (tx) => lockDueImages(tx, BATCH));
}
