import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exporting } from '@/src/hooks/export/useExport';
import { formats, type FormatId } from '@/src/services/export/formats';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';

interface ExportFooterProps {
  format: FormatId;
  exporting: Exporting;
  disabled: boolean;
  onExport(): void;
}

export function ExportFooter({ format, exporting, disabled, onExport }: ExportFooterProps): ReactNode {
  const { t } = useTranslation(['export', 'common']);
  const { progress, busy, printsByDialog, cancel } = exporting;
  const named = { format: format.toUpperCase() };
  return (
    <View className="w-full gap-2">
      {progress !== null && (
        <View className="flex-row items-center gap-4">
          <View className="flex-1 gap-1.5">
            <Text variant="small">{t('writing', named)}</Text>
            <ProgressBar label={t('writing', named)} fraction={progress} />
          </View>
          <Button variant="secondary" label={t('common:cancel')} onPress={cancel} />
        </View>
      )}
      {progress === null && printsByDialog && formats[format].printed && (
        <Text variant="caption" ink="secondary" className="text-center">
          {t('print_hint')}
        </Text>
      )}
      <Button icon="share" label={t('action', named)} busy={busy} disabled={disabled} onPress={onExport} />
    </View>
  );
}
