import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Topic } from '@/src/components/account/Topic';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { ProgressBar } from '@/src/components/ui/Progress';
import { useDataDownload } from '@/src/hooks/account/useDataDownload';
import { useLossWarning, useRemoveFromDevice } from '@/src/hooks/account/useLeaving';
import { Screen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function MyDataScreen(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { download, fraction } = useDataDownload();
  const remove = useRemoveFromDevice();
  const warning = useLossWarning();

  return (
    <Screen title={t('data.title')}>
      <Topic icon="download" title={t('download.title')} text={t('download.text')}>
        {download.busy && <ProgressBar label={t('download.title')} fraction={fraction} />}
        <Button label={t('download.action')} busy={download.busy} onPress={download.run} />
      </Topic>
      <Topic icon="phone-portrait" title={t('remove.title')} text={t('remove.text')}>
        {!!warning && <Notice tone="warning" text={warning} />}
        <Button
          variant="secondary"
          label={t('remove.action')}
          disabled={download.busy}
          onPress={remove.run}
        />
      </Topic>
      <Topic icon="trash" tone="danger" title={t('delete.title')} text={t('delete.text')}>
        <Button
          variant="danger"
          label={t('delete.action')}
          disabled={download.busy}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Topic>
    </Screen>
  );
}
