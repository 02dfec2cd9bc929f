import { strToU8, Zip, ZipPassThrough } from 'fflate';
import type { UserData } from '@/src/contract/account';
import { CodedError, hasCode } from '@/src/domain/errors';
import { formatDay } from '@/src/domain/text/dates';
import type { Account } from '../features';
import type { Pieces } from '../files/sharing';
import { openShelf } from '../storage/shelf';

const GATHERING_LIMIT_MS = 120_000;
/** A plain ZIP file ends at 4 GB and 65,535 files, so a larger download goes on in another. */
const PART_LIMITS = { bytes: 2 * 1024 ** 3, files: 60_000 };

/** Reads one file of the archive when its turn comes. Null is one that no longer exists. */
type Source = () => Promise<{ name: string; bytes: Uint8Array } | null>;

const textSource =
  (name: string, text: string): Source =>
  async () => ({ name, bytes: strToU8(text) });

function pictureSource({ images }: Account, id: string): Source {
  return async () => {
    try {
      const { bytes, extension } = await images.read({ id });
      return { name: `pictures/${id}.${extension}`, bytes };
    } catch (error) {
      if (hasCode(error, 'common.not_found', 'images.damaged')) return null;
      throw error;
    }
  };
}

async function onDeviceAlone({ state, store, storage, prefix }: Account): Promise<object> {
  const { values } = await openShelf(storage, `${prefix}saved/`).readAll();
  return { unsentEdits: state.get(store.ledger.queueAtom), saved: Object.fromEntries(values) };
}

async function sourcesOf(account: Account): Promise<Source[]> {
  const { api, images, translator } = account;
  // The device is read first, so that an edit sent meanwhile is in both files rather than in neither.
  const device = await onDeviceAlone(account);
  const server = await api.send<Partial<UserData>>({ url: '/me/data' }, GATHERING_LIMIT_MS);
  // A Wi-Fi sign-in page answers every address with 200.
  if (!server.images) throw new CodedError('common.offline');
  const onServer = [...server.images, ...(server.supportMessages?.flatMap(({ image }) => image ?? []) ?? [])];
  const pictureIds = new Set([...(await images.idsOnDevice()), ...onServer.map(({ id }) => id)]);
  const guide = Object.values(translator.t('download.readme', { ns: 'account', returnObjects: true }));
  return [
    textSource('README.txt', guide.join('\n\n')),
    textSource('account.json', JSON.stringify(server, null, 2)),
    textSource('device.json', JSON.stringify(device, null, 2)),
    ...[...pictureIds].map((id) => pictureSource(account, id)),
  ];
}

/**
 * Shares all of the user's data as a ZIP archive, holding one picture in memory at a time. Resolves to how many
 * pictures were left out because neither the device nor the server has them.
 */
export async function shareArchive(
  account: Account,
  onProgress: (fraction: number) => void,
  limits = PART_LIMITS,
): Promise<number> {
  const sources = await sourcesOf(account);
  const title = account.translator.t('download.file_name', { ns: 'account', day: formatDay(Date.now()) });
  let done = 0;
  let missing = 0;

  const nextPart: Pieces = async (append) => {
    let bytes = 0;
    const zip = new Zip((error, piece) => {
      if (error) throw error;
      bytes += piece.length;
      append(piece as Uint8Array<ArrayBuffer>);
    });
    for (const read of sources.slice(done, done + limits.files)) {
      if (bytes > limits.bytes) break;
      const file = await read();
      if (account.closed.aborted) throw new CodedError('common.signed_out');
      if (file) {
        // Stored as it is: pictures are most of the size, and they are compressed already.
        const entry = new ZipPassThrough(file.name);
        zip.add(entry);
        entry.push(file.bytes, true);
      } else missing++;
      onProgress(++done / sources.length);
    }
    zip.end();
  };

  for (let part = 1; done < sources.length; part++) {
    await account.shareFile({
      title: part === 1 ? title : `${title} (${part})`,
      extension: 'zip',
      mimeType: 'application/zip',
      content: nextPart,
    });
  }
  return missing;
}
