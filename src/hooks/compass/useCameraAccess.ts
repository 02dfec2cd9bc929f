import { Camera } from 'expo-camera';
import { useAtomValue } from 'jotai';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAccount } from '../useServices';

export interface CameraAccess {
  state: 'asking' | 'granted' | 'denied' | 'failed';
  /** Asks again, where the system still allows that. */
  ask(): void;
  /** For a camera that is allowed but does not start. */
  fail(): void;
}

/** Asks for the camera once, and looks again whenever the user comes back, perhaps from the system's settings. */
export function useCameraAccess(): CameraAccess {
  const inForeground = useAtomValue(useAccount().foregroundAtom);
  const [state, setState] = useState<CameraAccess['state']>('asking');
  const asked = useRef(false);

  const settle = useCallback((answer: Promise<{ granted: boolean }>) => {
    answer.then(
      ({ granted }) => setState(granted ? 'granted' : 'denied'),
      () => setState('failed'),
    );
  }, []);

  useEffect(() => {
    if (!inForeground) return;
    settle(asked.current ? Camera.getCameraPermissionsAsync() : Camera.requestCameraPermissionsAsync());
    asked.current = true;
  }, [inForeground, settle]);

  return { state, ask: () => settle(Camera.requestCameraPermissionsAsync()), fail: () => setState('failed') };
}
