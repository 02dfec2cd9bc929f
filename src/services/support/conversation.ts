import { atom, type Atom } from 'jotai/vanilla';
import type { ImageRef } from '@/src/contract/images';
import type { MessageFields, SupportMessage } from '@/src/contract/support';
import { mergeMessages, splitIntoMessages, unbrokenUpTo } from '@/src/domain/support/transcript';
import { tidyText } from '@/src/domain/text/limits';
import type { AccountCore } from '../core';
import type { ImagesService } from '../images';
import type { Line } from './lines';
import { openOutbox } from './outbox';

/** A message as one end of the thread sees it. */
export interface Remark extends MessageFields {
  id: string;
  own: boolean;
  sentAt: string;
  state: 'sending' | 'sent' | 'failed';
  error?: unknown;
}

export interface Conversation {
  name: string;
  /** Oldest first, with the unsent ones last. */
  remarksAtom: Atom<Remark[]>;
  hasEarlierAtom: Atom<boolean>;
  /** Fetches what is new and marks it as read. */
  catchUp(): Promise<void>;
  loadEarlier(): Promise<void>;
  /** The number of the last message before any that this device lacks. */
  seenUpTo(): number | undefined;
  /** Rejects only if this device cannot save the messages. They are on their way even so. */
  send(text: string, images: ImageRef[]): Promise<void>;
  resend(id: string): void;
  giveUp(id: string): Promise<void>;
}

export function openConversation(account: AccountCore, images: ImagesService, line: Line): Conversation {
  const { state, queries } = account;
  const messagesAtom = atom<SupportMessage[]>([]);
  const outbox = openOutbox(account, images, line.name, async ({ id, text, image }) =>
    takeIn([await line.send(id, { text, image })]),
  );
  const seenUpTo = (): number | undefined => unbrokenUpTo(state.get(messagesAtom));
  let markedUpTo = 0;

  /** A message whose receipt was lost comes in with the others, and leaves the outbox in the same step. */
  function takeIn(arrived: SupportMessage[]): Promise<void> {
    state.set(messagesAtom, (known) => mergeMessages(known, arrived));
    return outbox.drop(arrived.map(({ id }) => id));
  }

  async function markRead(): Promise<void> {
    const upTo = seenUpTo() ?? 0;
    if (upTo <= markedUpTo) return;
    await line.markRead(upTo);
    markedUpTo = upTo;
    for (const key of line.summaries) void queries.invalidateQueries({ queryKey: [key] });
  }

  async function catchUp(): Promise<void> {
    const after = seenUpTo();
    const { messages, more } = await line.read({ after });
    await takeIn(messages);
    return more && after !== undefined ? catchUp() : markRead();
  }

  return {
    name: line.name,
    remarksAtom: atom((get) => [
      ...get(messagesAtom).map((message): Remark => ({
        ...message,
        own: message.fromAgent === line.isAgent,
        state: 'sent',
      })),
      ...get(outbox.unsentAtom).map((message) => ({ ...message, own: true })),
    ]),
    hasEarlierAtom: atom((get) => (get(messagesAtom)[0]?.number ?? 1) > 1),
    catchUp,
    seenUpTo,
    loadEarlier: async () =>
      takeIn((await line.read({ before: state.get(messagesAtom)[0]?.number })).messages),
    send: (text, pictures) => outbox.add(splitIntoMessages(tidyText(text), pictures)),
    resend: outbox.retry,
    giveUp: (id) => outbox.drop([id]),
  };
}
