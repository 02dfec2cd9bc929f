import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MountainName } from '@/src/components/bearings/MountainName';
import { Live } from '@/src/components/compass/Live';
import { SmallDial } from '@/src/components/compass/SmallDial';
import { MAIN_CARD_PICTURE, MainCard } from '@/src/components/home/MainCard';
import { formatDegrees } from '@/src/domain/bearings/angles';
import { mountainAt } from '@/src/domain/bearings/mountains';
import { useShownFacing } from '@/src/hooks/compass/useShownFacing';
import { useSetting } from '@/src/hooks/useSaved';
import { useAccount } from '@/src/hooks/useServices';
import { northSetting } from '@/src/services/settings';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function CompassCard(): ReactNode {
  const { t } = useTranslation('compass');
  const navigation = useAppNavigation();
  const [north] = useSetting(northSetting);
  const shown = useShownFacing({ north, stance: 'lookingOut' });
  const isLive = useAtomValue(useAccount().compass.statusAtom) === 'live';

  return (
    <MainCard
      title={t('title')}
      picture={<SmallDial shown={shown} size={MAIN_CARD_PICTURE} />}
      value={
        <Live of={shown.facingAtom}>
          {(facing) =>
            facing ? (
              <>
                {formatDegrees(facing.degrees)} <MountainName mountain={mountainAt(facing.degrees)} />
              </>
            ) : (
              '--.-°'
            )
          }
        </Live>
      }
      detail={t(isLive ? `card.${shown.north}` : 'card.idle')}
      onPress={() => navigation.navigate('Compass')}
    />
  );
}
