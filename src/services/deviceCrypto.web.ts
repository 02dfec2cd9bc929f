import { notLoaded } from '@/src/domain/errors';
import { toHex, uuidFrom } from '@/src/domain/ids';

// A page on plain HTTP has neither `crypto.randomUUID` nor `crypto.subtle`.

export const newId = (): string => uuidFrom(toHex(crypto.getRandomValues(new Uint8Array(16))));

export async function sha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  return (await import('@noble/hashes/sha2.js').catch(notLoaded)).sha256(bytes);
}
