import { useMemo } from 'react';
import type { Palette } from '@/constants/themes';
import type { Planar } from '@/src/domain/geodesy/plane';
import type { Size } from '@/src/domain/images/sizes';
import { labelsOf, type Label } from '@/src/domain/map/labels';
import type { BaseLayer } from '@/src/domain/map/layers';
import { sceneOf, type DotType, type Scene, type StrokeType } from '@/src/domain/map/scene';
import { viewportAt, type Camera, type Viewport } from '@/src/domain/shapes/viewport';
import type { MapContent } from '@/src/hooks/map/useMapContent';

/** What the plan, the phone's map and the browser's map are each given. */
export interface SurfaceProps {
  content: MapContent;
  size: Size;
  camera: Camera;
  onCamera(camera: Camera): void;
  onTap(at: Planar): void;
}

export interface BaseMapProps extends SurfaceProps {
  layer: BaseLayer;
  onLoad(): void;
  onFail(): void;
}

type Role = keyof Palette;

export const strokeLooks: Record<StrokeType, { ink: Role; width: number; fillOpacity: number }> = {
  polygon: { ink: 'primary', width: 2, fillOpacity: 0.14 },
  line: { ink: 'primary', width: 2, fillOpacity: 0 },
  axis: { ink: 'warning', width: 2, fillOpacity: 0 },
  facing: { ink: 'danger', width: 3, fillOpacity: 0 },
};

export const dotLooks: Record<DotType | 'live', { ring: Role; core: Role; radius: number }> = {
  point: { ring: 'surface', core: 'primary', radius: 5 },
  constructed: { ring: 'primary', core: 'surface', radius: 4 },
  place: { ring: 'surface', core: 'danger', radius: 7 },
  live: { ring: 'surface', core: 'position', radius: 8 },
};

export const labelLooks: Record<Label['rank'], { ink: Role; fontWeight: '400' | '600' }> = {
  building: { ink: 'text', fontWeight: '600' },
  point: { ink: 'text', fontWeight: '400' },
  length: { ink: 'secondary', fontWeight: '400' },
};

/** Pixels drawn beyond each edge, so that a drag uncovers no blank. */
export const OVERSCAN = 200;

export interface Drawing extends Scene {
  view: Viewport;
  labels: Label[];
}

export function useDrawing({
  content,
  camera,
  size,
}: Pick<SurfaceProps, 'content' | 'camera' | 'size'>): Drawing {
  return useMemo(() => {
    const view = viewportAt(camera, { width: size.width + 2 * OVERSCAN, height: size.height + 2 * OVERSCAN });
    const scene = sceneOf(content.shapes, view);
    return { ...scene, view, labels: labelsOf(content.shapes, content.names, scene, view, size.width) };
  }, [content, camera, size]);
}
