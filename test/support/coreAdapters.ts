import { randomUUID } from 'node:crypto';
import { memoryFiles, memorySecrets, memoryStorage } from './memoryStorage';

async function whole(content) {
  if (typeof content !== 'function') return content;
  const pieces = [];
  await content((piece) => pieces.push(piece));
  return Buffer.concat(pieces);
}

/** A device held in memory. What it was asked to share is in `shared`. */
export function memoryAdapters(apiOrigin) {
  const shared = [];
  return {
    apiOrigin,
    shared,
    storage: memoryStorage(),
    secrets: memorySecrets(),
    files: memoryFiles(),
    shareFile: async (file) => void shared.push({ ...file, content: await whole(file.content) }),
    presence: { watchOnline: () => undefined, watchForeground: () => undefined },
    languageTags: ['en'],
    newId: randomUUID,
  };
}
