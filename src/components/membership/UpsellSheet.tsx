import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { paidFeatures, tierFor, unlocks, type PaidFeature } from '@/src/domain/membership/tiers';
import { Button } from '../ui/Button';
import { Icon, IconDisc } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { featureIcons } from './featureIcons';

interface UpsellSheetProps {
  feature: PaidFeature;
  onPlans(): void;
  onClose(): void;
}

export function UpsellSheet({ feature, onPlans, onClose }: UpsellSheetProps): ReactNode {
  const { t } = useTranslation('membership');
  const tier = t(`tiers.${tierFor[feature]}`);
  const others = paidFeatures.filter((other) => other !== feature && unlocks(tierFor[feature], other));
  const footer = (
    <>
      <Button variant="secondary" label={t('gate.not_now')} onPress={onClose} className="min-w-[40%] grow" />
      <Button icon="diamond" label={t('gate.see_plans')} onPress={onPlans} className="min-w-[40%] grow" />
    </>
  );

  return (
    <Sheet title={t('gate.title', { tier })} onClose={onClose} footer={footer}>
      <View className="flex-row items-center gap-4 pb-1">
        <IconDisc name={featureIcons[feature]} size={64} />
        <View className="flex-1 gap-0.5">
          <Text variant="title">{t(`features.${feature}.name`)}</Text>
          <Text variant="small" ink="secondary">
            {t(`features.${feature}.about`)}
          </Text>
        </View>
      </View>
      <Panel className="gap-2 p-4">
        <Text variant="small" weight="semibold" ink="primary">
          {t('gate.also', { tier })}
        </Text>
        {others.map((other) => (
          <View key={other} className="flex-row items-center gap-2">
            <Icon name={featureIcons[other]} size={16} />
            <Text variant="small" className="flex-1">
              {t(`features.${other}.name`)}
            </Text>
          </View>
        ))}
      </Panel>
    </Sheet>
  );
}
