import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MOST_CORNERS } from '@/src/domain/floorplan/limits';
import type { Marking } from '@/src/domain/floorplan/marking';
import { NorthChoices } from '../bearings/NorthChoices';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Wrap } from '../ui/Section';
import { toolIcons } from './ToolRow';

interface MarkingControlsProps {
  marking: Marking;
  /** Whether what is marked can be applied. */
  usable: boolean;
  onChange(marking: Marking): void;
}

export function MarkingControls({ marking, usable, onChange }: MarkingControlsProps): ReactNode {
  const { t } = useTranslation(['floorplan', 'common']);
  const { tool, spots, flipped, arrowNorth } = marking;
  const change = (fields: Partial<Marking>): void => onChange({ ...marking, ...fields });

  return (
    <>
      {tool === 'outline' && spots.length > 2 && !usable ? (
        <Notice tone="warning" title={t('outline.no_centre')} text={t('outline.crossed')} />
      ) : (
        <Notice icon={toolIcons[tool]} title={t(`${tool}.title`)} text={t(`${tool}.hint`)} />
      )}
      {spots.length >= MOST_CORNERS && (
        <Notice tone="warning" text={t('outline.full', { most: MOST_CORNERS })} />
      )}
      {tool === 'wall' && (
        <Button
          variant="secondary"
          icon="swap-vertical"
          label={t('wall.flip')}
          disabled={!usable}
          onPress={() => change({ flipped: !flipped })}
        />
      )}
      {tool === 'arrow' && (
        <Field label={t('arrow.shows')} hint={t('arrow.usual')}>
          <NorthChoices value={arrowNorth} onChange={(north) => change({ arrowNorth: north })} />
        </Field>
      )}
      {tool === 'outline' && (
        <Wrap>
          <Button
            variant="secondary"
            icon="arrow-undo"
            label={t('outline.undo')}
            disabled={spots.length === 0}
            onPress={() => change({ spots: spots.slice(0, -1) })}
            className="grow"
          />
          <Button
            variant="secondary"
            icon="close"
            label={t('common:clear')}
            disabled={spots.length === 0}
            onPress={() => change({ spots: [] })}
            className="grow"
          />
        </Wrap>
      )}
    </>
  );
}
