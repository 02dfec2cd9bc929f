import { Fragment, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceRow } from '@/src/components/rtk/DeviceRow';
import { DeviceSheet } from '@/src/components/rtk/DeviceSheet';
import { NetworkReceiverSheet } from '@/src/components/rtk/NetworkReceiverSheet';
import { Trouble } from '@/src/components/rtk/Trouble';
import { Button } from '@/src/components/ui/Button';
import { AddRow } from '@/src/components/ui/ListRow';
import { Notice } from '@/src/components/ui/Notice';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import type { RtkDevice } from '@/src/contract/rtk';
import { useReceivers } from '@/src/hooks/rtk/useReceivers';
import { useAction } from '@/src/hooks/useAction';
import { useConfirm } from '@/src/hooks/useConfirm';
import { useAccount } from '@/src/hooks/useServices';
import { newDevice } from '@/src/services/rtk/devices';

export function DeviceList({ inUseId }: { inUseId?: string }): ReactNode {
  const { t } = useTranslation('rtk');
  const { devices, receivers } = useAccount().rtk;
  const confirm = useConfirm();
  const { groups, scan, startScan, stopScan } = useReceivers();
  const [editing, setEditing] = useState<RtkDevice | null>(null);
  const [adding, setAdding] = useState(false);

  const scanIfEmpty = useEffectEvent(() => groups.length === 0 && startScan());
  useEffect(() => void scanIfEmpty(), []);

  const connect = useAction((device: RtkDevice) => {
    stopScan();
    return devices.connect(device);
  });

  const forget = useAction(async ({ id, name }: RtkDevice) => {
    const question = { title: t('devices.forget_title', { name }), message: t('devices.forget_message') };
    if (!(await confirm({ ...question, confirmLabel: t('devices.forget_confirm'), destructive: true })))
      return;
    setEditing(null);
    await devices.forget(id);
  });

  const scanning = scan.phase === 'running';
  const scanButton = (
    <Button
      variant="quiet"
      icon="search"
      label={t(scanning ? 'devices.scanning' : 'devices.scan')}
      busy={scanning}
      onPress={startScan}
    />
  );
  return (
    <Section title={t('devices.title')} action={scanButton}>
      {!!scan.error && <Trouble error={scan.error} onRetry={startScan} />}
      {!scan.error && groups.length === 0 && (
        <Notice
          tone="neutral"
          icon="bluetooth"
          text={t(scan.phase === 'done' ? 'devices.none_found' : 'devices.switch_on')}
        />
      )}
      {groups.map((group) => (
        <Fragment key={group.type}>
          <Text role="heading" variant="small" weight="medium" ink="secondary">
            {t(`devices.type.${group.type}`)}
          </Text>
          {group.devices.map((device) => (
            <DeviceRow
              key={device.id}
              device={device}
              inUse={device.id === inUseId}
              onConnect={() => connect.run(device)}
              onEdit={() => setEditing(device)}
            />
          ))}
        </Fragment>
      ))}
      {receivers.bluetoothClassic && (
        <Text variant="caption" ink="secondary">
          {t('devices.pair_first')}
        </Text>
      )}
      {receivers.network ? (
        <AddRow label={t('devices.add_network')} onPress={() => setAdding(true)} />
      ) : (
        <Notice tone="neutral" icon="phone-portrait" text={t('errors.needs_phone')} />
      )}
      {adding && (
        <NetworkReceiverSheet
          onAdd={(receiver) => devices.connect(newDevice('network', receiver))}
          onClose={() => setAdding(false)}
        />
      )}
      {editing && (
        <DeviceSheet
          device={editing}
          onRename={(name) => devices.change(editing.id, { name })}
          onForget={() => forget.run(editing)}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
