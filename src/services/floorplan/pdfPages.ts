import {
  fetchData,
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { WorkerMessageHandler } from 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { fitted } from '@/src/domain/images/sizes';
import { characterMaps } from './characterMaps';

// Given this, pdf.js parses in the page: a phone's web view cannot start a worker from a file address.
// A bare import would set it too, but tree shaking drops one.
Object.assign(globalThis, { pdfjsWorker: { WorkerMessageHandler } });

export type PdfDocument = PDFDocumentProxy;

const PAGE_QUALITY = 0.95;

class BundledData {
  async fetch({ filename }: { filename: string }): Promise<unknown> {
    const address = characterMaps[filename.replace('.bcmap', '')];
    if (!address) throw new Error(`${filename} is not bundled`);
    return fetchData(address, 'bytes');
  }
}

export async function openPdf(address: string): Promise<PdfDocument> {
  return getDocument({
    data: await (await fetch(address)).arrayBuffer(),
    BinaryDataFactory: BundledData,
    // The content security policy allows neither.
    isEvalSupported: false,
    useWasm: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}

/** Resolves to a JPEG's data address. Pages count from 1. */
export async function drawPage(pdf: PdfDocument, number: number, longestSide: number): Promise<string> {
  const page = await pdf.getPage(number);
  const paper = page.getViewport({ scale: 1 });
  const size = fitted(paper, { width: longestSide, height: longestSide });
  const canvas = Object.assign(document.createElement('canvas'), size);
  await page.render({ canvas, viewport: page.getViewport({ scale: size.width / paper.width }) }).promise;
  return canvas.toDataURL('image/jpeg', PAGE_QUALITY);
}
