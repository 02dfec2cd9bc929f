import { fromByteArray } from 'base64-js';
import { CodedError } from '@/src/domain/errors';
import { imagesOf } from '@/src/domain/sync/kinds';
import type { QueuedEdit } from '@/src/domain/sync/queue';
import type { Account } from '../features';
import { STORAGE_FORMAT } from '../storage/shelf';

/** Sends a refused edit again, and rejects with the reason if it is refused again. */
export async function retryEdit({ state, store, sync }: Account, editId: string): Promise<void> {
  await store.ledger.setRefusal(editId);
  await sync.now();
  const refusal = state.get(store.ledger.queueAtom).find(({ id }) => id === editId)?.refusal;
  if (refusal) throw new CodedError(refusal);
}

/** Shares edits as one JSON file that holds their pictures too. A picture that is gone is null. */
export async function exportEdits(account: Account, title: string, edits: QueuedEdit[]): Promise<void> {
  const images: Record<string, string | null> = {};
  for (const image of edits.flatMap(({ changes }) => changes.flatMap(imagesOf))) {
    const file = await account.images.read(image).catch(() => null);
    images[image.id] = file && `data:${file.mimeType};base64,${fromByteArray(file.bytes)}`;
  }
  const content = JSON.stringify({ format: STORAGE_FORMAT, edits, images }, null, 2);
  await account.shareFile({ title, extension: 'json', mimeType: 'application/json', content });
}
