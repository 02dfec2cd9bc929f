import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NorthChoices } from '@/src/components/bearings/NorthChoices';
import { Icon } from '@/src/components/ui/Icon';
import { Notice } from '@/src/components/ui/Notice';
import { Wrap } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import type { North } from '@/src/contract/common';
import { formatAngle } from '@/src/domain/bearings/angles';
import { useDeclination } from '@/src/hooks/bearings/useDeclination';
import type { Compass } from '@/src/hooks/compass/useCompass';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** The choice of north, beside the declination that links the two. */
export function NorthRow({
  compass: { north, setNorth, needsDeclination },
}: {
  compass: Compass;
}): ReactNode {
  const { t } = useTranslation(['compass', 'bearings']);
  const navigation = useAppNavigation();
  const { degrees, doubt, typedDeg, model } = useDeclination();
  const needsALook = doubt !== null || (typedDeg === null && model?.outdated);

  function choose(chosen: North): void {
    setNorth(chosen);
    if (degrees === null && chosen !== north) navigation.navigate('Declination');
  }

  return (
    <>
      <Wrap>
        <View className="min-w-[10rem] flex-[2.08]">
          <NorthChoices value={north} onChange={choose} />
        </View>
        <View className="min-w-[6rem] flex-1">
          <Touchable
            onPress={() => navigation.navigate('Declination')}
            className="min-h-11 flex-row items-center justify-center gap-1 rounded-lg border border-border bg-surface px-1"
          >
            {needsALook && <Icon name="warning" size={16} ink="warning" />}
            <Text variant="small" weight="medium" className="shrink text-center">
              {degrees === null
                ? t('bearings:declination.label')
                : t('declination.short', { degrees: formatAngle(degrees) })}
            </Text>
          </Touchable>
        </View>
      </Wrap>
      {needsDeclination && <Notice tone="warning" text={t('declination.needed')} />}
    </>
  );
}
