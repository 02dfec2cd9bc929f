import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SurveyPoint } from '@/src/contract/survey';
import { pointFromOtherSource } from '@/src/domain/survey/sources';
import { useCorrectionSource } from '@/src/hooks/rtk/useLive';
import { useSurveyText } from '@/src/hooks/survey/useSurveyText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Warns when earlier points were corrected from another frame, caster, port or mountpoint than the present one. */
export function SourceWarning({ points }: { points: readonly SurveyPoint[] }): ReactNode {
  const { t } = useTranslation('survey');
  const text = useSurveyText();
  const present = useCorrectionSource();
  const other = useMemo(
    () => (present === undefined ? undefined : pointFromOtherSource(points, present)),
    [points, present],
  );
  const [dismissed, setDismissed] = useState<string>();

  const message =
    other &&
    t('source.message', { before: text.source(other.corrections), now: text.source(present ?? null) });
  if (!message || message === dismissed) return null;
  return (
    <Notice tone="warning" title={t('source.title')} text={message}>
      <Button
        variant="secondary"
        label={t('source.dismiss')}
        onPress={() => setDismissed(message)}
        className="grow"
      />
    </Notice>
  );
}
