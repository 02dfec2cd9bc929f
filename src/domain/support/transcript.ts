import type { ImageRef } from '@/src/contract/images';
import type { MessageFields } from '@/src/contract/support';

interface Numbered {
  number: number;
}

/** Both lists in order, with each message once. With nothing new it is the same array. */
export function mergeMessages<Message extends Numbered>(known: Message[], arrived: Message[]): Message[] {
  if (arrived.length === 0) return known;
  const byNumber = new Map([...arrived, ...known].map((message) => [message.number, message]));
  return byNumber.size === known.length ? known : [...byNumber.values()].sort((a, b) => a.number - b.number);
}

/** The last number before the first gap. A gap opens when one's own message overtakes a reply not yet fetched. */
export function unbrokenUpTo(messages: Numbered[]): number | undefined {
  return messages.find(({ number }, at) => messages[at + 1]?.number !== number + 1)?.number;
}

/** A message holds one picture, so several make several messages. The text goes with the last. */
export function splitIntoMessages(text: string, images: ImageRef[]): MessageFields[] {
  return [
    ...images.slice(0, -1).map((image) => ({ text: '', image })),
    { text, image: images.at(-1) ?? null },
  ];
}
