import { CodedError } from '@/src/domain/errors';
import { MAX_PDF_MEGABYTES } from '@/src/domain/floorplan/limits';
import { MEGABYTE } from '@/src/domain/images/limits';
import type { AccountCore } from '../core';
import type { Bytes, PickedFile } from '../images/sources';

export interface FloorplanAdapters {
  bytesAt(uri: string): Promise<Bytes>;
  /** An address at which a web page can fetch a PDF that the picker gave. */
  fetchable(uri: string): Promise<string>;
}

export interface PdfFile {
  name: string;
  locate(): Promise<string>;
}

export interface FloorplanService {
  /** Null for what may be a picture. Throws for a file that is known to be of no use. */
  asPdf(file: PickedFile): PdfFile | null;
  sharePicture(title: string, jpegUri: string): Promise<void>;
}

const CAD_FILE = /\.(dwg|dxf|dwfx?|rvt|skp|ifc)$/i;
/** A picker that cannot tell a file's type gives none, or the one for any bytes. */
const MAY_BE_PICTURE = /^(image\/|application\/octet-stream|$)/;

export function createFloorplanService(
  { shareFile }: AccountCore,
  adapters: FloorplanAdapters,
): FloorplanService {
  return {
    asPdf({ uri, name = '', mimeType = '', size = 0 }) {
      if (CAD_FILE.test(name)) throw new CodedError('floorplan.cad', { name });
      if (mimeType !== 'application/pdf' && !/\.pdf$/i.test(name)) {
        if (MAY_BE_PICTURE.test(mimeType)) return null;
        throw new CodedError('floorplan.other_type', { name });
      }
      if (size > MAX_PDF_MEGABYTES * MEGABYTE) {
        throw new CodedError('floorplan.too_large', { name, megabytes: MAX_PDF_MEGABYTES });
      }
      return { name, locate: () => adapters.fetchable(uri) };
    },
    sharePicture: async (title, uri) =>
      shareFile({ title, extension: 'jpg', mimeType: 'image/jpeg', content: await adapters.bytesAt(uri) }),
  };
}
