import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { choose } from './choose';
import { encode } from './encode';
import type { ImagesAdapters } from './sources';

export const imagesAdapters: ImagesAdapters = {
  choose,
  encode,
  async checksumOf(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
