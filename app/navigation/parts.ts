import { loadContract } from '@/src/services/contract';
import { lazyFrom } from './feature';

/**
 * Everything past Home. It is one chunk on the web, because Metro loads at the start whatever two lazy
 * chunks share. The schemas come with it, so a screen that has opened can save with no network.
 */
export const part = lazyFrom(async () => (await Promise.all([import('./userParts'), loadContract()]))[0]);

export const staffPart = lazyFrom(() => import('./staffParts'));
