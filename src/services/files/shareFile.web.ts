import { fileNameOf, type ShareFile } from './sharing';

const DOWNLOAD_STARTED_MS = 60_000;

export const shareFile: ShareFile = async (outgoing) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([outgoing.content], { type: outgoing.mimeType }));
  link.download = fileNameOf(outgoing);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTED_MS);
};
