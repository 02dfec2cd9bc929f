import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

export const newId: () => string = randomUUID;

export async function sha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
}
