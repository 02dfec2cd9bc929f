import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PAGE_MM } from '@/src/domain/export/paper';
import type { ExportAdapters } from '.';

const toPoints = (millimetres: number): number => Math.round((millimetres * 72) / 25.4);

export const exportAdapters: ExportAdapters = {
  printer: {
    opensDialog: false,
    repeatsTableHeads: Platform.OS !== 'ios',
    async print(html) {
      const margin = toPoints(PAGE_MM.margin);
      const { uri } = await printToFileAsync({
        html,
        width: toPoints(PAGE_MM.width),
        height: toPoints(PAGE_MM.height),
        // iOS takes its margins from here, and Android from the style sheet.
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        // Android would otherwise print at the phone's text size.
        textZoom: 100,
      });
      const file = new File(uri);
      const bytes = await file.bytes();
      file.delete();
      return bytes;
    },
    async serifUri() {
      const { localUri, uri } = await Asset.fromModule(
        require('@/assets/fonts/ZiwuSerif.otf'),
      ).downloadAsync();
      return `data:font/otf;base64,${await new File(localUri ?? uri).base64()}`;
    },
  },
};
