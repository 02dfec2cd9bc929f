import { useTranslation } from 'react-i18next';
import type { RowKind } from '@/src/contract/rows';
import { contentsOf } from '@/src/domain/projects/contents';
import { KEEP_DELETED_DAYS } from '@/src/domain/sync/limits';
import { useConfirm } from '../useConfirm';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';
import { useCountWords } from './useCountWords';

/** `letGo` runs just before the row goes, for whatever shows it to move on. */
type DeleteRow = (kind: RowKind, id: string, name: string, letGo?: () => void) => Promise<boolean>;

/** Asks, saying what goes with the row, and then deletes it. Resolves to whether it was deleted. */
export function useDeleteRow(): DeleteRow {
  const { t } = useTranslation(['projects', 'common']);
  const { store } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const countWords = useCountWords();

  return async (kind, id, name, letGo) => {
    const contents = countWords(contentsOf(store.rows, kind, id)).join(t('delete.separator'));
    const confirmed = await confirm({
      title: t('delete.title', { name }),
      message: contents
        ? t('delete.with_contents', { contents, days: KEEP_DELETED_DAYS })
        : t('delete.alone', { days: KEEP_DELETED_DAYS }),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!confirmed) return false;
    letGo?.();
    await store.remove(kind, id);
    toast.success(t('delete.done'));
    return true;
  };
}
