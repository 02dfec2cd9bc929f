import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BearingField } from '@/src/components/bearings/BearingField';
import { CaptureStatus } from '@/src/components/rtk/CaptureStatus';
import { PointChooser } from '@/src/components/survey/PointChooser';
import { Button } from '@/src/components/ui/Button';
import { Choices } from '@/src/components/ui/Choices';
import { FormSheet } from '@/src/components/ui/FormSheet';
import { Notice } from '@/src/components/ui/Notice';
import { Wrap } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import type { Bearing } from '@/src/contract/common';
import type { SurveyPoint } from '@/src/contract/survey';
import { inNorth } from '@/src/domain/bearings/bearing';
import { isSameSite } from '@/src/domain/survey/origin';
import { newPoint, nextName } from '@/src/domain/survey/revisions';
import { savedPointsIn } from '@/src/domain/survey/savedPoints';
import { siteOf } from '@/src/domain/survey/site';
import { axisThrough } from '@/src/domain/survey/stakeout';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { useDeclination } from '@/src/hooks/bearings/useDeclination';
import { useCapture } from '@/src/hooks/rtk/useCapture';
import type { Stakeout } from '@/src/hooks/survey/useStakeout';
import { useAction } from '@/src/hooks/useAction';
import { useRows } from '@/src/hooks/useRows';
import { useSaved } from '@/src/hooks/useSaved';
import { useAccount } from '@/src/hooks/useServices';
import { toleranceSlot } from '@/src/services/survey/slots';
import { useAppNavigation } from '../navigation/useAppNavigation';

const tolerances = [1, 2, 5].map((cm) => ({ value: cm / 100, label: `${cm} cm` }));

export function AxisSheet({ work, onClose }: { work: Stakeout; onClose(): void }): ReactNode {
  const { t } = useTranslation('survey');
  const text = useBearingText();
  const navigation = useAppNavigation();
  const rows = useRows();
  const { newId } = useAccount();
  const { draft, project, building } = work;
  const [toleranceM, setTolerance] = useSaved(toleranceSlot);
  const [origin, setOrigin] = useState(draft.axis?.origin);
  const [facing, setFacing] = useState<Bearing | null>(draft.axis?.facing ?? null);
  const site = origin ?? project?.origin;
  const declination = useDeclination(site);
  const options = useMemo(() => (project ? savedPointsIn(siteOf(rows, project)) : []), [rows, project]);

  function chooseOrigin(point: SurveyPoint): void {
    // A typed direction carries the declination of the place last known, which may be another province.
    const keepsDeclination = facing === building?.facing || (site && isSameSite(site, point));
    if (facing && !keepsDeclination) setFacing({ ...facing, declinationDeg: null });
    setOrigin(point);
  }

  const capture = useCapture((captured) =>
    chooseOrigin(
      newPoint(captured, newId(), nextName('A', options.map(({ point }) => point).concat(origin ?? []))),
    ),
  );
  const axis = origin && facing && axisThrough(origin, facing, declination.degrees);
  const onLuopan = axis?.facing.north === 'true' && inNorth(axis.facing, 'magnetic');
  const submit = useAction(async () => axis && work.setAxis(axis).then(onClose));

  return (
    <FormSheet
      title={t('axis.sheet')}
      submit={submit}
      submitLabel={t('axis.set')}
      incomplete={!axis || capture.running}
      dirty={origin !== draft.axis?.origin || facing !== (draft.axis?.facing ?? null)}
      onClose={onClose}
    >
      {draft.points.length > 0 && <Notice tone="warning" text={t('axis.unsaved')} />}
      <Wrap className="items-end">
        <PointChooser label={t('axis.origin')} options={options} value={origin} onChange={chooseOrigin} />
        <Button
          variant="secondary"
          icon="radio-button-on"
          label={t('axis.capture')}
          disabled={capture.disabled}
          onPress={capture.start}
          className="grow"
        />
      </Wrap>
      {(!origin || capture.state.phase !== 'idle') && (
        <CaptureStatus capture={capture} onConnect={() => navigation.navigate('RtkConnect')} />
      )}
      {building?.facing && (
        <Button
          variant="secondary"
          icon="home"
          label={t('axis.use_building', { bearing: text.bearing(building.facing) })}
          onPress={() => setFacing(building.facing)}
        />
      )}
      <BearingField
        key={origin?.id}
        label={t('axis.facing')}
        needs="true"
        site={site}
        value={facing}
        onChange={setFacing}
      />
      {onLuopan && (
        <Text variant="small" ink="secondary">
          {t('axis.on_luopan', { summary: text.summary(onLuopan) })}
        </Text>
      )}
      <Choices label={t('axis.tolerance')} options={tolerances} value={toleranceM} onChange={setTolerance} />
    </FormSheet>
  );
}
