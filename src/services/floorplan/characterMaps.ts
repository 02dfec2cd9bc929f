/* eslint-disable @typescript-eslint/no-require-imports -- Metro takes assets by require. */

/**
 * CAD programs often name a Chinese font without embedding it. pdf.js then needs these tables, or it
 * leaves the room names out. Each value is the address of a file that is fetched when a page needs it.
 */
export const characterMaps: Record<string, string> = {
  'Adobe-GB1-UCS2': require('pdfjs-dist/cmaps/Adobe-GB1-UCS2.bcmap'),
  'Adobe-CNS1-UCS2': require('pdfjs-dist/cmaps/Adobe-CNS1-UCS2.bcmap'),
  'GB-EUC-H': require('pdfjs-dist/cmaps/GB-EUC-H.bcmap'),
  'GB-EUC-V': require('pdfjs-dist/cmaps/GB-EUC-V.bcmap'),
  'GBK-EUC-H': require('pdfjs-dist/cmaps/GBK-EUC-H.bcmap'),
  'GBK-EUC-V': require('pdfjs-dist/cmaps/GBK-EUC-V.bcmap'),
  'GBK2K-H': require('pdfjs-dist/cmaps/GBK2K-H.bcmap'),
  'GBK2K-V': require('pdfjs-dist/cmaps/GBK2K-V.bcmap'),
  'UniGB-UCS2-H': require('pdfjs-dist/cmaps/UniGB-UCS2-H.bcmap'),
  'UniGB-UCS2-V': require('pdfjs-dist/cmaps/UniGB-UCS2-V.bcmap'),
  'UniGB-UTF16-H': require('pdfjs-dist/cmaps/UniGB-UTF16-H.bcmap'),
  'UniGB-UTF16-V': require('pdfjs-dist/cmaps/UniGB-UTF16-V.bcmap'),
  'ETen-B5-H': require('pdfjs-dist/cmaps/ETen-B5-H.bcmap'),
  'ETen-B5-V': require('pdfjs-dist/cmaps/ETen-B5-V.bcmap'),
  'ETenms-B5-H': require('pdfjs-dist/cmaps/ETenms-B5-H.bcmap'),
  'ETenms-B5-V': require('pdfjs-dist/cmaps/ETenms-B5-V.bcmap'),
  'UniCNS-UCS2-H': require('pdfjs-dist/cmaps/UniCNS-UCS2-H.bcmap'),
  'UniCNS-UCS2-V': require('pdfjs-dist/cmaps/UniCNS-UCS2-V.bcmap'),
  'UniCNS-UTF16-H': require('pdfjs-dist/cmaps/UniCNS-UTF16-H.bcmap'),
  'UniCNS-UTF16-V': require('pdfjs-dist/cmaps/UniCNS-UTF16-V.bcmap'),
};
