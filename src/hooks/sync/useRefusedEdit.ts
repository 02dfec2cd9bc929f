import { useTranslation } from 'react-i18next';
import type { RowState } from '@/src/domain/sync/edits';
import type { Refused } from '@/src/domain/sync/queue';
import { exportEdits, retryEdit } from '@/src/services/sync/refused';
import { useRowName } from '../projects/useRowName';
import { useAction, type Action } from '../useAction';
import { useConfirm } from '../useConfirm';
import { useAccount } from '../useServices';

export function useRefusedEdit(
  { edit, waiting }: Refused,
  subject: RowState,
): Record<'retry' | 'share' | 'discard', Action<[]>> {
  const { t } = useTranslation(['sync', 'common']);
  const account = useAccount();
  const confirm = useConfirm();
  const name = useRowName()(subject);

  return {
    retry: useAction(() => retryEdit(account, edit.id)),
    share: useAction(() => exportEdits(account, name, [edit, ...waiting])),
    discard: useAction(async () => {
      const confirmed = await confirm({
        title: t('refused.discard_title', { name }),
        message: t(waiting.length > 0 ? 'refused.discard_with_waiting' : 'refused.discard_message'),
        confirmLabel: t('common:discard.confirm'),
        destructive: true,
      });
      if (!confirmed) return;
      await account.store.ledger.removeEdits([edit.id]);
      if (waiting.length > 0) await account.sync.now();
    }),
  };
}
