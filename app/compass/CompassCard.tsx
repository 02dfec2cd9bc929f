import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MountainName } from '@/src/components/bearings/MountainName';
import { Live } from '@/src/components/compass/Live';
import { LiveDial } from '@/src/components/compass/LiveDial';
import { MAIN_CARD_PICTURE, MainCard } from '@/src/components/home/MainCard';
import { formatDegrees } from '@/src/domain/bearings/angles';
import { mountainAt } from '@/src/domain/bearings/mountains';
import type { DialDesign } from '@/src/domain/compass/dial';
import { useLiveFacing } from '@/src/hooks/compass/useLiveFacing';
import { useSetting } from '@/src/hooks/useSaved';
import { useAccount } from '@/src/hooks/useServices';
import { northSetting } from '@/src/services/settings';
import { useAppNavigation } from '../navigation/useAppNavigation';

const smallDial: DialDesign = { rings: ['trigrams', 'earth'], clear: false };

export function CompassCard(): ReactNode {
  const { t } = useTranslation('compass');
  const navigation = useAppNavigation();
  const [north] = useSetting(northSetting);
  const live = useLiveFacing({ sight: 'edge', north, stance: 'lookingOut' });
  const isLive = useAtomValue(useAccount().compass.statusAtom) === 'live';

  return (
    <MainCard
      title={t('title')}
      picture={<LiveDial live={live} design={smallDial} size={MAIN_CARD_PICTURE} />}
      value={
        <Live of={live.facingAtom}>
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
      detail={t(isLive ? `card.${live.north}` : 'card.idle')}
      onPress={() => navigation.navigate('Compass')}
    />
  );
}
