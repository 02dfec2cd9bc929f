import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/src/components/ui/Button';
import { Choices } from '@/src/components/ui/Choices';
import { Field } from '@/src/components/ui/Field';
import { Wrap } from '@/src/components/ui/Section';
import { formatNumber } from '@/src/domain/text/numbers';
import { useSettings } from './settings';
import type { SimulatedReceiver } from './simulatedReceiver';

const steps = [
  { value: 0.01, label: '1 cm' },
  { value: 0.1, label: '10 cm' },
  { value: 1, label: '1 m' },
  { value: 10, label: '10 m' },
];

const rows = [
  [
    { label: 'Down', icon: 'remove', axis: 'u', sign: -1 },
    { label: 'North', icon: 'arrow-up', axis: 'n', sign: 1 },
    { label: 'Up', icon: 'add', axis: 'u', sign: 1 },
  ],
  [
    { label: 'West', icon: 'arrow-back', axis: 'e', sign: -1 },
    { label: 'South', icon: 'arrow-down', axis: 'n', sign: -1 },
    { label: 'East', icon: 'arrow-forward', axis: 'e', sign: 1 },
  ],
] as const;

export function WalkPad({ receiver }: { receiver: SimulatedReceiver }): ReactNode {
  const { offset } = useSettings(receiver);
  const [stepM, setStepM] = useState(10);
  const where = `E ${formatNumber(offset.e, 2)}  N ${formatNumber(offset.n, 2)}  U ${formatNumber(offset.u, 2)}`;
  return (
    <Field label={`Walk · ${where}`}>
      <View className="gap-2">
        {rows.map((row, at) => (
          <Wrap key={at}>
            {row.map(({ label, icon, axis, sign }) => (
              <Button
                key={label}
                variant="secondary"
                icon={icon}
                label={label}
                onPress={() => receiver.set({ offset: { ...offset, [axis]: offset[axis] + sign * stepM } })}
                className="grow basis-[28%]"
              />
            ))}
          </Wrap>
        ))}
        <Choices bare label="Step" options={steps} value={stepM} onChange={setStepM} />
      </View>
    </Field>
  );
}
