import { Directory, File, Paths } from 'expo-file-system';
import { CodedError } from '@/src/domain/errors';
import type { FileStore, StoredFile } from './fileStore';
import { SHARED_FOLDER } from './sharing';

const UNFINISHED = '.part';
/** Ours, and those of Expo's modules. The rest of the cache holds the app's own fonts and pictures. */
const TEMPORARY = [SHARED_FOLDER, 'Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

function temporaryFolders(): Directory[] {
  return TEMPORARY.map((name) => new Directory(Paths.cache, name)).filter(({ exists }) => exists);
}

function existing(name: string): File | null {
  const file = new File(Paths.document, name);
  return file.exists ? file : null;
}

function filesUnder(folder: string): StoredFile[] {
  const directory = new Directory(Paths.document, folder);
  if (!directory.exists) return [];
  return directory
    .list()
    .flatMap((item) =>
      item instanceof File
        ? [{ name: folder + item.name, bytes: item.size }]
        : filesUnder(`${folder}${item.name}/`),
    );
}

export const deviceFiles: FileStore = {
  async write(name, content) {
    try {
      const draft = new File(Paths.document, name + UNFINISHED);
      draft.create({ intermediates: true, overwrite: true });
      draft.write(content);
      await draft.move(new File(Paths.document, name), { overwrite: true });
    } catch (cause) {
      throw new CodedError('common.write_failed', {}, { cause });
    }
  },
  readBytes: async (name) => existing(name)?.bytes() ?? null,
  readText: async (name) => existing(name)?.text() ?? null,
  uriOf: async (name) => existing(name)?.uri ?? null,
  list: async (folder) => filesUnder(folder).filter(({ name }) => !name.endsWith(UNFINISHED)),
  async remove(name) {
    const target = name.endsWith('/') ? new Directory(Paths.document, name) : new File(Paths.document, name);
    if (target.exists) target.delete();
  },
  temporaryBytes: async () => temporaryFolders().reduce((sum, { size }) => sum + (size ?? 0), 0),
  clearTemporary: async () => temporaryFolders().forEach((folder) => folder.delete()),
};
