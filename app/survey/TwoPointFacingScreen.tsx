import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeclinationDoubt } from '@/src/components/bearings/DeclinationDoubt';
import { Gated } from '@/src/components/membership/Gated';
import { FacingResult, ReadingDeviations } from '@/src/components/survey/FacingResult';
import { PairChooser } from '@/src/components/survey/PairChooser';
import { SideSketch } from '@/src/components/survey/SideSketch';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Notice } from '@/src/components/ui/Notice';
import { Text } from '@/src/components/ui/Text';
import type { Row } from '@/src/contract/rows';
import type { SurveyPoint } from '@/src/contract/survey';
import { horizontalDistance } from '@/src/domain/geodesy/lines';
import { surveyedFacing, type Side } from '@/src/domain/survey/facing';
import { SHORTEST_BASE_M } from '@/src/domain/survey/limits';
import { isCaptured, savedPointsIn, suggestedPair } from '@/src/domain/survey/savedPoints';
import { siteOf } from '@/src/domain/survey/site';
import { isSameSource } from '@/src/domain/survey/sources';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { useDeclination } from '@/src/hooks/bearings/useDeclination';
import { useGate } from '@/src/hooks/membership/useGate';
import { usePointPair } from '@/src/hooks/survey/usePointPair';
import { useAction } from '@/src/hooks/useAction';
import { useRows } from '@/src/hooks/useRows';
import { useAccount } from '@/src/hooks/useServices';
import { useToast } from '@/src/hooks/useToast';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen, Screen } from '../navigation/Screen';

const sides: Side[] = ['left', 'right', 'ahead', 'behind'];

interface FacingFormProps {
  project: Row<'project'>;
  building: Row<'building'>;
  start: [SurveyPoint, SurveyPoint];
}

function FacingForm({ project, building, start }: FacingFormProps): ReactNode {
  const { t } = useTranslation('survey');
  const text = useBearingText();
  const { store } = useAccount();
  const rows = useRows();
  const toast = useToast();
  const pair = usePointPair<Side>(start);
  const { from, to, side } = pair;
  const declination = useDeclination(from);
  const options = useMemo(
    () => savedPointsIn(siteOf(rows, project)).filter(({ point }) => isCaptured(point)),
    [rows, project],
  );
  const neighbours = rows
    .list('record', building.id)
    .find(({ points }) => points.some(({ id }) => id === from.id));

  const tooClose = horizontalDistance(from, to) < SHORTEST_BASE_M;
  const facing = side && !tooClose ? surveyedFacing(from, to, side, declination.degrees) : null;
  const save = useAction(async () => {
    await store.update('building', building.id, { facing });
    toast.success(t('facing.saved', { name: building.name }));
  });

  return (
    <Screen
      title={t('facing.entry')}
      footer={
        <Button
          icon="checkmark"
          label={t('facing.save')}
          disabled={!facing}
          busy={save.busy}
          onPress={save.run}
          className="grow"
        />
      }
    >
      <Text variant="small" ink="secondary">
        {building.facing
          ? t('facing.present', { name: building.name, bearing: text.bearing(building.facing) })
          : building.name}
      </Text>
      <PairChooser pair={pair} options={options} />
      {!isSameSource(from.corrections, to.corrections) && (
        <Notice tone="warning" text={t('facing.mixed_sources')} />
      )}
      {tooClose ? (
        <Notice
          tone="warning"
          text={t('problems.base_too_short', { from: from.name, to: to.name, least: SHORTEST_BASE_M })}
        />
      ) : (
        <SideSketch
          label={t('facing.side')}
          from={from}
          to={to}
          around={neighbours?.points ?? []}
          sides={sides}
          value={side}
          onChange={pair.setSide}
        />
      )}
      {facing && <FacingResult facing={facing} />}
      <DeclinationDoubt
        usedDeg={declination.degrees}
        site={from}
        onCorrect={() => declination.setTyped(null)}
      />
      {facing && [from, to].some(({ accuracySource }) => accuracySource === 'spread') && (
        <Notice text={t('facing.from_spread')} />
      )}
      {facing && <ReadingDeviations facing={facing} readings={rows.list('reading', building.id)} />}
    </Screen>
  );
}

export function TwoPointFacingScreen({
  route: { params },
  navigation,
}: ScreenProps<'TwoPointFacing'>): ReactNode {
  const { t } = useTranslation('survey');
  const rows = useRows();
  const allowed = useGate().allows('rtkFacing');
  const building = rows.get('building', params.buildingId);
  const project = rows.get('project', building?.projectId);
  if (!building || !project) return <MissingScreen />;

  const record = rows.get('record', params.recordId);
  const start = suggestedPair(record ? [record] : rows.list('record', building.id));
  if (allowed && start) return <FacingForm project={project} building={building} start={start} />;
  return (
    <Screen title={t('facing.entry')}>
      <Gated feature="rtkFacing">
        <EmptyState icon="navigate" title={t('facing.empty')} hint={t('facing.empty_hint')}>
          <Button
            icon="locate"
            label={t('measure.title')}
            onPress={() => navigation.navigate('Measure', { buildingId: building.id })}
          />
        </EmptyState>
      </Gated>
    </Screen>
  );
}
