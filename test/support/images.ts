import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { checksumOf } from '@/server/images/storing';

const GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '30/1 15/1 0/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '120/1 10/1 0/1',
};

/** The bytes of a picture in one colour. `noisy` makes it as hard to compress as a photo. */
export function makePicture({
  width = 320,
  height = 240,
  colour = '#3a7d5c',
  format = 'jpeg',
  gps = false,
  noisy = false,
  orientation = undefined,
} = {}) {
  const noise = noisy ? { type: 'gaussian', mean: 128, sigma: 60 } : undefined;
  let picture = sharp({ create: { width, height, channels: noisy ? 3 : 4, background: colour, noise } });
  if (gps) picture = picture.withExif({ IFD0: { Make: 'Test camera' }, IFD3: GPS_TAGS });
  if (orientation) picture = picture.withMetadata({ orientation });
  return picture.toFormat(format).toBuffer();
}

export const asDataUri = (bytes, mimeType = 'image/jpeg') =>
  `data:${mimeType};base64,${bytes.toString('base64')}`;

/** Sends bytes as a user from `signIn()`, and resolves to the reply. */
export const putImage = (user, id, bytes, checksum = checksumOf(bytes)) =>
  user.call('PUT /images/:id', {
    params: { id },
    query: { checksum },
    body: bytes,
    headers: { 'content-type': 'application/octet-stream' },
  });

/** Uploads a new picture as a user from `signIn()`, and resolves to its `ImageRef`. */
export async function uploadPicture(user, options = {}) {
  const id = randomUUID();
  const bytes = await makePicture(options);
  const { status, body } = await putImage(user, id, bytes);
  if (status !== 200) throw new Error(`The upload was refused: ${body.code}`);
  return { id, ...(await sharp(bytes).metadata()).autoOrient, checksum: checksumOf(bytes) };
}

/** Image adapters for a device held in memory. They read data URIs. */
export const nodeImagesAdapters = {
  choose: async () => [],
  checksumOf: async (bytes) => checksumOf(bytes),
  async encode({ uri }, longestSide) {
    const { data, info } = await sharp(Buffer.from(uri.split(',')[1], 'base64'))
      .autoOrient()
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer({ resolveWithObject: true });
    return { bytes: new Uint8Array(data), width: info.width, height: info.height };
  },
};
