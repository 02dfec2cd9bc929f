import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Comparison } from '@/src/components/sync/Comparison';
import { ReviewCard } from '@/src/components/sync/ReviewCard';
import { Button } from '@/src/components/ui/Button';
import { Wrap } from '@/src/components/ui/Section';
import { formatMetres } from '@/src/domain/survey/units';
import { dismissing, holdsPoints, keepingBoth, originShiftM, restoring } from '@/src/domain/sync/conflicts';
import type { Intent } from '@/src/domain/sync/edits';
import type { Conflict } from '@/src/domain/sync/standing';
import { useRowName } from '@/src/hooks/projects/useRowName';
import { useAction } from '@/src/hooks/useAction';
import { useAccount } from '@/src/hooks/useServices';
import { useToast } from '@/src/hooks/useToast';
import { useOpenRow } from './useOpenRow';

export function ConflictItem({ conflict }: { conflict: Conflict }): ReactNode {
  const { t } = useTranslation('sync');
  const { store, newId } = useAccount();
  const nameOf = useRowName();
  const toast = useToast();
  const { note, row } = conflict;
  const openRow = useOpenRow(row);
  const copySuffix = t('conflict.copy_suffix');

  const resolve = useAction(async (intents: Intent[], done?: string) => {
    await store.save(...intents);
    if (done) toast.success(done, nameOf(row));
  });
  const choice = (label: string, intents: () => Intent[], done?: string): ReactNode => (
    <Button variant="secondary" label={label} onPress={() => resolve.run(intents(), done)} className="grow" />
  );

  if (note.cause !== 'overwritten' && note.cause !== 'recovered') {
    const text = t(`conflict.${note.cause}`, { distance: formatMetres(originShiftM(conflict)) });
    return (
      <ReviewCard tone="warning" row={row} at={note.createdAt} text={text}>
        <Wrap>
          {openRow && (
            <Button variant="secondary" label={t('conflict.open')} onPress={openRow} className="grow" />
          )}
          {choice(t('conflict.understood'), () => dismissing(conflict))}
        </Wrap>
      </ReviewCard>
    );
  }
  return (
    <ReviewCard tone="warning" row={row} at={note.createdAt} text={t(`conflict.${note.cause}`)}>
      <Comparison conflict={conflict} />
      <Wrap>
        {choice(t('conflict.keep'), () => dismissing(conflict))}
        {choice(t('conflict.restore'), () => restoring(conflict), t('conflict.restored'))}
        {holdsPoints(conflict) &&
          choice(
            t('conflict.keep_both'),
            () => keepingBoth(conflict, newId(), copySuffix),
            t('conflict.kept_both'),
          )}
      </Wrap>
    </ReviewCard>
  );
}
