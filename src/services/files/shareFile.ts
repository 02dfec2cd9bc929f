import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileNameOf, type ShareFile } from './sharing';

export const shareFile: ShareFile = async (outgoing) => {
  const file = new File(Paths.cache, 'shared', fileNameOf(outgoing));
  file.create({ intermediates: true, overwrite: true });
  file.write(outgoing.content);
  await shareAsync(file.uri, { mimeType: outgoing.mimeType, dialogTitle: outgoing.title });
};
