import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '@/src/contract/common';
import { formatAngle } from '@/src/domain/bearings/angles';
import { doubtAbout } from '@/src/domain/bearings/declination';
import { useDeclination } from '@/src/hooks/bearings/useDeclination';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface DeclinationDoubtProps {
  usedDeg: number | null;
  site: Place;
  onCorrect(modelDeg: number): void;
}

/** Questions a declination that does not fit the site, such as one that was typed for another province. */
export function DeclinationDoubt({ usedDeg, site, onCorrect }: DeclinationDoubtProps): ReactNode {
  const { t } = useTranslation('bearings');
  const { model } = useDeclination(site);
  if (usedDeg === null || !model || !doubtAbout(usedDeg, model.declinationDeg)) return null;

  const angles = { used: formatAngle(usedDeg), model: formatAngle(model.declinationDeg) };
  return (
    <Notice tone="warning" text={t('declination.doubt', angles)}>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('declination.use_model', angles)}
        onPress={() => onCorrect(model.declinationDeg)}
        className="grow"
      />
    </Notice>
  );
}
