import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { ImageRef } from '@/src/contract/images';
import { hasCode } from '@/src/domain/errors';
import { lengthOf, tidyText } from '@/src/domain/text/limits';
import type { PickSource } from '@/src/services/images/sources';
import type { Slot } from '@/src/services/storage/savedValues';
import { usePickImages } from '../images/usePickImages';
import { useSaved } from '../useSaved';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

export interface Draft {
  /** It is sent under this id every time, so that a retry adds nothing twice. */
  id: string;
  text: string;
  images: ImageRef[];
}

export interface DraftSpec {
  /** Each name has one draft. */
  name: string;
  maxLength: number;
  maxImages: number;
}

export interface DraftEditor extends Omit<Draft, 'id'>, DraftSpec {
  length: number;
  /** Chosen pictures are being taken in. */
  preparing: boolean;
  sendable: boolean;
  setText(text: string): void;
  attach(source: PickSource): Promise<void>;
  detach(image: ImageRef): void;
  discard(): void;
  /** Hands the draft over, pictures included, and empties it once that has succeeded. */
  sendWith(send: (draft: Draft) => Promise<unknown>): Promise<void>;
}

const draftsSlot: Slot<Record<string, Draft>> = { key: 'community.drafts', initial: {} };
const BLANK: Omit<Draft, 'id'> = { text: '', images: [] };

export function useHasDraft({ name }: DraftSpec): boolean {
  const { saved } = useAccount();
  return useAtomValue(useMemo(() => atom((get) => name in get(saved.atomOf(draftsSlot))), [saved, name]));
}

/** Text and pictures that are saved on this device with every change. */
export function useDraft(spec: DraftSpec): DraftEditor {
  const { name, maxLength, maxImages } = spec;
  const account = useAccount();
  const toast = useToast();
  const picker = usePickImages();
  const [drafts, setDrafts] = useSaved(draftsSlot);
  const draft = drafts[name];
  const { text, images } = draft ?? BLANK;
  const length = lengthOf(tidyText(text));

  function change(edit: (current: Draft) => Partial<Draft>): void {
    setDrafts(({ [name]: current = { ...BLANK, id: account.newId() }, ...others }) => {
      const edited = { ...current, ...edit(current) };
      return edited.text || edited.images.length > 0 ? { ...others, [name]: edited } : others;
    });
  }

  const letGo = (unwanted: ImageRef[]): void => void account.images.discard(unwanted).catch(toast.error);
  const fits = length <= maxLength && images.length <= maxImages;

  return {
    ...spec,
    text,
    images,
    length,
    preparing: picker.busy,
    sendable: length + images.length > 0 && fits && !picker.busy,
    setText: (typed) => change(() => ({ text: typed })),
    async attach(source) {
      const picked = await picker.pick(source, maxImages - images.length);
      change((current) => ({ images: [...current.images, ...picked] }));
    },
    detach(image) {
      change((current) => ({ images: current.images.filter(({ id }) => id !== image.id) }));
      letGo([image]);
    },
    discard() {
      change(() => BLANK);
      letGo(images);
    },
    async sendWith(send) {
      if (!draft) return;
      await send(draft).catch((error: unknown) => {
        if (hasCode(error, 'community.sent_already')) change(() => ({ id: account.newId() }));
        throw error;
      });
      change(() => BLANK);
    },
  };
}
