import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Burner } from '@/src/components/compass/burner';
import { PhotoBurner } from '@/src/components/compass/PhotoBurner';
import { Button } from '@/src/components/ui/Button';
import { group } from '@/src/domain/compass/drawing';
import { CodedError } from '@/src/domain/errors';
import { footOf, overlayMarks } from '@/src/domain/floorplan/marks';
import { useLegend } from '@/src/hooks/floorplan/useLegend';
import type { OverlayDraft } from '@/src/hooks/floorplan/useOverlayDraft';
import { useAction } from '@/src/hooks/useAction';
import { useAccount } from '@/src/hooks/useServices';

/** Shares the overlay as it stands, saved or not, at the plan's full size. */
export function ShareButton({ draft: { overlay, site } }: { draft: OverlayDraft }): ReactNode {
  const { t } = useTranslation();
  const { images, floorplan } = useAccount();
  const legendOf = useLegend();
  const burner = useRef<Burner>(null);

  const share = useAction(async () => {
    const { image, name } = overlay;
    const title = [site.project?.name, site.building?.name, name.trim()].filter(Boolean).join(' · ');
    const foot = footOf(image, title, legendOf(overlay, site.facing));
    const marks = [...overlayMarks(overlay, site.facing), ...foot.marks];
    const plan = { uri: await images.uriOf(image, 'full'), mimeType: (await images.read(image)).mimeType };
    const uri = await burner.current
      ?.burn(plan, ({ width }) => [group(marks, { scale: width / image.width })], {
        use: 'plan',
        foot: foot.depth / image.height,
      })
      .catch((cause: unknown) => Promise.reject(new CodedError('floorplan.not_drawn', {}, { cause })));
    if (uri) await floorplan.sharePicture(title, uri);
  });

  return (
    <>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('share')}
        busy={share.busy}
        onPress={share.run}
        className="grow"
      />
      <PhotoBurner ref={burner} />
    </>
  );
}
