import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAngle } from '@/src/domain/bearings/angles';
import { inNorth, otherNorth } from '@/src/domain/bearings/bearing';
import { formatPlace } from '@/src/domain/compass/places';
import type { Observation } from '@/src/domain/compass/reading';
import { formatMinute } from '@/src/domain/text/dates';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { Facts, type Fact } from '../ui/Facts';
import { Panel } from '../ui/Panel';

export function ReadingFacts({ reading }: { reading: Observation }): ReactNode {
  const { t } = useTranslation(['compass', 'bearings', 'common']);
  const text = useBearingText();
  const { facing, note, place, source, spreadDeg, takenAt } = reading;
  const { north, declinationDeg } = facing;
  const converted = inNorth(facing, otherNorth(north));
  const sensed = source !== 'typed';

  const facts: Fact[] = [
    [t('reading.converted'), converted && text.bearing(converted)],
    [
      t('bearings:declination.label'),
      declinationDeg === null ? t('common:unknown') : formatAngle(declinationDeg),
    ],
    [t('heading'), sensed && text.bearing({ degrees: facing.headingDeg, north })],
    [t('stance.label'), sensed && t(`stance.${facing.stance}.long`)],
    [t('source.label'), t(`source.${source}`)],
    [t('reading.spread'), spreadDeg !== null && formatAngle(spreadDeg)],
    [t('reading.taken'), formatMinute(takenAt)],
    [t('reading.place'), place && formatPlace(place)],
    [t('reading.note'), note],
  ];
  return (
    <Panel className="px-3 py-1">
      <Facts facts={facts.filter(([, value]) => value)} />
    </Panel>
  );
}
