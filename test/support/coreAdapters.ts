import { randomUUID } from 'node:crypto';
import { memoryFiles, memorySecrets, memoryStorage } from './memoryStorage';

/** A device held in memory. What it was asked to share is in `shared`. */
export function memoryAdapters(apiOrigin) {
  const shared = [];
  return {
    apiOrigin,
    shared,
    storage: memoryStorage(),
    secrets: memorySecrets(),
    files: memoryFiles(),
    shareFile: async (file) => void shared.push(file),
    presence: { watchOnline: () => undefined, watchForeground: () => undefined },
    languageTags: ['en'],
    newId: randomUUID,
  };
}
