import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageRef } from '@/src/contract/images';
import type { ImageUse } from '@/src/domain/images/limits';
import { usePickImages } from '@/src/hooks/images/usePickImages';
import type { PickSource } from '@/src/services/images/sources';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Loading } from '../ui/Progress';
import { Sheet } from '../ui/Sheet';

const sources: [PickSource, IconName][] = [
  ['camera', 'camera-outline'],
  ['library', 'images-outline'],
  ['files', 'folder-open-outline'],
];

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
  const { t } = useTranslation('images');
  const { pick, busy } = usePickImages(use);

  async function pickFrom(source: PickSource): Promise<void> {
    const images = await pick(source, limit);
    if (images.length === 0) return;
    onPicked(images);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {busy ? (
        <Loading />
      ) : (
        <>
          {sources.map(([source, icon]) => (
            <ListRow
              key={source}
              icon={icon}
              title={t(`source.${source}`)}
              onPress={() => pickFrom(source)}
            />
          ))}
          {children}
        </>
      )}
    </Sheet>
  );
}
