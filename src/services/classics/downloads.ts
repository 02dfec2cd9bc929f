import { partOf } from '@/src/domain/classics/passages';
import { foldOnto, nothingFolded } from '@/src/domain/classics/search';
import { filesOf, type LibraryAccount } from './bookFiles';
import { catalogueSlot, downloadsSlot, type Edition } from './slots';
import { allPartsOf, batchesOf, numbersIn, readContents, readPassages } from './texts';

/** Called with a fraction from 0 to 1. */
export type OnProgress = (fraction: number) => void;

async function copyToDevice(account: LibraryAccount, book: Edition, onProgress: OnProgress): Promise<void> {
  const files = filesOf(account, book);
  const parts = allPartsOf(book);
  const folded = nothingFolded();
  await files.contents.write(await readContents(account, book));
  for (const batch of batchesOf(parts)) {
    const passages = await readPassages(account, book, batch);
    for (const number of numbersIn(batch)) {
      const part = passages.filter(({ start }) => partOf(start) === number);
      foldOnto(folded, part);
      await files.part(number).write(part);
      onProgress((number + 1) / (parts.last + 1));
    }
  }
  await files.folded.write(folded);
}

/** A book counts as downloaded only once all of it is here. Until then an earlier version stays in use. */
export async function download(
  account: LibraryAccount,
  book: Edition,
  onProgress: OnProgress,
): Promise<void> {
  const { id, version, length } = book;
  const earlier = account.saved.get(downloadsSlot).find((each) => each.id === id);
  if (earlier?.version === version) return;
  try {
    await copyToDevice(account, book, onProgress);
  } catch (error) {
    await filesOf(account, book).remove();
    throw error;
  }
  await account.saved.set(downloadsSlot, (all) => [
    ...all.filter((each) => each.id !== id),
    { id, version, length },
  ]);
  if (earlier) await filesOf(account, earlier).remove();
}

export async function removeDownload(account: LibraryAccount, id: string): Promise<void> {
  const copy = account.saved.get(downloadsSlot).find((each) => each.id === id);
  await account.saved.set(downloadsSlot, (all) => all.filter((each) => each !== copy));
  if (copy) await filesOf(account, copy).remove();
}

/** Saves the server's catalogue. A book that has been withdrawn leaves this device too. */
export async function refreshCatalogue(account: LibraryAccount): Promise<void> {
  const { books } = await account.api.call('GET /books', {});
  await account.saved.set(catalogueSlot, books);
  for (const { id } of account.saved.get(downloadsSlot)) {
    if (!books.some((book) => book.id === id)) await removeDownload(account, id);
  }
}
