import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@/src/contract/rows';
import { formatAngle, formatDegrees } from '@/src/domain/bearings/angles';
import { inNorth } from '@/src/domain/bearings/bearing';
import { directionOf, divisionWordingOf, wordingOf } from '@/src/domain/bearings/direction';
import type { Division } from '@/src/domain/bearings/divisions';
import { deviationOf, divisionsInDoubt, type SurveyedFacing } from '@/src/domain/survey/facing';
import { NO_VALUE } from '@/src/domain/survey/units';
import { formatMinute } from '@/src/domain/text/dates';
import { formatNumber } from '@/src/domain/text/numbers';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { Figure } from '../ui/Figure';
import { Notice } from '../ui/Notice';
import { Section, Wrap } from '../ui/Section';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { LongTable } from './LongTable';

const nameOf = ({ index, name }: Division): string => `${index} ${name}`;

/** Mountain and division are read from magnetic north, as on a luopan. */
export function FacingResult({ facing }: { facing: SurveyedFacing }): ReactNode {
  const { t } = useTranslation('survey');
  const text = useBearingText();
  const magnetic = inNorth(facing, 'magnetic');
  const { degrees, north } = magnetic ?? facing;
  const direction = directionOf(degrees);
  const [low, high] = divisionsInDoubt(degrees, facing.uncertaintyDeg)?.map(nameOf) ?? [];

  return (
    <>
      <Wrap>
        <Figure
          label={t('facing.true')}
          value={formatDegrees(facing.degrees)}
          detail={t('facing.uncertainty', {
            degrees: formatNumber(Math.max(0.01, facing.uncertaintyDeg), 2),
          })}
        />
        {magnetic && magnetic.declinationDeg !== null && (
          <Figure
            label={t('facing.magnetic')}
            value={formatDegrees(magnetic.degrees)}
            detail={t('facing.declination', { angle: formatAngle(magnetic.declinationDeg) })}
          />
        )}
        <Figure
          label={t(`facing.mountain.${north}`)}
          value={text.mountain(direction.facing)}
          detail={wordingOf(direction)}
        />
        <Figure
          label={t('facing.division')}
          value={nameOf(direction.division)}
          detail={divisionWordingOf(direction)}
        />
      </Wrap>
      {!!low && (
        <Notice tone="warning" title={t('facing.doubt')} text={t('facing.doubt_hint', { low, high })} />
      )}
    </>
  );
}

export function ReadingDeviations({
  facing,
  readings,
}: {
  facing: SurveyedFacing;
  readings: readonly Row<'reading'>[];
}): ReactNode {
  const { t } = useTranslation('survey');
  const text = useBearingText();
  if (readings.length === 0) return null;

  function deviation(reading: Row<'reading'>): string {
    const degrees = deviationOf(reading.facing, facing);
    return degrees === null ? NO_VALUE : `${degrees >= 0.05 ? '+' : ''}${formatAngle(degrees)}`;
  }

  const columns: Column<Row<'reading'>>[] = [
    { title: t('facing.taken'), width: 92, cell: ({ takenAt }) => formatMinute(takenAt) },
    {
      title: t('facing.reading'),
      width: 104,
      numeric: true,
      cell: (reading) => text.bearing(reading.facing),
    },
    { title: t('facing.difference'), width: 90, numeric: true, cell: deviation },
  ];
  return (
    <Section title={t('facing.readings')}>
      <LongTable label={t('facing.readings')} columns={columns} items={readings} keyOf={({ id }) => id} />
      <Text variant="caption" ink="secondary">
        {t('facing.readings_hint')}
      </Text>
    </Section>
  );
}
