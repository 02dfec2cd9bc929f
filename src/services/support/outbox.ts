import { atom, type Atom } from 'jotai/vanilla';
import type { MessageFields } from '@/src/contract/support';
import type { AccountCore } from '../core';
import type { ImagesService } from '../images';
import { takeTurns } from '../inTurn';
import type { Slot } from '../storage/savedValues';

export interface Outgoing extends MessageFields {
  id: string;
  /** The name of its `Line`. */
  line: string;
  sentAt: string;
}

interface Attempt {
  state: 'sending' | 'failed';
  error?: unknown;
}

export interface Outbox {
  unsentAtom: Atom<(Outgoing & Attempt)[]>;
  /** Starts to send, and resolves once the messages are safe on this device. */
  add(messages: MessageFields[]): Promise<void>;
  retry(id: string): void;
  /** Lets go of messages that have arrived or are no longer wanted. */
  drop(ids: string[]): Promise<void>;
}

const outboxSlot: Slot<Outgoing[]> = { key: 'support.outbox', initial: [] };

/** How a message stands that the app was closed on. */
const INTERRUPTED: Attempt = { state: 'failed' };

/** The messages of one line that the server is not known to have. They outlast a restart. */
export function openOutbox(
  { state, saved, newId }: AccountCore,
  images: ImagesService,
  line: string,
  deliver: (message: Outgoing) => Promise<void>,
): Outbox {
  const inTurn = takeTurns();
  const attemptsAtom = atom<Record<string, Attempt>>({});
  const unsentAtom = atom((get) =>
    get(saved.atomOf(outboxSlot))
      .filter((message) => message.line === line)
      .map((message) => ({ ...message, ...(get(attemptsAtom)[message.id] ?? INTERRUPTED) })),
  );

  function attempt(message: Outgoing): void {
    const note = (latest: Attempt): void =>
      state.set(attemptsAtom, (all) => ({ ...all, [message.id]: latest }));
    note({ state: 'sending' });
    inTurn(async () => {
      if (message.image) await images.upload([message.image]);
      await deliver(message);
    }).catch((error: unknown) => note({ state: 'failed', error }));
  }

  return {
    unsentAtom,
    add(messages) {
      const added = messages.map((fields) => ({
        ...fields,
        id: newId(),
        line,
        sentAt: new Date().toISOString(),
      }));
      added.forEach(attempt);
      return saved.set(outboxSlot, (all) => [...all, ...added]);
    },
    retry(id) {
      const message = state.get(unsentAtom).find((unsent) => unsent.id === id);
      if (message?.state === 'failed') attempt(message);
    },
    async drop(ids) {
      const dropped = saved.get(outboxSlot).filter(({ id }) => ids.includes(id));
      if (dropped.length === 0) return;
      await saved.set(outboxSlot, (all) => all.filter((message) => !dropped.includes(message)));
      await images.discard(dropped.flatMap(({ image }) => image ?? []));
    },
  };
}
