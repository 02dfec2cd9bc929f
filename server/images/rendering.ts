import sharp from 'sharp';
import { formatOf } from '@/src/domain/images/formats';
import { MAX_IMAGE_SIDE } from '@/src/domain/images/limits';
import { capped, type Size } from '@/src/domain/images/sizes';
import { refusal } from '../http/refusal';
import type { ImageFiles } from './folder';

const THUMB_SIDE = 640;

export interface Rendering extends Size {
  files: ImageFiles;
}

function refuseAsDamaged(): never {
  throw refusal('images.damaged');
}

/** Draws an upload afresh, upright and on white. Only its pixels survive: no location or other metadata. */
export async function render(upload: Uint8Array): Promise<Rendering> {
  // Checked first, so that sharp's other decoders, such as SVG, never see an upload.
  if (!formatOf(upload)) throw refusal('images.unsupported');
  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseAsDamaged);
  const { width, height } = header.autoOrient;
  if (Math.max(width, height) > MAX_IMAGE_SIDE) {
    throw refusal('images.too_many_pixels', { side: MAX_IMAGE_SIDE });
  }

  const upright = sharp(upload).autoOrient().flatten({ background: 'white' });
  const small = upright.clone().resize({ ...capped({ width, height }, THUMB_SIDE), fit: 'fill' });
  const [full, thumb] = await Promise.all([
    upright.jpeg({ quality: 88 }).toBuffer(),
    small.jpeg({ quality: 78 }).toBuffer(),
  ]).catch(refuseAsDamaged);
  return { width, height, files: { full, thumb } };
}
