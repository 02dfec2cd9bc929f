'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { LONGEST_SIDE } from '@/src/domain/images/limits';
import { drawPage, openPdf, type PdfDocument } from '@/src/services/floorplan/pdfPages';

const PREVIEW_SIDE = 1200;
const FILLING = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

interface PdfPageProps {
  locate(): Promise<string>;
  page: number;
  /** Asks for the page at a plan's full size. */
  chosen: boolean;
  onShown(page: number, pageCount: number): Promise<void>;
  onPicture(uri: string): Promise<void>;
  onFailure(reason: 'locked' | 'damaged'): Promise<void>;
  dom?: DOMProps;
}

/** Shows a page of a PDF. pdf.js does not run on Hermes, so on a phone Expo puts this in a web view. */
export default function PdfPage({
  locate,
  page,
  chosen,
  onShown,
  onPicture,
  onFailure,
}: PdfPageProps): ReactNode {
  const [pdf, setPdf] = useState<PdfDocument>();
  const [preview, setPreview] = useState<string>();

  const open = useEffectEvent(() => locate().then(openPdf));
  const fail = useEffectEvent(({ name }: Error) =>
    onFailure(name === 'PasswordException' ? 'locked' : 'damaged'),
  );
  const deliver = useEffectEvent((uri: string, pageCount: number) => {
    if (chosen) return onPicture(uri);
    setPreview(uri);
    return onShown(page, pageCount);
  });

  useEffect(() => {
    const opening = open();
    opening.then(setPdf, (error: Error) => fail(error));
    return () =>
      void opening.then(
        (opened) => opened.destroy(),
        () => undefined,
      );
  }, []);

  useEffect(() => {
    if (!pdf) return;
    let wanted = true;
    drawPage(pdf, page, chosen ? LONGEST_SIDE.plan : PREVIEW_SIDE).then(
      (uri) => (wanted ? deliver(uri, pdf.numPages) : undefined),
      (error: Error) => (wanted ? fail(error) : undefined),
    );
    return () => {
      wanted = false;
    };
  }, [pdf, page, chosen]);

  return preview && <img alt="" src={preview} style={FILLING} />;
}
