import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UsageNotice } from '@/src/components/rtk/UsageNotice';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useSaved } from '@/src/hooks/useSaved';
import { useAccount } from '@/src/hooks/useServices';
import { noticeReadSlot } from '@/src/services/rtk/slots';
import { Screen } from '../navigation/Screen';
import { CasterList } from './CasterList';
import { DeviceInUse } from './DeviceInUse';
import { DeviceList } from './DeviceList';

export function RtkConnectScreen(): ReactNode {
  const { t } = useTranslation('rtk');
  const { receivers, live } = useAccount().rtk;
  const device = useAtomValue(live.device);
  const [noticeRead, setNoticeRead] = useSaved(noticeReadSlot);

  if (Object.keys(receivers).length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon="phone-portrait" title={t('web.title')} hint={t('web.hint')} />
      </Screen>
    );
  }

  if (!noticeRead) {
    const accept = (
      <Button
        icon="checkmark"
        label={t('notice.accept')}
        onPress={() => setNoticeRead(true)}
        className="grow"
      />
    );
    return (
      <Screen title={t('title')} footer={accept}>
        <UsageNotice />
      </Screen>
    );
  }

  // The key scrolls back to the top, where a receiver chosen far down the list shows how it is doing.
  return (
    <Screen key={device?.id} title={t('title')}>
      {device ? <DeviceInUse device={device} /> : <DeviceList />}
      <CasterList />
      {device && <DeviceList inUseId={device.id} />}
    </Screen>
  );
}
