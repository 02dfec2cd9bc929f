import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Measurement, SurveyPoint } from '@/src/contract/survey';
import { TALLEST_POLE_M } from '@/src/domain/gnss/pole';
import { changePoint, removePoint, type Revision } from '@/src/domain/survey/revisions';
import { useAction } from '@/src/hooks/useAction';
import { useConfirm } from '@/src/hooks/useConfirm';
import { useContractForm } from '@/src/hooks/useContractForm';
import { Button, IconButton } from '../ui/Button';
import { FormNumber, FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';
import { Panel } from '../ui/Panel';
import { Wrap } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { PointFacts } from './PointFacts';

function OrderStepper({
  index,
  count,
  onChange,
}: {
  index: number;
  count: number;
  onChange(index: number): void;
}): ReactNode {
  const { t } = useTranslation('survey');
  return (
    <Panel className="flex-row items-center pl-3">
      <Text weight="medium" aria-live="polite" className="flex-1">
        {t('point.order', { place: index + 1, total: count })}
      </Text>
      <IconButton
        icon="arrow-up"
        label={t('point.earlier')}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('point.later')}
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </Panel>
  );
}

interface PointSheetProps {
  measurement: Measurement;
  /** One of its points or checks, or the origin of its axis. */
  point: SurveyPoint;
  /** A saved record keeps at least one point. */
  keepsLast?: boolean;
  onRevise(revision: Revision): Promise<unknown>;
  onClose(): void;
}

export function PointSheet({
  measurement: { type, points, checks },
  point,
  keepsLast,
  onRevise,
  onClose,
}: PointSheetProps): ReactNode {
  const { t } = useTranslation(['survey', 'common']);
  const confirm = useConfirm();
  const [initial] = useState({
    index: points.findIndex(({ id }) => id === point.id),
    referenceOnly: point.referenceOnly ?? false,
    poleForAll: false,
  });
  const [choices, setChoices] = useState(initial);
  const listed = initial.index >= 0;
  const hasSiblings = listed && points.length > 1;
  const removable = listed ? hasSiblings || !keepsLast : checks.some(({ id }) => id === point.id);

  const { control, formState, submit } = useContractForm({
    schema: ({ pointSchema }) => pointSchema.pick({ name: true, poleHeightM: true }),
    initial: { name: point.name, poleHeightM: point.poleHeightM },
    onValid: (typed) => onRevise(changePoint(point.id, { ...typed, ...choices })).then(onClose),
  });

  const remove = useAction(async () => {
    const confirmed = await confirm({
      title: t('point.remove_title', { name: point.name }),
      message: t('point.remove_message'),
      confirmLabel: t('common:remove'),
      destructive: true,
    });
    if (confirmed) await onRevise(removePoint(point.id)).then(onClose);
  });

  return (
    <FormSheet
      title={point.name}
      submit={submit}
      dirty={formState.isDirty || choices !== initial}
      onClose={onClose}
    >
      <Wrap>
        <FormText control={control} name="name" label={t('common:name')} className="min-w-[7rem] flex-1" />
        {!point.construction && (
          <FormNumber
            control={control}
            name="poleHeightM"
            label={t('point.pole')}
            unit="m"
            min={0}
            max={TALLEST_POLE_M}
            className="min-w-[7rem] flex-1"
          />
        )}
      </Wrap>
      {hasSiblings && !point.construction && (
        <SwitchRow
          label={t('point.pole_for_all')}
          value={choices.poleForAll}
          onChange={(poleForAll) => setChoices({ ...choices, poleForAll })}
        />
      )}
      {hasSiblings && (
        <OrderStepper
          index={choices.index}
          count={points.length}
          onChange={(index) => setChoices({ ...choices, index })}
        />
      )}
      {hasSiblings && type !== 'stakeout' && (
        <SwitchRow
          label={t('point.reference_only')}
          detail={t('point.reference_hint')}
          value={choices.referenceOnly}
          onChange={(referenceOnly) => setChoices({ ...choices, referenceOnly })}
        />
      )}
      <PointFacts point={point} points={points} />
      {removable && (
        <Button
          variant="danger"
          icon="trash"
          label={t('point.remove')}
          busy={remove.busy}
          onPress={remove.run}
        />
      )}
    </FormSheet>
  );
}
