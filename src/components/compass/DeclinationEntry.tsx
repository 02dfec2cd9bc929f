import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAngle } from '@/src/domain/bearings/angles';
import { formatNumber } from '@/src/domain/text/numbers';
import type { Declination } from '@/src/hooks/bearings/useDeclination';
import { DeclinationField } from '../bearings/DeclinationField';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { NorthsDiagram } from './NorthsDiagram';

function InUse({ degrees, typedDeg }: Declination): ReactNode {
  const { t } = useTranslation('compass');
  return (
    <Panel
      role="group"
      aria-label={t('declination.in_use')}
      className="flex-row flex-wrap items-center gap-4 p-4"
    >
      <NorthsDiagram declinationDeg={degrees} />
      <View className="min-w-[8.5rem] flex-1 items-start">
        {degrees === null ? (
          <>
            <Text variant="title">{t('declination.unknown')}</Text>
            <Text variant="small" ink="secondary">
              {t('declination.needed')}
            </Text>
          </>
        ) : (
          <>
            <Pill
              icon={typedDeg === null ? 'globe' : 'keypad'}
              label={t(typedDeg === null ? 'model.name' : 'declination.typed')}
            />
            <Text variant="hero" numeric>
              {formatAngle(degrees)}
            </Text>
            <Text variant="caption" ink="secondary">
              {t(degrees === 0 ? 'declination.none' : degrees < 0 ? 'declination.west' : 'declination.east')}
            </Text>
          </>
        )}
      </View>
    </Panel>
  );
}

/** The declination in use, and the field that changes it as one types. */
export function DeclinationEntry({ declination }: { declination: Declination }): ReactNode {
  const { t } = useTranslation('compass');
  const { typedDeg, model, doubt, setTyped } = declination;
  const [entry, setEntry] = useState(typedDeg);
  // Typing 200 passes through 2 and 20, so refused text restores what held before the typing began.
  const [before, setBefore] = useState(typedDeg);
  const [resets, setResets] = useState(0);
  const modelled = { degrees: model && formatAngle(model.declinationDeg) };

  function enter(degrees: number | null, blank: boolean): void {
    setEntry(degrees);
    setTyped(degrees ?? (blank ? null : before));
  }

  function returnToModel(): void {
    enter(null, true);
    setResets(resets + 1);
  }

  return (
    <>
      <InUse {...declination} />
      <DeclinationField
        key={resets}
        value={entry}
        placeholder={model ? formatNumber(model.declinationDeg, 1) : undefined}
        onFocus={() => setBefore(typedDeg)}
        onChange={enter}
        className="pt-2"
      />
      {doubt && <Notice tone="warning" text={t(`declination.doubt.${doubt}`, modelled)} />}
      {typedDeg !== null && model && (
        <Button variant="secondary" icon="refresh" label={t('model.use', modelled)} onPress={returnToModel} />
      )}
      {model?.outdated && <Notice tone="warning" text={t('model.outdated')} />}
    </>
  );
}
