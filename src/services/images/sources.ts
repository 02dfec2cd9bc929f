import type { Size } from '@/src/domain/images/sizes';

export type Bytes = Uint8Array<ArrayBuffer>;
export type PickSource = 'camera' | 'library' | 'files';

/** A file that the app does not own. Its address may not last, so it is taken in at once. */
export interface PickedFile {
  uri: string;
  name?: string;
  mimeType?: string;
  /** In bytes. */
  size?: number;
}

export interface PickOptions {
  /** One, unless stated. Only a phone's photo library enforces a larger number. */
  limit?: number;
  /** Media types that the file picker offers besides pictures. */
  otherTypes?: string[];
}

export interface EncodedImage extends Size {
  bytes: Bytes;
}

export const ENCODING_QUALITY = 0.85;

export interface ImagesAdapters {
  /** Opens the system's picker or camera. Cancelling gives no files. */
  choose(source: PickSource, options?: PickOptions): Promise<PickedFile[]>;
  /** Redraws a picture upright, no larger than stated and without its metadata. */
  encode(file: PickedFile, longestSide: number): Promise<EncodedImage>;
  /** SHA-256 in hexadecimal. */
  checksumOf(bytes: Bytes): Promise<string>;
}
