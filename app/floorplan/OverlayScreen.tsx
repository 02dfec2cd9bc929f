import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/Button';
import type { Row } from '@/src/contract/rows';
import { useOverlayDraft } from '@/src/hooks/floorplan/useOverlayDraft';
import { useDeleteRow } from '@/src/hooks/projects/useDeleteRow';
import { useAction } from '@/src/hooks/useAction';
import { useRows } from '@/src/hooks/useRows';
import { useAccount } from '@/src/hooks/useServices';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { OverlayEditor } from './OverlayEditor';

function SavedOverlay({ row }: { row: Row<'overlay'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { store } = useAccount();
  const deleteRow = useDeleteRow();
  const draft = useOverlayDraft(row);
  const release = useLeaveGuard(draft.changed);
  const save = useAction(() => store.update('overlay', row.id, draft.overlay).then(draft.clear));
  const remove = useAction(() =>
    deleteRow('overlay', row.id, row.name, () => {
      release();
      navigation.goBack();
    }),
  );

  return (
    <OverlayEditor draft={draft} unsaved={draft.changed} save={save}>
      <Button variant="danger" icon="trash" label={t('delete')} onPress={remove.run} />
    </OverlayEditor>
  );
}

export function OverlayScreen({ route }: ScreenProps<'Overlay'>): ReactNode {
  const row = useRows().get('overlay', route.params.id);
  return row ? <SavedOverlay key={row.id} row={row} /> : <MissingScreen />;
}
