import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, stat, unlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ImageSize } from '@/src/contract/images';

const SIZES: ImageSize[] = ['thumb', 'full'];
const UNFINISHED = 'unfinished';
const ABANDONED_AFTER_MS = 60 * 60_000;

export type ImageFiles = Record<ImageSize, Buffer>;

function pathOf(folder: string, id: string, size: ImageSize): string {
  return path.join(folder, id.slice(0, 2), `${id}.${size}.jpg`);
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** Renaming is atomic, so no process ever reads part of a file. */
async function writeWhole(folder: string, target: string, content: Buffer): Promise<void> {
  const draft = path.join(folder, UNFINISHED, randomUUID());
  for (const file of [draft, target]) await mkdir(path.dirname(file), { recursive: true });
  await writeFile(draft, content, { flush: true, mode: 0o640 });
  await rename(draft, target);
}

export async function writeFiles(folder: string, id: string, files: ImageFiles): Promise<void> {
  await Promise.all(SIZES.map((size) => writeWhole(folder, pathOf(folder, id, size), files[size])));
}

export function readImageFile(folder: string, id: string, size: ImageSize): Promise<Buffer | undefined> {
  return readFile(pathOf(folder, id, size)).catch(unlessMissing);
}

export async function hasFiles(folder: string, id: string): Promise<boolean> {
  const files = await Promise.all(SIZES.map((size) => stat(pathOf(folder, id, size)).catch(unlessMissing)));
  return files.every(Boolean);
}

export async function removeFiles(folder: string, id: string): Promise<void> {
  await Promise.all(SIZES.map((size) => unlink(pathOf(folder, id, size)).catch(unlessMissing)));
}

/** Removes what a crash or a full disk left half written. */
export async function removeAbandonedFiles(folder: string): Promise<void> {
  for (const name of (await readdir(path.join(folder, UNFINISHED)).catch(unlessMissing)) ?? []) {
    const draft = path.join(folder, UNFINISHED, name);
    const file = await stat(draft).catch(unlessMissing);
    if (file && Date.now() - file.mtimeMs > ABANDONED_AFTER_MS) await unlink(draft).catch(unlessMissing);
  }
}
