import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { recentlyDeleted, type DeletedRow } from '@/src/domain/projects/deleted';
import { nameOf } from '@/src/domain/projects/names';
import { useAction } from '../useAction';
import { useConfirm } from '../useConfirm';
import { useRows } from '../useRows';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

export function useRecentlyDeleted(): { deleted: DeletedRow[]; restore(item: DeletedRow): void } {
  const { t } = useTranslation('projects');
  const { store } = useAccount();
  const rows = useRows();
  const confirm = useConfirm();
  const toast = useToast();
  const [now] = useState(Date.now);
  const deleted = useMemo(() => recentlyDeleted(rows, now), [rows, now]);

  const restore = useAction(async ({ row, ancestors }: DeletedRow) => {
    const hiding = ancestors.filter(({ deletedAt }) => deletedAt !== null);
    const agreed =
      hiding.length === 0 ||
      (await confirm({
        title: t('deleted.with_parent', { name: hiding.map(nameOf).join(' › ') }),
        message: t('deleted.with_parent_hint'),
        confirmLabel: t('deleted.restore'),
      }));
    if (!agreed) return;
    await store.restore(row.kind, row.id);
    toast.success(t('deleted.restored'));
  });

  return { deleted, restore: restore.run };
}
