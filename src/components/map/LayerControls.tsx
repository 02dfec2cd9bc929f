import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LayerChoice } from '@/src/domain/map/layers';
import type { BaseLayerState } from '@/src/hooks/map/useBaseLayer';
import { Button, IconButton } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const icons: Record<LayerChoice, IconName> = { plan: 'grid', street: 'map', satellite: 'earth' };

export function LayerControls({
  base: { choices, layer, phase, choose, setPhase },
}: {
  base: BaseLayerState;
}): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const [choosing, setChoosing] = useState(false);
  if (choices.length < 2) return null;

  function pick(choice: LayerChoice): void {
    setChoosing(false);
    choose(choice);
  }

  return (
    <>
      <Panel className="absolute right-2 top-2">
        <IconButton icon="layers" label={t('layer.title')} onPress={() => setChoosing(true)} />
      </Panel>
      {phase === 'failed' && (
        <View className="absolute left-2 right-2 top-[4rem] max-w-[420px] flex-row flex-wrap items-center rounded-lg bg-warningTint pl-3">
          <Text role="alert" variant="caption" className="min-w-[6rem] flex-1 py-2">
            {t('layer.failed')}
          </Text>
          <Button variant="quiet" label={t('common:retry')} onPress={() => setPhase('loading')} />
        </View>
      )}
      {choosing && (
        <Sheet title={t('layer.title')} onClose={() => setChoosing(false)}>
          {choices.map((choice) => (
            <ListRow
              key={choice}
              icon={icons[choice]}
              title={t(`layer.${choice}`)}
              detail={t(choice === 'plan' ? 'layer.plan_hint' : 'layer.base_hint')}
              selected={choice === (layer?.kind ?? 'plan')}
              onPress={() => pick(choice)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
