/** Hands over a file that is too large for memory, piece by piece. */
export type Pieces = (append: (piece: Uint8Array<ArrayBuffer>) => void) => Promise<void>;

export interface OutgoingFile {
  /** Any text. It is made safe as a file name, and keeps its Chinese. */
  title: string;
  extension: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer> | string | Pieces;
}

/** Opens the share sheet on a phone, and downloads in a browser. */
export type ShareFile = (file: OutgoingFile) => Promise<void>;

/** Where a phone's cache holds files for the share sheet. */
export const SHARED_FOLDER = 'shared';

/** At four bytes a character, sixty stay under the 255 bytes that file systems allow. */
const NAME_CHARACTERS = 60;

export function fileNameOf({ title, extension }: Pick<OutgoingFile, 'title' | 'extension'>): string {
  // Android reads the path as a URI, in which square brackets and a caret are refused.
  const safe = title.replace(/[\u0000-\u001f\u007f<>:"/\\|?*#%[\]^\s]+/g, ' ').replace(/^[ .]+/, '');
  const stem = Array.from(safe)
    .slice(0, NAME_CHARACTERS)
    .join('')
    .replace(/[ .]+$/, '');
  return `${stem || 'Ziwu'}.${extension}`;
}
