import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinute } from '@/src/domain/text/dates';
import { useRows } from '@/src/hooks/useRows';
import type { Draft } from '@/src/services/survey/slots';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface DraftOfferProps {
  draft: Draft;
  onRestore(): void;
  onDiscard(): void;
}

export function DraftOffer({
  draft: { type, points, buildingId },
  onRestore,
  onDiscard,
}: DraftOfferProps): ReactNode {
  const { t } = useTranslation('survey');
  const last = points.at(-1);
  const details = [
    useRows().get('building', buildingId)?.name,
    t(`types.${type}`),
    last && formatMinute(last.capturedAt),
  ];
  return (
    <Notice
      icon="time"
      title={t('draft.title', { count: points.length })}
      text={details.filter(Boolean).join(' · ')}
    >
      <Button variant="secondary" label={t('draft.discard')} onPress={onDiscard} className="grow" />
      <Button label={t('draft.restore')} onPress={onRestore} className="grow" />
    </Notice>
  );
}
