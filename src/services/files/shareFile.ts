import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileNameOf, SHARED_FOLDER, type ShareFile } from './sharing';

export const shareFile: ShareFile = async ({ content, ...outgoing }) => {
  const file = new File(Paths.cache, SHARED_FOLDER, fileNameOf(outgoing));
  file.create({ intermediates: true, overwrite: true });
  if (typeof content === 'function') await content((piece) => file.write(piece, { append: true }));
  else file.write(content);
  await shareAsync(file.uri, { mimeType: outgoing.mimeType, dialogTitle: outgoing.title });
};
