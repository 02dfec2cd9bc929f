import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, so a gloved thumb can hit it. */
export function SwitchRow({ label, detail, value, onChange, disabled }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3 rounded-lg border border-border bg-surface px-3 py-2"
    >
      <View className="flex-1">
        <Text weight="medium">{label}</Text>
        {!!detail && (
          <Text variant="small" ink="secondary">
            {detail}
          </Text>
        )}
      </View>
      <View className={`w-12 rounded-full p-1 ${value ? 'items-end bg-primary' : 'items-start bg-outline'}`}>
        <View className="h-5 w-5 rounded-full bg-surface" />
      </View>
    </Touchable>
  );
}
