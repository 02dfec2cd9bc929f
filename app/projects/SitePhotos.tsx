import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Gallery } from '@/src/components/images/Gallery';
import { ImageViewer } from '@/src/components/images/ImageViewer';
import type { ViewerAction } from '@/src/components/images/ViewerFooter';
import { CaptionForm } from '@/src/components/projects/CaptionForm';
import { Button } from '@/src/components/ui/Button';
import { AddRow } from '@/src/components/ui/ListRow';
import { Section } from '@/src/components/ui/Section';
import type { Row } from '@/src/contract/rows';
import { useDeleteRow } from '@/src/hooks/projects/useDeleteRow';
import type { SiteGallery } from '@/src/hooks/projects/useSitePhotos';
import { useAction } from '@/src/hooks/useAction';

/** Fills whole rows of three or four. */
const FIRST_TILES = 12;

export function SitePhotos({ gallery, onAdd }: { gallery: SiteGallery; onAdd(): void }): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const { photos, move, setCaption } = gallery;
  const deleteRow = useDeleteRow();
  const [tiles, setTiles] = useState(FIRST_TILES);
  const [openId, setOpenId] = useState<string>();
  const [captioning, setCaptioning] = useState(false);
  const images = photos.map(({ image }) => image);
  const index = photos.findIndex(({ id }) => id === openId);
  const open = photos[index];

  const remove = useAction(async ({ id, caption }: Row<'photo'>) => {
    const neighbour = photos[index + 1] ?? photos[index - 1];
    const name = caption || t('photos.numbered', { number: index + 1 });
    await deleteRow('photo', id, name, () => setOpenId(neighbour?.id));
  });

  const actionsFor = (photo: Row<'photo'>): ViewerAction[] => [
    { icon: 'text', label: t('photos.caption'), onPress: () => setCaptioning(true) },
    {
      icon: 'arrow-back',
      label: t('photos.earlier'),
      disabled: index === 0,
      onPress: () => move(photo.id, index - 1),
    },
    {
      icon: 'arrow-forward',
      label: t('photos.later'),
      disabled: index === photos.length - 1,
      onPress: () => move(photo.id, index + 1),
    },
    { icon: 'trash', label: t('common:remove'), onPress: () => remove.run(photo) },
  ];

  return (
    <Section title={t('photos.title')}>
      <Gallery
        images={images.slice(0, tiles)}
        captionOf={(at) => photos[at]?.caption}
        onOpen={(at) => setOpenId(photos[at]?.id)}
      />
      {photos.length > tiles && (
        <Button variant="quiet" label={t('photos.more')} onPress={() => setTiles(3 * tiles)} />
      )}
      <AddRow label={t('photos.add')} onPress={onAdd} />
      {open && (
        <ImageViewer
          images={images}
          index={index}
          caption={open.caption}
          actions={actionsFor(open)}
          onIndex={(at) => setOpenId(photos[at]?.id)}
          onClose={() => setOpenId(undefined)}
        >
          {captioning && (
            <CaptionForm
              caption={open.caption}
              onSave={(caption) => setCaption(open.id, caption)}
              onClose={() => setCaptioning(false)}
            />
          )}
        </ImageViewer>
      )}
    </Section>
  );
}
