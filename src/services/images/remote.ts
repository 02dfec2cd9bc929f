import type { ImageSize } from '@/src/contract/images';
import { CodedError } from '@/src/domain/errors';
import { formatOf } from '@/src/domain/images/formats';
import { IDS_PER_QUESTION } from '@/src/domain/images/limits';
import type { ApiClient } from '../api/apiClient';
import type { Bytes } from './sources';

const TRANSFER_LIMIT_MS = 120_000;

export interface Parcel {
  id: string;
  bytes: Bytes;
  checksum: string;
}

/** Those of the images that the server does not hold for this user. */
export async function askLacking<Image extends { id: string }>(
  api: ApiClient,
  images: readonly Image[],
): Promise<Image[]> {
  const lacking = new Set<string>();
  for (let from = 0; from < images.length; from += IDS_PER_QUESTION) {
    const ids = images.slice(from, from + IDS_PER_QUESTION).map(({ id }) => id);
    for (const id of (await api.call('POST /images/lacking', { body: { ids } })).ids) lacking.add(id);
  }
  return images.filter(({ id }) => lacking.has(id));
}

export async function sendImage(
  api: ApiClient,
  { id, bytes, checksum }: Parcel,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const reply = await api.send<{ id?: string } | null>(
    {
      method: 'PUT',
      url: `/images/${id}`,
      params: { checksum },
      headers: { 'Content-Type': 'application/octet-stream' },
      data: bytes,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    },
    TRANSFER_LIMIT_MS,
  );
  // A Wi-Fi sign-in page answers every address with 200, here and for downloads.
  if (reply?.id !== id) throw new CodedError('common.offline');
}

export async function fetchImage(api: ApiClient, id: string, size: ImageSize): Promise<Bytes> {
  const bytes = new Uint8Array(
    await api.send<ArrayBuffer>(
      { url: `/images/${id}/${size}`, responseType: 'arraybuffer' },
      TRANSFER_LIMIT_MS,
    ),
  );
  if (!formatOf(bytes)) throw new CodedError('common.offline');
  return bytes;
}
