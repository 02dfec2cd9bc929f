import { fileNameOf, type ShareFile } from './sharing';

const DOWNLOAD_STARTED_MS = 60_000;

export const shareFile: ShareFile = async ({ content, ...outgoing }) => {
  const parts: BlobPart[] = [];
  // A browser can move a blob to disk, which it cannot do with an array.
  if (typeof content === 'function') await content((piece) => parts.push(new Blob([piece])));
  else parts.push(content);

  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: outgoing.mimeType }));
  link.download = fileNameOf(outgoing);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTED_MS);
};
