import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/src/components/ui/Icon';
import { Sheet } from '@/src/components/ui/Sheet';
import { Touchable } from '@/src/components/ui/Touchable';
import { LoginControls } from './auth/LoginControls';
import type { StandIn } from './standIn';

/** A tab in the right margin that opens the controls of every stand-in. */
export function SimulatorPanel({ standIns }: { standIns: StandIn[] }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Simulator"
        hitSlop={{ left: 20 }}
        onPress={() => setOpen(true)}
        className="absolute right-0 top-[22%] w-6 items-end"
      >
        <View className="h-16 w-4 items-center justify-center rounded-l-lg bg-warning">
          <Icon name="flask" size={12} ink="onPrimary" />
        </View>
      </Touchable>
      {standIns.map(({ Shortcut }, at) => Shortcut && <Shortcut key={at} />)}
      {open && (
        <Sheet title="Simulator" onClose={() => setOpen(false)}>
          <LoginControls onSignedIn={() => setOpen(false)} />
          {standIns.map(({ Controls }, at) => Controls && <Controls key={at} />)}
        </Sheet>
      )}
    </>
  );
}
