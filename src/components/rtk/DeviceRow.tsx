import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RtkDevice } from '@/src/contract/rtk';
import { formatDay } from '@/src/domain/text/dates';
import { IconButton } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

const deviceIcons = { ble: 'bluetooth', bluetoothClassic: 'bluetooth', network: 'wifi' } as const;

interface DeviceRowProps {
  device: RtkDevice;
  inUse: boolean;
  onConnect(): void;
  onEdit(): void;
}

export function DeviceRow({ device, inUse, onConnect, onEdit }: DeviceRowProps): ReactNode {
  const { t } = useTranslation('rtk');
  const { name, type, address, lastUsedAt } = device;
  const history = lastUsedAt ? t('devices.last_used', { day: formatDay(lastUsedAt) }) : t('devices.new');
  const use = inUse ? t('devices.in_use') : history;
  return (
    <ListRow
      icon={deviceIcons[type]}
      title={name}
      detail={type === 'network' && name !== address ? `${address} · ${use}` : use}
      selected={inUse}
      onPress={inUse ? undefined : onConnect}
      actions={
        lastUsedAt && <IconButton icon="create-outline" label={t('edit', { name })} onPress={onEdit} />
      }
    />
  );
}
