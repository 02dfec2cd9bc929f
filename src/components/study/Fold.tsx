import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A line that opens to show more. */
export function Fold({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <View className={`gap-2 border-t border-border ${open ? '' : '-mb-3'}`}>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-11 flex-row items-center gap-2"
      >
        <Text variant="small" weight="medium" ink="primary" className="flex-1">
          {label}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {open && children}
    </View>
  );
}
