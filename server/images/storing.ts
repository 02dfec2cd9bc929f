import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { ImageRef } from '@/src/contract/images';
import { MEGABYTE } from '@/src/domain/images/limits';
import type { Size } from '@/src/domain/images/sizes';
import { lockUser } from '../auth/users';
import { transaction } from '../database/pool';
import type { AdminContext } from '../feature';
import { refusal } from '../http/refusal';
import { hasFiles, writeFiles } from './folder';
import { bytesOwnedBy, claimId, lockImages, markStored, storedImages } from './queries';
import { render } from './rendering';

export function checksumOf(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function storeImage(
  { config, pool }: AdminContext,
  ownerId: string,
  id: string,
  upload: Uint8Array,
): Promise<Size> {
  const { files, ...size } = await render(upload);
  const row = { id, ownerId, ...size, bytes: files.full.length + files.thumb.length };

  await transaction(pool, async (tx) => {
    // Uploads take turns, so that none slips past the quota or the deletion of its owner.
    await lockUser(tx, ownerId);
    if (!(await claimId(tx, row))) throw refusal('common.forbidden');
    if ((await bytesOwnedBy(tx, ownerId)) > config.IMAGE_QUOTA_MB * MEGABYTE) {
      throw refusal('images.over_quota', { megabytes: config.IMAGE_QUOTA_MB });
    }
  });

  await transaction(pool, async (tx) => {
    if ((await lockImages(tx, [id])).length === 0) throw refusal('images.not_uploaded');
    // Of two uploads under one id the first wins, so a picture never changes once it can be seen.
    const [earlier] = await storedImages(tx, ownerId, [id]);
    if (earlier && (await hasFiles(config.IMAGE_FOLDER, id))) return;
    await writeFiles(config.IMAGE_FOLDER, id, files);
    await markStored(tx, row);
  });
  return size;
}

/** Stores a picture from a trusted source under a new id. It may be of any type that sharp reads, such as SVG. */
export async function storeImageBytes(
  context: AdminContext,
  ownerId: string,
  bytes: Uint8Array,
): Promise<ImageRef> {
  const id = randomUUID();
  const png = await sharp(bytes).autoOrient().png({ compressionLevel: 1 }).toBuffer();
  return { id, ...(await storeImage(context, ownerId, id, png)), checksum: checksumOf(png) };
}
