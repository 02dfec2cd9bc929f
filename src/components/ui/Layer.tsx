import { atom, useAtom } from 'jotai';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const FADE = { toValue: 1, duration: 180, useNativeDriver: true };

export interface LayerProps {
  label: string;
  /** Android's Back, the Escape key, and VoiceOver's scrub. */
  onDismiss(): void;
  /** Appears and goes without a fade. */
  sudden?: boolean;
  /** For a layer that opens a system picker or the share sheet. It must not be inside another layer. */
  opensPicker?: boolean;
  children: ReactNode;
}

const openLayersAtom = atom<number[]>([]);
let layersMade = 0;

function useIsCovered(): boolean {
  const [serial] = useState(() => layersMade++);
  const [open, setOpen] = useAtom(openLayersAtom);
  useEffect(() => {
    setOpen((serials) => [...serials, serial]);
    return () => setOpen((serials) => serials.filter((other) => other !== serial));
  }, [serial, setOpen]);
  return open.some((other) => other > serial);
}

function WindowLayer({ onDismiss, sudden, children }: LayerProps): ReactNode {
  const [opacity] = useState(() => new Animated.Value(sudden ? 1 : 0));
  useLayoutEffect(() => {
    Keyboard.dismiss();
    Animated.timing(opacity, FADE).start();
  }, [opacity]);

  return (
    // Touches bubble through React's tree, and would otherwise reach whatever the layer is rendered in.
    <View className="absolute" onStartShouldSetResponder={() => true}>
      <FullWindowOverlay>
        <Animated.View style={{ flex: 1, opacity }} onAccessibilityEscape={onDismiss}>
          {children}
        </Animated.View>
      </FullWindowOverlay>
    </View>
  );
}

/**
 * Covers the whole window for as long as it is rendered, the newest on top. iOS runs one modal transition
 * at a time and drops the rest, so two modals that close together leave one stuck over the app. A layer
 * there is therefore a plain view on the window, which would also cover the system's pickers.
 */
export function Layer(props: LayerProps): ReactNode {
  const { label, onDismiss, sudden, opensPicker, children } = props;
  const covered = useIsCovered();
  if (Platform.OS === 'ios' && !opensPicker) return <WindowLayer {...props} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={sudden ? 'none' : 'fade'}
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
