import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatIds, formats, type FormatId } from '@/src/services/export/formats';
import { LockPill } from '../membership/TierPills';
import { Icon, type IconName } from '../ui/Icon';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const icons: Record<FormatId, IconName> = { pdf: 'document-text', xlsx: 'grid', kml: 'earth', dxf: 'shapes' };

interface FormatCardsProps {
  value: FormatId;
  onChange(format: FormatId): void;
}

export function FormatCards({ value, onChange }: FormatCardsProps): ReactNode {
  const { t } = useTranslation('export');
  return (
    <Wrap role="radiogroup" aria-label={t('format')}>
      {formatIds.map((id) => {
        const { feature } = formats[id];
        const chosen = id === value;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(id)}
            className={`min-w-[8rem] grow basis-[40%] gap-1 rounded-lg border p-3 ${chosen ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
          >
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <Icon name={icons[id]} ink={chosen ? 'onPrimary' : 'primary'} />
              <Text weight="semibold" ink={chosen ? 'onPrimary' : 'text'} className="grow">
                {id.toUpperCase()}
              </Text>
              {feature && <LockPill feature={feature} />}
            </View>
            <Text variant="small" ink={chosen ? 'onPrimary' : 'secondary'}>
              {t(`${id}.about`)}
            </Text>
          </Touchable>
        );
      })}
    </Wrap>
  );
}
