import { useState } from 'react';
import type { ImageRef } from '@/src/contract/images';
import type { PdfFile } from '@/src/services/floorplan';
import type { PickedFile, PickSource } from '@/src/services/images/sources';
import { usePickImages } from '../images/usePickImages';
import { useAction } from '../useAction';
import { useAccount } from '../useServices';

export interface PlanImport {
  /** The plan, once it is taken in, and the building that it was taken for. */
  taken: { image: ImageRef; buildingId: string } | null;
  /** A document that waits for its page to be chosen. */
  pdf: PdfFile | null;
  busy: boolean;
  pick(source: PickSource): Promise<void>;
  takePage(uri: string): void;
  dropPdf(): void;
}

export function usePlanImport(buildingId: string | undefined): PlanImport {
  const { images, floorplan } = useAccount();
  const { choose } = usePickImages();
  const [taken, setTaken] = useState<PlanImport['taken']>(null);
  const [pdf, setPdf] = useState<PdfFile | null>(null);

  const take = useAction(async (file: PickedFile) => {
    const document = floorplan.asPdf(file);
    setPdf(document);
    if (!document && buildingId) setTaken({ image: await images.add(file, 'plan'), buildingId });
  });

  return {
    taken,
    pdf,
    busy: take.busy,
    async pick(source) {
      const [file] = await choose(source, { otherTypes: ['application/pdf'] });
      if (file) take.run(file);
    },
    takePage: (uri) => take.run({ uri }),
    dropPdf: () => setPdf(null),
  };
}
