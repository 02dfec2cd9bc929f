import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Construction, SurveyPoint } from '@/src/contract/survey';
import { formatCentimetres, formatMetres } from '@/src/domain/survey/units';
import { formatMinute } from '@/src/domain/text/dates';
import { formatNumber } from '@/src/domain/text/numbers';
import { useSurveyText } from '@/src/hooks/survey/useSurveyText';
import { Facts, type Fact } from '../ui/Facts';
import { Panel } from '../ui/Panel';

/** Where a point is, and how well that is known. */
export function PointFacts({ point, points }: { point: SurveyPoint; points: SurveyPoint[] }): ReactNode {
  const { t } = useTranslation(['survey', 'common']);
  const text = useSurveyText();
  const known = (value: number | null, format: (value: number) => string): string =>
    value === null ? t('common:unknown') : format(value);

  function tapes({ method, fromIds, lengthsM, side }: Construction): Fact[] {
    const [from, to] = fromIds.map((id) => points.find((base) => base.id === id)?.name ?? t('point.removed'));
    return [
      [t('point.constructed'), t(`sides.${side}`, { from, to })],
      [t(`construct.${method}.name`), lengthsM.map((lengthM) => formatMetres(lengthM, 3)).join(' · ')],
    ];
  }

  const capture: Fact[] = [
    [t('point.captured'), `${formatMinute(point.capturedAt)} · ${t(`point.${point.fix}`)}`],
    [
      t('point.spread'),
      t('point.spread_value', { length: formatCentimetres(point.spreadM), samples: point.sampleCount }),
    ],
    [t('point.satellites'), known(point.satellites, String)],
    ['HDOP', known(point.hdop, (hdop) => formatNumber(hdop, 1))],
    [t('point.age'), known(point.correctionAgeS, (seconds) => `${formatNumber(seconds, 1)} s`)],
    [t('point.geoid'), known(point.geoidSeparationM, (metres) => formatMetres(metres, 3))],
  ];

  return (
    <Panel className="px-3">
      <Facts
        facts={[
          [t('point.latitude'), `${formatNumber(point.lat, 8)}°`],
          [t('point.longitude'), `${formatNumber(point.lon, 8)}°`],
          [t('point.height'), formatMetres(point.h, 3)],
          [t('point.accuracy'), text.accuracy(point)],
          ...(point.construction ? tapes(point.construction) : capture),
          [t('point.corrections'), text.source(point.corrections)],
        ]}
      />
    </Panel>
  );
}
