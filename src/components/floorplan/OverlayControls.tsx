import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LEAST_OPACITY, SECTOR_COUNTS } from '@/src/domain/floorplan/limits';
import type { Tool } from '@/src/domain/floorplan/marking';
import { NAME_LENGTH } from '@/src/domain/text/limits';
import type { OverlayDraft } from '@/src/hooks/floorplan/useOverlayDraft';
import { Choices } from '../ui/Choices';
import { SliderField } from '../ui/SliderField';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { NorthSwitch } from './NorthSwitch';
import { PlacementFields } from './PlacementFields';
import { ToolRow } from './ToolRow';

interface OverlayControlsProps {
  draft: OverlayDraft;
  onTool(tool: Tool): void;
}

export function OverlayControls({ draft, onTool }: OverlayControlsProps): ReactNode {
  const { t } = useTranslation(['floorplan', 'common']);
  const { overlay, change } = draft;
  const percent = Math.round(overlay.opacity * 100);
  return (
    <>
      <Text variant="caption" ink="secondary">
        {t('handling')}
      </Text>
      <ToolRow onPress={onTool} />
      <Choices
        bare
        label={t('sectors.label')}
        options={SECTOR_COUNTS.map((value) => ({ value, label: t(`sectors.of_${value}`) }))}
        value={overlay.sectors}
        onChange={(sectors) => change({ sectors })}
      />
      <SliderField
        label={t('opacity')}
        valueText={`${percent}%`}
        value={percent}
        min={LEAST_OPACITY * 100}
        max={100}
        step={5}
        onChange={(value) => change({ opacity: value / 100 }, 'opacity')}
      />
      <PlacementFields draft={draft} />
      <NorthSwitch dial={overlay} onChange={change} />
      <TextField
        label={t('common:name')}
        value={overlay.name}
        maxLength={NAME_LENGTH}
        error={overlay.name.trim() ? undefined : t('common:errors.empty')}
        onChangeText={(name) => change({ name }, 'name')}
      />
    </>
  );
}
