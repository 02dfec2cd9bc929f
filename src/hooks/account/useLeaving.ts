import { useTranslation } from 'react-i18next';
import type { Challenge, Proof } from '@/src/contract/auth';
import { useUnsavedDrafts } from '../survey/useUnsavedDrafts';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useAction, type Action } from '../useAction';
import { useConfirm } from '../useConfirm';
import { useAccount, useServices } from '../useServices';
import { useToast } from '../useToast';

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

/** Names the field work that only this device holds. Empty when there is none. */
export function useLossWarning(): string {
  const { t } = useTranslation('account');
  const { unsent } = useSyncStatus();
  const drafts = useUnsavedDrafts();
  return [
    unsent > 0 && t('remove.unsent', { count: unsent }),
    drafts.length > 0 && t('remove.drafts', { count: drafts.length }),
  ]
    .filter(Boolean)
    .join('\n');
}

export function useRemoveFromDevice(): Action<[]> {
  const { t } = useTranslation(['account', 'common']);
  const { session } = useServices();
  const account = useAccount();
  const warning = useLossWarning();
  const confirm = useConfirm();
  const toast = useToast();

  return useAction(async () => {
    const confirmed = await confirm({
      title: t('remove.question'),
      message: warning || t('remove.safe'),
      confirmLabel: warning ? t('remove.anyway') : t('common:remove'),
      destructive: true,
    });
    if (!confirmed) return;
    await session.erase(account);
    toast.success(t('remove.done'));
  });
}

export function useDeletion(): { sendCode(): Promise<Challenge>; confirm(proof: Proof): Promise<void> } {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const account = useAccount();
  const toast = useToast();

  return {
    sendCode: () => account.api.call('POST /me/codes', { body: { purpose: 'delete_account' } }),
    async confirm(body) {
      await account.api.call('POST /me/deletion', { body });
      // The form is gone by the time this ends, so it could not show a failure.
      await session.erase(account).then(() => toast.success(t('delete.done')), toast.error);
    },
  };
}
