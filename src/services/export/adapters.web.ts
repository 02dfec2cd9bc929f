import { Asset } from 'expo-asset';
import type { ExportAdapters } from '.';

/** A browser may return from `print` at once, and read the frame while its dialog is open. */
const DIALOG_CLOSED_MS = 300_000;

async function frameOf(html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await Promise.allSettled(Array.from(frame.contentDocument?.fonts ?? [], (font) => font.load()));
  return frame;
}

export const exportAdapters: ExportAdapters = {
  printer: {
    opensDialog: true,
    repeatsTableHeads: !navigator.vendor.startsWith('Apple'),
    async print(html, title) {
      const frame = await frameOf(html);
      // The dialog names the file after the tab, not after the frame.
      const tabTitle = document.title;
      document.title = title;
      frame.contentWindow?.addEventListener('afterprint', () => (document.title = tabTitle));
      frame.contentWindow?.print();
      setTimeout(() => frame.remove(), DIALOG_CLOSED_MS);
      return null;
    },
    serifUri: async () => Asset.fromModule(require('@/assets/fonts/ZiwuSerif.otf')).uri,
  },
};
