import type { AccountCore } from '../core';
import type { Slot } from '../storage/savedValues';

/** Long enough for a forgotten draft, and for rows that are missing only until a server is repaired. */
const STRAY_FOR_MS = 90 * 24 * 60 * 60_000;

/** For each of the user's files that no row names, when that was first noticed. */
const straysSlot: Slot<Record<string, number>> = { key: 'images.strays', initial: {} };

/** Notes which images no row names now, and resolves to those that have long been so. */
export async function ageStrays({ saved }: AccountCore, ids: string[]): Promise<string[]> {
  const now = Date.now();
  const earlier = saved.get(straysSlot);
  const strays = ids.map((id) => [id, earlier[id] ?? now] as const);
  if (ids.length + Object.keys(earlier).length > 0) await saved.set(straysSlot, Object.fromEntries(strays));
  return strays.filter(([, since]) => now - since > STRAY_FOR_MS).map(([id]) => id);
}
