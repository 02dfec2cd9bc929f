import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShelfBook } from '@/src/hooks/classics/useCatalogue';
import type { Download } from '@/src/hooks/classics/useDownload';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';

export function DownloadControl({ book, download }: { book: ShelfBook; download: Download }): ReactNode {
  const { t } = useTranslation('classics');
  const { progress, start, remove } = download;

  if (progress !== undefined) {
    const label = t('download.progress', { percent: Math.round(progress * 100) });
    return (
      <View className="min-h-12 justify-center gap-1.5">
        <Text variant="small" ink="secondary" numeric>
          {label}
        </Text>
        <ProgressBar label={label} fraction={progress} />
      </View>
    );
  }
  if (!book.downloaded) {
    return (
      !book.locked && (
        <Button variant="secondary" icon="cloud-download" label={t('download.start')} onPress={start} />
      )
    );
  }
  return (
    <>
      {book.version !== book.latest.version && !book.locked && (
        <Notice text={t('download.outdated')}>
          <Button
            variant="secondary"
            icon="refresh"
            label={t('download.update')}
            onPress={start}
            className="grow"
          />
        </Notice>
      )}
      <Button variant="secondary" icon="trash" label={t('download.remove')} onPress={remove} />
    </>
  );
}
