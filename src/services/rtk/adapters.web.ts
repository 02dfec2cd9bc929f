import type { RtkAdapters } from './context';

/** A browser has no sockets, no serial Bluetooth and no secure store for a caster's password. */
export const rtkAdapters: RtkAdapters = { receivers: {}, casters: null };
