import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { capped } from '@/src/domain/images/sizes';
import { ENCODING_QUALITY, type EncodedImage, type PickedFile } from './sources';

const MAY_BE_TRANSPARENT = /^(data:)?image\/(png|webp|gif|avif)|\.(png|webp|gif|avif)$/i;

/**
 * The manipulator cannot draw on white, and Android's JPEG encoder turns transparency black, which would
 * hide a plan's lines. WebP keeps it; `Picture` and the server then put white behind it.
 */
function formatFor({ uri, mimeType }: PickedFile): SaveFormat {
  return MAY_BE_TRANSPARENT.test(mimeType ?? uri) ? SaveFormat.WEBP : SaveFormat.JPEG;
}

/** A copy in the cache whose pixels are upright, with no orientation tag. */
export async function uprightCopy(source: PickedFile, longestSide: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(source.uri);
  // A decoded photo takes tens of megabytes, too many to leave to the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const resized = await context.resize(capped(upright, longestSide)).renderAsync();
    held.push(resized);
    return await resized.saveAsync({ format: formatFor(source), compress: ENCODING_QUALITY });
  } finally {
    held.forEach((object) => object.release());
  }
}

export async function encode(source: PickedFile, longestSide: number): Promise<EncodedImage> {
  const { uri, width, height } = await uprightCopy(source, longestSide);
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return { bytes, width, height };
}
