import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { textScale } from './typeface';

/** Beyond this text size, labels would take a second row from the page. */
const LABELLED_UP_TO = 1.35;

interface DockProps {
  label: string;
  /** For a bar that something in progress has put there. */
  active?: boolean;
  children: ReactNode;
}

/** A bar under the page. */
export function Dock({ label, active, children }: DockProps): ReactNode {
  return (
    <View
      role="toolbar"
      aria-label={label}
      className={`mx-2 mb-2 sm:mx-4 flex-row flex-wrap items-center justify-center rounded-xl border bg-surface px-1 ${active ? 'border-primary' : 'border-border'}`}
    >
      {children}
    </View>
  );
}

interface DockButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function DockButton({ icon, label, onPress }: DockButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-14 min-w-11 grow items-center justify-center gap-0.5 px-1 py-1"
    >
      <Icon name={icon} size={22} />
      {textScale() <= LABELLED_UP_TO && (
        <Text variant="caption" ink="secondary">
          {label}
        </Text>
      )}
    </Touchable>
  );
}
