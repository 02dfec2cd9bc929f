import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { Camera } from '@/src/domain/shapes/viewport';

/**
 * Joins a view that moves by itself to the camera that the screen holds. The view calls the result
 * when it has moved, and `moveTo` is called only for a camera that came from somewhere else.
 */
export function useCameraLink(
  camera: Camera,
  onCamera: (camera: Camera) => void,
  moveTo: (camera: Camera) => void,
): (camera: Camera) => void {
  const [reported] = useState(() => new WeakSet<Camera>());
  const follow = useEffectEvent(moveTo);

  useEffect(() => {
    if (!reported.has(camera)) follow(camera);
  }, [camera, reported]);

  return useCallback(
    (moved) => {
      reported.add(moved);
      onCamera(moved);
    },
    [reported, onCamera],
  );
}
