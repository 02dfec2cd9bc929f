import { capped } from '@/src/domain/images/sizes';
import { ENCODING_QUALITY, type EncodedImage, type PickedFile } from './sources';

/** The browser applies a photo's orientation tag as it decodes. */
export async function encode({ uri }: PickedFile, longestSide: number): Promise<EncodedImage> {
  const picture = new Image();
  picture.src = uri;
  await picture.decode();

  const { width, height } = capped(picture, longestSide);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, width, height);

  const file = await canvas.convertToBlob({ type: 'image/jpeg', quality: ENCODING_QUALITY });
  return { bytes: new Uint8Array(await file.arrayBuffer()), width, height };
}
