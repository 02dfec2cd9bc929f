import type { createStore } from 'jotai/vanilla';

/** The app's one jotai store. Services write their atoms to it, and hooks read them. */
export type AtomStore = ReturnType<typeof createStore>;
