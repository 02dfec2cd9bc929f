import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Standing } from '@/src/domain/sync/standing';
import { useProjectStanding, useSyncStatus } from '@/src/hooks/sync/useSyncStatus';
import { Pill } from '../ui/Pill';

function StandingPill({ unsent, attention }: Standing): ReactNode {
  const { t } = useTranslation('sync');
  if (attention > 0) {
    return <Pill tone="warning" icon="alert-circle" label={t('pill.attention', { count: attention })} />;
  }
  if (unsent > 0)
    return <Pill tone="neutral" icon="cloud-upload" label={t('pill.unsent', { count: unsent })} />;
  return <Pill tone="success" icon="cloud-done" label={t('pill.synced')} />;
}

export function SyncPill({ projectId }: { projectId: string }): ReactNode {
  return <StandingPill {...useProjectStanding(projectId)} />;
}

export function AccountSyncPill(): ReactNode {
  const { unsent, attention } = useSyncStatus();
  return <StandingPill unsent={unsent} attention={attention} />;
}
