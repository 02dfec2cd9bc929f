import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkHealth } from '@/src/components/rtk/LinkHealth';
import { Trouble } from '@/src/components/rtk/Trouble';
import { Button } from '@/src/components/ui/Button';
import { ListRow } from '@/src/components/ui/ListRow';
import { Notice } from '@/src/components/ui/Notice';
import { Section, Wrap } from '@/src/components/ui/Section';
import type { RtkDevice } from '@/src/contract/rtk';
import { formatMetres } from '@/src/domain/survey/units';
import { usePoleHeight } from '@/src/hooks/rtk/usePoleHeight';
import { useAction } from '@/src/hooks/useAction';
import { useAccount } from '@/src/hooks/useServices';

export function DeviceInUse({ device }: { device: RtkDevice }): ReactNode {
  const { t } = useTranslation(['rtk', 'common']);
  const { live, devices } = useAccount().rtk;
  const link = useAtomValue(live.link);
  const { poleHeightM, edit } = usePoleHeight();
  const disconnect = useAction(devices.disconnect);
  const shareLog = useAction(devices.shareLog);
  const poleText = poleHeightM ? formatMetres(poleHeightM, 3) : t('pole.tip');

  return (
    <Section title={device.name}>
      {link.phase === 'connecting' && <Notice icon="sync" text={t('link.connecting')} />}
      {link.phase === 'open' && <LinkHealth />}
      {'error' in link && <Trouble {...link} onRetry={devices.reconnect} />}
      <ListRow
        icon="swap-vertical"
        title={t('pole.title')}
        detail={poleHeightM === null ? t('common:not_set') : poleText}
        onPress={edit}
      />
      <Wrap>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('link.share_log')}
          busy={shareLog.busy}
          onPress={shareLog.run}
          className="grow"
        />
        <Button
          variant="secondary"
          icon="power"
          label={t('link.disconnect')}
          onPress={disconnect.run}
          className="grow"
        />
      </Wrap>
    </Section>
  );
}
