import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '@/src/components/community/ReportSheet';
import { ListRow } from '@/src/components/ui/ListRow';
import { Sheet } from '@/src/components/ui/Sheet';
import type { Subject, Writing } from '@/src/contract/community';
import { useUser } from '@/src/hooks/auth/useUser';
import { useModeration } from '@/src/hooks/community/useModeration';
import { useAction } from '@/src/hooks/useAction';

export type MenuSubject = Subject & Writing;

interface WritingMenuProps {
  subject: MenuSubject;
  onClose(): void;
  /** Called when the user has put it out of their own sight. */
  onGone?(): void;
}

/** What can be done about a post or a comment. */
export function WritingMenu({ subject, onClose, onGone }: WritingMenuProps): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const user = useUser();
  const { deleteOwn, report, block, rule } = useModeration();
  const [reporting, setReporting] = useState(false);
  const putAway = useAction(async (act: () => Promise<boolean>) => {
    if (!(await act())) return;
    onClose();
    onGone?.();
  });

  if (reporting) {
    return (
      <ReportSheet onReport={(complaint) => report(subject, complaint).then(onClose)} onClose={onClose} />
    );
  }
  return (
    <Sheet title={t(`menu.${subject.kind}`)} onClose={onClose}>
      {subject.authorId === user.id ? (
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('common:delete')}
          onPress={() => putAway.run(() => deleteOwn(subject))}
        />
      ) : (
        <>
          <ListRow
            icon="flag-outline"
            title={t('report.title')}
            detail={t('report.hint')}
            onPress={() => setReporting(true)}
          />
          <ListRow
            icon="ban-outline"
            title={t('block.title', { name: subject.author.nickname })}
            detail={t('block.hint')}
            onPress={() => putAway.run(() => block(subject))}
          />
          {user.staff && (
            <ListRow
              icon="shield-outline"
              tone="danger"
              title={t('remove.as_staff')}
              onPress={() => putAway.run(() => rule(subject, 'remove'))}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
