import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';

const pages = [
  ['compass', 'compass'],
  ['survey', 'locate'],
  ['offline', 'cloud-done'],
  ['study', 'book'],
] as const;

/** What the app is for, in four pages. */
export function Introduction({ onEnd }: { onEnd(): void }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const [at, turnTo] = useState(0);
  const [page, icon] = pages[at] ?? pages[0];
  const last = at === pages.length - 1;

  return (
    <View className="gap-5 rounded-xl border border-border bg-surface p-6 pt-2">
      <Button variant="quiet" label={t('intro.skip')} onPress={onEnd} className="z-10 -mb-8 -mr-3 self-end" />
      <View aria-live="polite" className="min-h-[12.5rem] items-center gap-2">
        <Icon name={icon} size={64} />
        <Text role="heading" variant="page" className="max-w-full text-center">
          {t(`intro.${page}`)}
        </Text>
        <Text ink="secondary" className="max-w-full text-center">
          {t(`intro.${page}_text`)}
        </Text>
      </View>
      <Wrap className="items-center justify-end">
        <View
          accessible
          role="img"
          aria-label={t('intro.page', { page: at + 1, pages: pages.length })}
          className="grow flex-row gap-1.5"
        >
          {pages.map(([name]) => (
            <View
              key={name}
              className={`h-2 rounded-full ${name === page ? 'w-5 bg-primary' : 'w-2 bg-primary/25'}`}
            />
          ))}
        </View>
        {at > 0 && (
          <Button
            variant="secondary"
            label={t('common:back')}
            onPress={() => turnTo(at - 1)}
            className="min-w-[4.5rem]"
          />
        )}
        <Button
          label={t(last ? 'intro.start' : 'intro.next')}
          onPress={last ? onEnd : () => turnTo(at + 1)}
          className="min-w-[5rem]"
        />
      </Wrap>
    </View>
  );
}
