import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Construction, Measurement, SurveyPoint } from '@/src/contract/survey';
import { horizontalDistance } from '@/src/domain/geodesy/lines';
import type { CapturedPoint } from '@/src/domain/gnss/capturedPoint';
import { construct, type Solved } from '@/src/domain/survey/construction';
import { LONGEST_TAPE_M, SHORTEST_BASE_M } from '@/src/domain/survey/limits';
import { addPoint, newPoint, type Revision } from '@/src/domain/survey/revisions';
import { isCaptured } from '@/src/domain/survey/savedPoints';
import { formatMetres } from '@/src/domain/survey/units';
import { usePointPair } from '@/src/hooks/survey/usePointPair';
import { useAction } from '@/src/hooks/useAction';
import { useAccount } from '@/src/hooks/useServices';
import { Choices } from '../ui/Choices';
import { FormSheet } from '../ui/FormSheet';
import { Notice } from '../ui/Notice';
import { NumberField } from '../ui/NumberField';
import { Wrap } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { PairChooser } from './PairChooser';
import { SideSketch } from './SideSketch';

const methods = ['distances', 'offsets'] as const;
const sides = ['left', 'right'] as const;

interface ConstructSheetProps {
  measurement: Measurement;
  /** The two points to start from. */
  base: [SurveyPoint, SurveyPoint];
  onRevise(revision: Revision): Promise<unknown>;
  onClose(): void;
}

/** Adds a corner that has no fix, from two captured points and a tape. */
export function ConstructSheet({
  measurement: { type, points },
  base,
  onRevise,
  onClose,
}: ConstructSheetProps): ReactNode {
  const { t } = useTranslation(['survey', 'common']);
  const [id] = useState(useAccount().newId);
  const [capturedAt] = useState(() => new Date().toISOString());
  const pair = usePointPair<Construction['side']>(base);
  const { from, to, side } = pair;
  const [method, setMethod] = useState<Construction['method']>('distances');
  const [first, setFirst] = useState<number | null>(null);
  const [second, setSecond] = useState<number | null>(null);
  const [leaveOut, setLeaveOut] = useState(false);

  const fromIds: [string, string] = [from.id, to.id];

  const solveFor = (chosen: Construction['side']): Solved<CapturedPoint> | null =>
    first === null || second === null
      ? null
      : construct(points, { method, fromIds, lengthsM: [first, second], side: chosen }, capturedAt);
  const cornerOn = (chosen: Construction['side']): CapturedPoint | null => solveFor(chosen)?.value ?? null;
  const problem = solveFor('right')?.problem;
  const corner = side && cornerOn(side);
  const submit = useAction(async () => {
    if (corner) await onRevise(addPoint(corner, id, leaveOut ? fromIds : []));
    onClose();
  });

  const names = { from: from.name, to: to.name };
  const tape = { unit: 'm', max: LONGEST_TAPE_M, className: 'min-w-[7rem] flex-1' };
  return (
    <FormSheet
      title={t('construct.title')}
      submit={submit}
      submitLabel={t('common:add')}
      incomplete={!corner}
      dirty={first !== null || second !== null}
      onClose={onClose}
    >
      <PairChooser pair={pair} options={points.filter(isCaptured).map((point) => ({ point }))} />
      <Choices
        bare
        label={t('construct.method')}
        options={methods.map((value) => ({ value, label: t(`construct.${value}.name`) }))}
        value={method}
        onChange={(chosen) => {
          if (first !== null && first < 0) setFirst(null);
          setMethod(chosen);
        }}
      />
      <Wrap>
        <NumberField
          {...tape}
          label={t(`construct.${method}.first`, names)}
          hint={t(`construct.${method}.hint`, names)}
          min={method === 'offsets' ? -LONGEST_TAPE_M : 0}
          value={first}
          onChange={setFirst}
        />
        <NumberField
          {...tape}
          label={t(`construct.${method}.second`, names)}
          min={0}
          value={second}
          onChange={setSecond}
        />
      </Wrap>
      {problem && (
        <Notice
          tone="warning"
          text={t(`problems.${problem}`, {
            ...names,
            base: formatMetres(horizontalDistance(from, to)),
            least: SHORTEST_BASE_M,
          })}
        />
      )}
      <SideSketch
        label={t('construct.side')}
        from={from}
        to={to}
        around={corner ? [...points, newPoint(corner, id, '+')] : points}
        sides={sides}
        placeOn={cornerOn}
        value={side}
        onChange={pair.setSide}
      />
      {type !== 'point' && !(from.referenceOnly && to.referenceOnly) && (
        <SwitchRow
          label={t('construct.leave_out', names)}
          detail={t('point.reference_hint')}
          value={leaveOut}
          onChange={setLeaveOut}
        />
      )}
    </FormSheet>
  );
}
