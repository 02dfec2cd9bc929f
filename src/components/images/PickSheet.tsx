import type { ReactNode } from 'react';
import type { ImageRef } from '@/src/contract/images';
import type { ImageUse } from '@/src/domain/images/limits';
import { usePickImages } from '@/src/hooks/images/usePickImages';
import type { PickSource } from '@/src/services/images/sources';
import { Loading } from '../ui/Progress';
import { Sheet } from '../ui/Sheet';
import { SourceRows } from './SourceRows';

interface PickSheetProps {
  title: string;
  use?: ImageUse;
  limit?: number;
  /** Called with at least one picture, just before `onClose`. */
  onPicked(images: ImageRef[]): void;
  onClose(): void;
  /** Further rows, such as one that removes the present picture. */
  children?: ReactNode;
}

/** Asks where to take pictures from. It stays open under the picker, since iOS presents nothing from a closing modal. */
export function PickSheet({ title, use, limit, onPicked, onClose, children }: PickSheetProps): ReactNode {
  const { pick, busy } = usePickImages(use);

  async function pickFrom(source: PickSource): Promise<void> {
    const images = await pick(source, limit);
    if (images.length === 0) return;
    onPicked(images);
    onClose();
  }

  return (
    <Sheet opensPicker title={title} onClose={onClose}>
      {busy ? (
        <Loading />
      ) : (
        <>
          <SourceRows onPress={pickFrom} />
          {children}
        </>
      )}
    </Sheet>
  );
}
