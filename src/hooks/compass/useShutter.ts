import { useTranslation } from 'react-i18next';
import type { Row } from '@/src/contract/rows';
import { formatAngle } from '@/src/domain/bearings/angles';
import { directionOf } from '@/src/domain/bearings/direction';
import type { Mark } from '@/src/domain/compass/drawing';
import { photoStamp } from '@/src/domain/compass/photoStamp';
import type { Observation } from '@/src/domain/compass/reading';
import { CodedError } from '@/src/domain/errors';
import type { Size } from '@/src/domain/images/sizes';
import { formatMinute } from '@/src/domain/text/dates';
import { useBearingText } from '../bearings/useBearingText';
import { useAction, type Action } from '../useAction';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';
import { useReadings } from './useReadings';

/** The marks for a photo of a given size. */
export type Stamp = (size: Size) => Mark[];

/** Takes a photo, and resolves to the address of an upright copy with the stamp burned in. */
export type Shoot = (stamp: Stamp) => Promise<string>;

/** Freezes the reading at the press, and saves it to the building with its photo. */
export function useShutter(observe: () => Observation | null): Action<[Shoot, Row<'building'>]> {
  const { t } = useTranslation('compass');
  const text = useBearingText();
  const { images } = useAccount();
  const readings = useReadings();
  const toast = useToast();

  function captionOf({ facing, takenAt, warnings }: Observation, building: Row<'building'>): string[] {
    const { north, declinationDeg, stance } = facing;
    const sitting = text.bearing({ north, degrees: directionOf(facing.degrees).sittingDeg });
    const declination =
      declinationDeg !== null && t('declination.short', { degrees: formatAngle(declinationDeg) });
    const lines = [
      [t('photo.directions', { facing: text.bearing(facing), sitting })],
      [t(`stance.${stance}.long`), formatMinute(takenAt)],
      [building.name, declination],
      warnings.map((warning) => t(`warning.${warning}.short`)),
    ];
    return lines.map((parts) => parts.filter(Boolean).join(' · ')).filter(Boolean);
  }

  return useAction(async (shoot, building) => {
    const observation = observe();
    if (!observation) throw new CodedError('compass.no_reading');
    const uri = await shoot((size) =>
      photoStamp(size, observation.facing, captionOf(observation, building)),
    ).catch((cause: unknown) => Promise.reject(new CodedError('compass.photo_failed', {}, { cause })));
    await readings.add({ ...observation, buildingId: building.id, image: await images.add(uri) }, false);
    toast.success(t('photo.saved', { name: building.name }), text.summary(observation.facing));
  });
}
