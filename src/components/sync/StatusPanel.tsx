import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasCode } from '@/src/domain/errors';
import { formatMinute } from '@/src/domain/text/dates';
import type { SyncStatus } from '@/src/hooks/sync/useSyncStatus';
import { useErrorText } from '@/src/hooks/useWords';
import { Facts } from '../ui/Facts';
import { IconDisc } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

const looks = {
  synced: { name: 'cloud-done', tone: 'success' },
  sending: { name: 'cloud-upload', tone: 'primary' },
  review: { name: 'alert-circle', tone: 'warning' },
  offline: { name: 'cloud-offline', tone: 'neutral' },
  failed: { name: 'warning', tone: 'danger' },
} as const;

function phaseOf({ error, attention, unsent, lastSyncedAt }: SyncStatus): keyof typeof looks {
  if (error) return hasCode(error, 'common.offline') ? 'offline' : 'failed';
  if (attention > 0) return 'review';
  return unsent > 0 || lastSyncedAt === null ? 'sending' : 'synced';
}

interface StatusPanelProps {
  status: SyncStatus;
  edits: number;
  images: number;
}

export function StatusPanel({ status, edits, images }: StatusPanelProps): ReactNode {
  const { t } = useTranslation('sync');
  const errorText = useErrorText();
  const phase = phaseOf(status);
  return (
    <Panel>
      <View role="status" className="items-center gap-1 px-4 py-5">
        <IconDisc size={64} {...looks[phase]} />
        <Text variant="title" className="mt-2 max-w-full text-center">
          {t(`status.${phase}`)}
        </Text>
        <Text variant="small" ink="secondary" className="w-full max-w-[26rem] text-center">
          {phase === 'failed' ? errorText(status.error) : t(`status.${phase}_hint`)}
        </Text>
      </View>
      <View className="border-t border-border px-4 py-1">
        <Facts
          facts={[
            [t('status.last'), status.lastSyncedAt ? formatMinute(status.lastSyncedAt) : t('status.never')],
            [t('status.edits'), String(edits)],
            [t('status.images'), String(images)],
          ]}
        />
      </View>
    </Panel>
  );
}
