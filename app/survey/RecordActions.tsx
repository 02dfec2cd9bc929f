import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LockPill } from '@/src/components/membership/TierPills';
import { BuildingPicker } from '@/src/components/projects/BuildingPicker';
import { FormText } from '@/src/components/ui/FormFields';
import { FormSheet } from '@/src/components/ui/FormSheet';
import { ListRow } from '@/src/components/ui/ListRow';
import { Section, Wrap } from '@/src/components/ui/Section';
import type { Row } from '@/src/contract/rows';
import { suggestedPair } from '@/src/domain/survey/savedPoints';
import { useGate } from '@/src/hooks/membership/useGate';
import { useDeleteRow } from '@/src/hooks/projects/useDeleteRow';
import { useProjectCheck } from '@/src/hooks/survey/useProjectCheck';
import { useAction } from '@/src/hooks/useAction';
import { useContractForm } from '@/src/hooks/useContractForm';
import { useSaved } from '@/src/hooks/useSaved';
import { useAccount } from '@/src/hooks/useServices';
import { useToast } from '@/src/hooks/useToast';
import { moveRecord } from '@/src/services/survey/records';
import { axisSlot } from '@/src/services/survey/slots';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function RenameSheet({ record, onClose }: { record: Row<'record'>; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { control, formState, submit } = useContractForm({
    schema: ({ measurementRecordSchema }) => measurementRecordSchema.pick({ name: true }),
    initial: { name: record.name },
    onValid: (fields) => store.update('record', record.id, fields).then(onClose),
  });
  return (
    <FormSheet title={t('rename')} submit={submit} dirty={formState.isDirty} onClose={onClose}>
      <FormText
        control={control}
        name="name"
        label={t('name')}
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
    </FormSheet>
  );
}

export function RecordActions({ record }: { record: Row<'record'> }): ReactNode {
  const { t } = useTranslation('survey');
  const navigation = useAppNavigation();
  const { store } = useAccount();
  const { admit } = useGate();
  const toast = useToast();
  const belongsIn = useProjectCheck();
  const deleteRow = useDeleteRow();
  const [, storeAxis] = useSaved(axisSlot);
  const [moving, setMoving] = useState(false);
  const { id, buildingId, axis } = record;

  const move = useAction(async (targetId: string) => {
    if (targetId === buildingId) return;
    if (!(await belongsIn(record, targetId))) return setMoving(true);
    await moveRecord(store, id, targetId);
    toast.success(t('record.moved', { name: store.rows.get('building', targetId)?.name }));
  });
  const remove = useAction(() => deleteRow('record', id, record.name, navigation.goBack));

  return (
    <Section title={t('record.actions')}>
      {axis && (
        <ListRow
          icon="flag"
          title={t('record.stake_again')}
          onPress={() => {
            storeAxis({ axis, buildingId });
            navigation.navigate('Stakeout', { buildingId });
          }}
        />
      )}
      {suggestedPair([record]) && (
        <ListRow
          icon="navigate"
          title={t('facing.title')}
          onPress={() =>
            admit('rtkFacing') && navigation.navigate('TwoPointFacing', { buildingId, recordId: id })
          }
        >
          <Wrap>
            <LockPill feature="rtkFacing" />
          </Wrap>
        </ListRow>
      )}
      <ListRow icon="swap-horizontal" title={t('record.move')} onPress={() => setMoving(true)} />
      <ListRow icon="trash" tone="danger" title={t('record.delete')} onPress={remove.run} />
      {moving && (
        <BuildingPicker
          title={t('record.move')}
          value={buildingId}
          onPick={move.run}
          onClose={() => setMoving(false)}
        />
      )}
    </Section>
  );
}
