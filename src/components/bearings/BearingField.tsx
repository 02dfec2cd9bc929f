import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Bearing, North, Place } from '@/src/contract/common';
import { roundDegrees, wrapDegrees } from '@/src/domain/bearings/angles';
import { inNorth, otherNorth } from '@/src/domain/bearings/bearing';
import { directionOf, divisionWordingOf, wordingOf } from '@/src/domain/bearings/direction';
import { plainDegrees } from '@/src/domain/bearings/typedAngles';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { useDeclination } from '@/src/hooks/bearings/useDeclination';
import { useSetting } from '@/src/hooks/useSaved';
import { northSetting } from '@/src/services/settings';
import { Choices } from '../ui/Choices';
import { NumberField } from '../ui/NumberField';
import { Text } from '../ui/Text';
import { DeclinationDoubt } from './DeclinationDoubt';
import { DeclinationField } from './DeclinationField';
import { MountainPicker } from './MountainPicker';
import { NorthChoices } from './NorthChoices';
import { Serif } from './Serif';

const ways = ['degrees', 'mountain'] as const;
type Way = (typeof ways)[number];
type Draft = Omit<Bearing, 'degrees'> & { degrees: number | null };

interface BearingFieldProps {
  label: string;
  value: Bearing | null;
  /** `value` is null while there is no direction; `blank` tells empty from wrong. */
  onChange(value: Bearing | null, blank: boolean): void;
  /** The north that the caller computes in. The field asks for a declination if it takes one to get there. */
  needs?: North;
  /** The north of typed degrees until the user chooses. Without it, the one in Settings. */
  defaultNorth?: North;
  /** Where the direction applies, for the model's declination. */
  site?: Place | null;
  error?: string;
}

function Summary({ bearing }: { bearing: Bearing }): ReactNode {
  const text = useBearingText();
  const direction = directionOf(bearing.degrees);
  const converted = inNorth(bearing, otherNorth(bearing.north));
  return (
    <View className="rounded-lg bg-tint px-3 py-2">
      <Text ink="primary">
        <Serif>{wordingOf(direction)}</Serif> · <Serif>{divisionWordingOf(direction)}</Serif>
      </Text>
      <Text variant="small" numeric>
        {text.bearing(bearing)}
        {converted && ` = ${text.bearing(converted)}`}
      </Text>
    </View>
  );
}

/** The app's one way to enter a direction: degrees from either north, or a mountain and division. */
export function BearingField({
  label,
  value,
  onChange,
  needs,
  defaultNorth,
  site,
  error,
}: BearingFieldProps): ReactNode {
  const { t } = useTranslation('bearings');
  const [usualNorth] = useSetting(northSetting);
  const declination = useDeclination(site);
  const [way, setWay] = useState<Way>('degrees');
  const [answering, setAnswering] = useState(false);
  const [draft, setDraft] = useState<Draft>({
    degrees: null,
    north: defaultNorth ?? usualNorth,
    declinationDeg: null,
  });

  const { north, declinationDeg: ownDeclination } = value ?? draft;
  const declinationDeg = ownDeclination ?? declination.degrees;
  const isAsTyped = draft.degrees !== null && wrapDegrees(draft.degrees) === value?.degrees;
  const converts = needs !== undefined && needs !== north;

  function change(changes: Partial<Draft>, blank = !value): void {
    const { degrees, ...frame } = { degrees: value?.degrees ?? null, north, declinationDeg, ...changes };
    setDraft({ ...draft, ...frame, ...changes });
    onChange(
      degrees === null ? null : { ...frame, degrees: wrapDegrees(degrees) },
      degrees === null && blank,
    );
  }

  /** A new direction takes the present declination, unless that is only the model's for wherever the user last was. */
  function enter(degrees: number | null, blank?: boolean): void {
    const presentDeg = site ? declination.degrees : declination.typedDeg;
    change({ degrees, declinationDeg: presentDeg ?? declinationDeg }, blank);
  }

  function returnToModel(modelDeg: number): void {
    if (declination.doubt) declination.setTyped(null);
    change({ declinationDeg: modelDeg });
  }

  function chooseWay(chosen: Way): void {
    setWay(chosen);
    if (chosen === 'degrees' || north === 'magnetic') return;
    // Mountains are read from a luopan, whose needle is magnetic.
    const magnetic = value && inNorth(value, 'magnetic', declinationDeg);
    if (magnetic) onChange(magnetic, false);
    else change({ degrees: null, north: 'magnetic' }, true);
  }

  /** The north says what a typed number meant. A direction that came from elsewhere is converted instead. */
  function chooseNorth(chosen: North): void {
    const converted = value && !isAsTyped && inNorth(value, chosen, declinationDeg);
    if (converted) onChange(converted, false);
    else change({ north: chosen });
  }

  function answer(typed: number | null): void {
    setAnswering(true);
    declination.setTyped(typed);
    change({ declinationDeg: typed });
  }

  return (
    <View className="gap-2">
      <Choices
        bare
        tinted
        perRow={3}
        label={t('field.way')}
        options={ways.map((option) => ({ value: option, label: t(`field.${option}`) }))}
        value={way}
        onChange={chooseWay}
      />
      {way === 'degrees' ? (
        <NumberField
          label={label}
          unit="°"
          min={0}
          max={360}
          prepare={plainDegrees}
          value={isAsTyped ? draft.degrees : value && roundDegrees(value.degrees)}
          onChange={enter}
          error={error}
        />
      ) : (
        <MountainPicker degrees={value?.degrees ?? null} onChange={enter} error={error} />
      )}
      <NorthChoices value={north} onChange={chooseNorth} />
      {((converts && declinationDeg === null) || answering) && (
        <DeclinationField hint={t('declination.needed')} value={declinationDeg} onChange={answer} />
      )}
      {value && <Summary bearing={{ ...value, declinationDeg }} />}
      {converts && site && (
        <DeclinationDoubt usedDeg={declinationDeg} site={site} onCorrect={returnToModel} />
      )}
    </View>
  );
}
