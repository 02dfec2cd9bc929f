import { useMemo, useState } from 'react';
import type { Size } from '@/src/domain/images/sizes';
import { fittedCamera } from '@/src/domain/map/camera';
import { verticesOf } from '@/src/domain/shapes/shape';
import type { Camera } from '@/src/domain/shapes/viewport';
import type { MapContent } from './useMapContent';

/** The view fits the content until the user moves it. Null fits it again. */
export function useMapCamera(
  { shapes }: MapContent,
  size: Size,
  subject: string,
): [Camera, (camera: Camera | null) => void] {
  const fitted = useMemo(() => fittedCamera(verticesOf(shapes), size), [shapes, size]);
  const [moved, setMoved] = useState<Camera | null>(null);
  const [seen, setSeen] = useState(subject);
  if (subject !== seen) {
    setSeen(subject);
    setMoved(null);
  }
  return [moved ?? fitted, setMoved];
}
