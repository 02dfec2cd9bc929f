import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoordinatesSheet } from '@/src/components/compass/CoordinatesSheet';
import { DeclinationEntry } from '@/src/components/compass/DeclinationEntry';
import { ModelFacts } from '@/src/components/compass/ModelFacts';
import { NorthConverter } from '@/src/components/compass/NorthConverter';
import { ProjectPicker } from '@/src/components/projects/ProjectPicker';
import { Button } from '@/src/components/ui/Button';
import { Field } from '@/src/components/ui/Field';
import { Section, Wrap } from '@/src/components/ui/Section';
import { useDeclination } from '@/src/hooks/bearings/useDeclination';
import { useModelPlace } from '@/src/hooks/compass/useModelPlace';
import { useWhereabouts } from '@/src/hooks/compass/useWhereabouts';
import { Screen } from '../navigation/Screen';

const SOURCE = { variant: 'secondary', className: 'min-w-[40%] grow' } as const;

export function DeclinationScreen(): ReactNode {
  const { t } = useTranslation(['compass', 'bearings']);
  const declination = useDeclination();
  const { place, fromReceiver, fromPhone, fromProject, fromTyped } = useModelPlace();
  const [sheet, setSheet] = useState<'project' | 'typed' | null>(null);
  useWhereabouts(undefined);

  return (
    <Screen title={t('bearings:declination.label')}>
      <DeclinationEntry declination={declination} />
      <NorthConverter declinationDeg={declination.degrees} />
      <Section title={t('model.name')}>
        <ModelFacts model={declination.model} place={place} />
        <Field label={t('place.choose')}>
          <Wrap>
            <Button {...SOURCE} icon="radio" label={t('place.receiver')} onPress={fromReceiver} />
            <Button
              {...SOURCE}
              icon="locate"
              label={t('place.phone')}
              busy={fromPhone.busy}
              onPress={fromPhone.run}
            />
            <Button
              {...SOURCE}
              icon="folder"
              label={t('place.project')}
              onPress={() => setSheet('project')}
            />
            <Button {...SOURCE} icon="keypad" label={t('place.typed')} onPress={() => setSheet('typed')} />
          </Wrap>
        </Field>
      </Section>
      {sheet === 'project' && <ProjectPicker onPick={fromProject} onClose={() => setSheet(null)} />}
      {sheet === 'typed' && <CoordinatesSheet onDone={fromTyped} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
