import { toHex } from '@/src/domain/ids';
import { sha256 } from '../deviceCrypto';
import { choose } from './choose';
import { encode } from './encode';
import type { ImagesAdapters } from './sources';

export const imagesAdapters: ImagesAdapters = {
  choose,
  encode,
  checksumOf: async (bytes) => toHex(await sha256(bytes)),
};
