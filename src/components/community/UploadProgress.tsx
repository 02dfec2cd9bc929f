import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImageRef } from '@/src/contract/images';
import { useUploadProgress } from '@/src/hooks/community/useUploadProgress';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';

/** Shows until every picture is on the server. */
export function UploadProgress({ images }: { images: ImageRef[] }): ReactNode {
  const { t } = useTranslation('community');
  const sent = useUploadProgress(images);
  if (sent >= images.length) return null;
  const label = t('new.uploaded', { sent: Math.floor(sent), total: images.length });
  return (
    <View className="w-full gap-1">
      <Text variant="caption" ink="secondary" numeric>
        {label}
      </Text>
      <ProgressBar label={label} fraction={sent / images.length} />
    </View>
  );
}
