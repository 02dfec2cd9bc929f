import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageRef } from '@/src/contract/images';
import { freshOverlay } from '@/src/domain/floorplan/placement';
import { nextName } from '@/src/domain/projects/names';
import { useOverlayDraft } from '@/src/hooks/floorplan/useOverlayDraft';
import { useAction } from '@/src/hooks/useAction';
import { useSetting } from '@/src/hooks/useSaved';
import { useAccount } from '@/src/hooks/useServices';
import { northSetting } from '@/src/services/settings';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { OverlayEditor } from './OverlayEditor';

interface NewOverlayProps {
  image: ImageRef;
  buildingId: string;
  onSaved(id: string): void;
}

/** A plan that was just taken in. If it is left unsaved, its image is discarded. */
export function NewOverlay({ image, buildingId, onSaved }: NewOverlayProps): ReactNode {
  const { t } = useTranslation('floorplan');
  const { store, images } = useAccount();
  const [north] = useSetting(northSetting);
  const [fresh] = useState(() => ({
    ...freshOverlay(image, north),
    buildingId,
    name: nextName(store.rows.list('overlay', buildingId), (number) => t('numbered', { number })),
  }));
  const draft = useOverlayDraft(fresh);
  const release = useLeaveGuard(true);
  const kept = useRef(false);

  const save = useAction(async () => {
    kept.current = true;
    const id = await store.create('overlay', draft.overlay);
    release();
    onSaved(id);
  });

  useEffect(
    () => () => {
      // A file that stays behind is swept up later with other strays.
      if (!kept.current) images.discard([image]).catch(() => undefined);
    },
    [images, image],
  );

  return <OverlayEditor draft={draft} unsaved save={save} />;
}
