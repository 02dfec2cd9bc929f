import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '@/src/hooks/useAction';
import { useToast } from '@/src/hooks/useToast';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

/** Something that people carry over to a bank's or a carrier's app. */
export function Copyable({ label, text }: { label: string; text: string }): ReactNode {
  const { t } = useTranslation('shop');
  const toast = useToast();
  const copy = useAction(async () => (await setStringAsync(text)) && toast.success(t('order.copied')));
  return (
    <View role="group" aria-label={label} className="flex-row rounded-lg bg-background py-1 pl-3 pr-1">
      <View className="flex-1 justify-center py-1">
        <Text variant="caption" ink="secondary">
          {label}
        </Text>
        <Text variant="small" weight="medium" selectable>
          {text}
        </Text>
      </View>
      <IconButton icon="copy-outline" label={t('order.copy', { label })} onPress={copy.run} />
    </View>
  );
}
