import { File } from 'expo-file-system';
import type { FloorplanAdapters } from '.';

export const floorplanAdapters: FloorplanAdapters = {
  bytesAt: (uri) => new File(uri).bytes(),
  fetchable: async (uri) => `data:application/pdf;base64,${await new File(uri).base64()}`,
};
