import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAIN_CARD_PICTURE, MainCard } from '@/src/components/home/MainCard';
import { formatLength } from '@/src/components/rtk/units';
import { IconDisc } from '@/src/components/ui/Icon';
import { useRtkStatus, useSatellites, useSolutionValue } from '@/src/hooks/rtk/useLive';
import { useAppNavigation } from '../navigation/useAppNavigation';

const picture = (
  <View
    className="items-center justify-center rounded-full bg-primary/5"
    style={{ width: MAIN_CARD_PICTURE, height: MAIN_CARD_PICTURE }}
  >
    <IconDisc name="locate" size={72} />
  </View>
);

export function HomeCard(): ReactNode {
  const { t } = useTranslation('rtk');
  const navigation = useAppNavigation();
  const status = useRtkStatus();
  const satellites = useSatellites();
  // Home stays mounted under the field screens, which need every frame for themselves.
  const onShow = useIsFocused();
  const accuracy = useSolutionValue((now) =>
    onShow && now.accuracy ? `±${formatLength(now.accuracy.horizontalM)}` : null,
  );
  const ageS = useSolutionValue((now) =>
    onShow && now.correctionAgeS !== null ? Math.ceil(now.correctionAgeS) : null,
  );

  const figures = [
    satellites !== null && t('home.satellites', { count: satellites }),
    ageS !== null && t('home.age', { seconds: ageS }),
  ];
  return (
    <MainCard
      title={t('home.title')}
      picture={picture}
      value={status === 'fixed' && accuracy ? accuracy : t(`home.${status}`)}
      detail={figures.filter(Boolean).join(' · ') || t('home.hint')}
      onPress={() => navigation.navigate('Measure')}
    />
  );
}
