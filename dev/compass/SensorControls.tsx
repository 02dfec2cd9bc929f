import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Choices } from '@/src/components/ui/Choices';
import { NumberField } from '@/src/components/ui/NumberField';
import { Section } from '@/src/components/ui/Section';
import { SliderField } from '@/src/components/ui/SliderField';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { formatDegrees, roundDegrees } from '@/src/domain/bearings/angles';
import { calibrationOf } from '@/src/domain/compass/trust';
import type { SimulatedSensors } from './simulatedSensors';

const accuracies = { good: { level: 3 }, poor: { level: 1 }, unknown: null };

export function SensorControls({
  sensors: { state, settingsAtom, set },
}: {
  sensors: SimulatedSensors;
}): ReactNode {
  const { source, headingDeg, pitchDeg, noiseUt, accuracy, nearSteel } = useAtomValue(settingsAtom, {
    store: state,
  });
  return (
    <Section title="Motion sensors">
      <Choices
        bare
        label="Motion sensors"
        options={[
          { value: 'simulated', label: 'Simulated' },
          { value: 'silent', label: 'No sensor' },
          { value: 'device', label: 'This device' },
        ]}
        value={source}
        onChange={(chosen) => set({ source: chosen })}
      />
      {source === 'simulated' && (
        <>
          <NumberField
            label="Simulated heading"
            unit="° magnetic"
            min={0}
            max={360}
            value={headingDeg}
            onChange={(typed) => typed !== null && set({ headingDeg: typed })}
          />
          <SliderField
            label="Turn"
            valueText={formatDegrees(headingDeg)}
            value={headingDeg}
            min={0}
            max={359.9}
            step={0.1}
            onChange={(degrees) => set({ headingDeg: roundDegrees(degrees) })}
          />
          <SliderField
            label="Tilt"
            valueText={formatDegrees(pitchDeg)}
            value={pitchDeg}
            min={0}
            max={120}
            step={1}
            onChange={(degrees) => set({ pitchDeg: degrees })}
          />
          <Choices
            label="Calibration"
            options={[
              { value: 'good', label: 'Good' },
              { value: 'poor', label: 'Poor' },
              { value: 'unknown', label: 'Unknown' },
            ]}
            value={calibrationOf(accuracy)}
            onChange={(calibration) => set({ accuracy: accuracies[calibration] })}
          />
          <SwitchRow
            label="1 µT of noise"
            value={noiseUt > 0}
            onChange={(noisy) => set({ noiseUt: noisy ? 1 : 0 })}
          />
          <SwitchRow label="Steel nearby" value={nearSteel} onChange={(near) => set({ nearSteel: near })} />
        </>
      )}
    </Section>
  );
}
