import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AxisRow } from '@/src/components/survey/AxisRow';
import { CaptureButton } from '@/src/components/survey/FieldButtons';
import { Guide } from '@/src/components/survey/Guide';
import { PointEditor } from '@/src/components/survey/PointEditor';
import { StakeTable } from '@/src/components/survey/PointTables';
import { Button, IconButton } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { resultsOf } from '@/src/domain/survey/results';
import { useStakeout } from '@/src/hooks/survey/useStakeout';
import type { ScreenProps } from '../navigation/params';
import { AxisSheet } from './AxisSheet';
import { DraftScreen } from './DraftScreen';

export function StakeoutScreen({ route }: ScreenProps<'Stakeout'>): ReactNode {
  const { t } = useTranslation('survey');
  const work = useStakeout(route.params?.buildingId);
  const [editing, setEditing] = useState(false);
  const { draft, capture, save } = work;
  const { axis } = draft;
  const stakes = useMemo(() => resultsOf(draft, null).points, [draft]);

  return (
    <DraftScreen
      title={t('types.stakeout')}
      work={work}
      buttons={
        <CaptureButton label={t('axis.capture_stake')} capture={capture} disabled={!axis || save.busy} />
      }
    >
      {axis ? (
        <>
          <AxisRow
            axis={axis}
            actions={
              <IconButton
                icon="create"
                label={t('axis.edit')}
                disabled={capture.running}
                onPress={() => setEditing(true)}
              />
            }
          />
          <Guide target={{ ...axis, kind: 'axis' }} />
          <PointEditor measurement={draft} onRevise={work.change}>
            {(open) => <StakeTable points={stakes} onOpen={open} />}
          </PointEditor>
        </>
      ) : (
        <EmptyState icon="flag" title={t('axis.empty')} hint={t('axis.empty_hint')}>
          <Button icon="add" label={t('axis.sheet')} onPress={() => setEditing(true)} />
        </EmptyState>
      )}
      {editing && <AxisSheet work={work} onClose={() => setEditing(false)} />}
    </DraftScreen>
  );
}
