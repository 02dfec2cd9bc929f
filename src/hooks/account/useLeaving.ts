import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useAction, type Action } from '../useAction';
import { useConfirm } from '../useConfirm';
import { useServices } from '../useServices';

export function useSignOut(): Action<[]> {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const { unsent } = useSyncStatus();
  const confirm = useConfirm();

  return useAction(async () => {
    const confirmed = await confirm({
      title: t('sign_out.question'),
      message: unsent > 0 ? t('sign_out.unsent', { count: unsent }) : t('sign_out.kept'),
      confirmLabel: t('sign_out.action'),
      destructive: unsent > 0,
    });
    if (confirmed) await session.signOut();
  });
}
