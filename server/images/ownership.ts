import type { ImageRef } from '@/src/contract/images';
import type { Caller } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Db } from '../database/pool';
import type { AdminContext } from '../feature';
import { refusal } from '../http/refusal';
import { hasFiles } from './folder';
import { findImage, storedImages } from './queries';

/**
 * Refuses unless the user has uploaded each image, at the size stated. Call it in the transaction that
 * attaches them, which then holds off their erasure.
 */
export async function assertOwnImages(db: Db, userId: string, images: ImageRef[]): Promise<void> {
  if (images.length === 0) return;
  const ids = images.map(({ id }) => id);
  const stored = new Map((await storedImages(db, userId, ids)).map((row) => [row.id, row]));
  for (const { id, width, height } of images) {
    const row = stored.get(id);
    if (row?.width !== width || row.height !== height) throw refusal('images.not_uploaded');
  }
}

/** It looks at the files too, because the folder and the database can be restored to different days. */
export async function lackingImages(
  { config, pool }: AdminContext,
  userId: string,
  ids: string[],
): Promise<string[]> {
  const lacking = new Set(ids);
  const rows = await storedImages(pool, userId, ids);
  await Promise.all(
    rows.map(async ({ id }) => (await hasFiles(config.IMAGE_FOLDER, id)) && lacking.delete(id)),
  );
  return [...lacking];
}

export async function maySee(
  { pool, features }: ServerContext,
  caller: Caller,
  id: string,
): Promise<boolean> {
  const image = await findImage(pool, id);
  if (!image) return false;
  if (image.ownerId === caller.userId) return true;
  for (const feature of features) {
    if (await feature.showsImage?.(pool, id, caller)) return true;
  }
  return false;
}
