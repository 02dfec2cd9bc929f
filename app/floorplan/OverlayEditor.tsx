import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Legend } from '@/src/components/floorplan/Legend';
import { MarkingControls } from '@/src/components/floorplan/MarkingControls';
import { OverlayControls } from '@/src/components/floorplan/OverlayControls';
import { PlanStage } from '@/src/components/floorplan/PlanStage';
import { ScrollBody } from '@/src/components/navigation/ScreenFrame';
import { BuildingPicker } from '@/src/components/projects/BuildingPicker';
import { FacingForm } from '@/src/components/projects/FacingForm';
import { PlaceButton } from '@/src/components/projects/PlaceButton';
import { Button, IconButton } from '@/src/components/ui/Button';
import { Panel } from '@/src/components/ui/Panel';
import type { Facing } from '@/src/contract/projects';
import { outcomeOf, startMarking, tapped, type Marking, type Tool } from '@/src/domain/floorplan/marking';
import type { OverlayDraft } from '@/src/hooks/floorplan/useOverlayDraft';
import type { Action } from '@/src/hooks/useAction';
import { useAccount } from '@/src/hooks/useServices';
import { Screen } from '../navigation/Screen';
import { ShareButton } from './ShareButton';

const LEAST_WIDTH_FOR_TWO = 560;

interface OverlayEditorProps {
  draft: OverlayDraft;
  unsaved: boolean;
  save: Action<[]>;
  /** Further controls, at the end. */
  children?: ReactNode;
}

export function OverlayEditor({ draft, unsaved, save, children }: OverlayEditorProps): ReactNode {
  const { t } = useTranslation(['floorplan', 'common']);
  const { store } = useAccount();
  const { width, height } = useWindowDimensions();
  const [marking, setMarking] = useState<Marking | null>(null);
  const [sheet, setSheet] = useState<'building' | 'facing' | null>(null);
  const { overlay, site, change } = draft;
  const outcome = marking && outcomeOf(marking, overlay, site);
  const name = overlay.name.trim();
  const beside = width > Math.max(height, LEAST_WIDTH_FOR_TWO);

  function start(tool: Tool): void {
    if (tool === 'wall' && !site.facing) setSheet('facing');
    else setMarking(startMarking(tool, overlay));
  }

  async function saveFacing(facing: Facing | null): Promise<void> {
    await store.update('building', overlay.buildingId, { facing });
    if (facing) setMarking(startMarking('wall', overlay));
  }

  function apply(): void {
    if (outcome) change(outcome);
    setMarking(null);
  }

  const footer = marking ? (
    <>
      <Button
        variant="secondary"
        label={t('common:cancel')}
        onPress={() => setMarking(null)}
        className="min-w-[40%] grow"
      />
      <Button
        icon="checkmark"
        label={t('apply')}
        disabled={!outcome}
        onPress={apply}
        className="min-w-[40%] grow"
      />
    </>
  ) : (
    <>
      <Panel className="justify-center px-px">
        <IconButton icon="arrow-undo" label={t('undo')} disabled={!draft.changed} onPress={draft.undo} />
      </Panel>
      <ShareButton draft={draft} />
      <Button
        icon="checkmark"
        label={t(unsaved ? 'common:save' : 'common:saved')}
        busy={save.busy}
        disabled={!unsaved || !name}
        onPress={save.run}
        className="grow"
      />
    </>
  );

  return (
    <Screen fixed fullWidth title={name || t('title')} footer={footer}>
      <View className={`flex-1 ${beside ? 'flex-row' : 'gap-2'}`}>
        <Panel className={beside ? 'ml-4 flex-1' : 'mx-4 flex-[2]'}>
          <PlanStage
            overlay={overlay}
            facing={site.facing}
            marking={marking}
            onPlace={change}
            onTap={(tap) => setMarking((earlier) => earlier && tapped(earlier, tap))}
          />
          <Legend dial={{ ...overlay, ...outcome }} facing={site.facing} />
        </Panel>
        <View className={beside ? 'w-2/5 min-w-[300px] max-w-[400px]' : 'min-h-[120px] flex-1'}>
          <ScrollBody key={marking?.tool}>
            {marking ? (
              <MarkingControls marking={marking} usable={!!outcome} onChange={setMarking} />
            ) : (
              <>
                <OverlayControls draft={draft} onTool={start} />
                <PlaceButton
                  project={site.project}
                  building={site.building}
                  onPress={() => setSheet('building')}
                />
                {children}
              </>
            )}
          </ScrollBody>
        </View>
      </View>
      {sheet === 'building' && (
        <BuildingPicker
          value={overlay.buildingId}
          onPick={(buildingId) => change({ buildingId })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'facing' && (
        <FacingForm facing={null} site={site.place} onSave={saveFacing} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
