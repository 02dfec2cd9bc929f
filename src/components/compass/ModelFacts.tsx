import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAngle } from '@/src/domain/bearings/angles';
import { formatPlace, type KnownPlace } from '@/src/domain/compass/places';
import { formatDay } from '@/src/domain/text/dates';
import { formatNumber } from '@/src/domain/text/numbers';
import type { Declination } from '@/src/hooks/bearings/useDeclination';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';

export function ModelFacts({
  model,
  place,
}: {
  model: Declination['model'];
  place: KnownPlace | null;
}): ReactNode {
  const { t } = useTranslation('compass');
  if (!model || !place) return <Notice text={t('model.needs_place')} />;
  return (
    <Panel className="px-3 py-1">
      <Facts
        facts={[
          [t('model.value'), formatAngle(model.declinationDeg)],
          [t('model.date'), formatDay(model.date)],
          [t('place.label'), formatPlace(place)],
          [t('place.source'), `${t(`place.${place.source}`)} · ${formatDay(place.at)}`],
          [t('model.field'), `${formatNumber(model.strengthUt, 1)} µT · ${formatAngle(model.dipDeg)}`],
        ]}
      />
    </Panel>
  );
}
