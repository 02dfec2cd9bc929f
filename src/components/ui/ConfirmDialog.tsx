import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { questionAtom } from '@/src/hooks/useConfirm';
import { Button } from './Button';
import { Layer } from './Layer';
import { Wrap } from './Section';
import { Text } from './Text';

export function ConfirmDialog(): ReactNode {
  const { t } = useTranslation();
  const question = useAtomValue(questionAtom);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;

  return (
    <Layer sudden label={title} onDismiss={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-black/50 p-4">
        <View className="max-h-[90%] w-full max-w-[384px] rounded-xl bg-background">
          <ScrollView contentContainerClassName="gap-3 p-6">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text ink="secondary">{message}</Text>
            <Wrap className="pt-2">
              <Button
                variant="secondary"
                label={cancelLabel ?? t('cancel')}
                onPress={() => answer(false)}
                className="min-w-[40%] grow"
              />
              <Button
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => answer(true)}
                className="min-w-[40%] grow"
              />
            </Wrap>
          </ScrollView>
        </View>
      </View>
    </Layer>
  );
}
