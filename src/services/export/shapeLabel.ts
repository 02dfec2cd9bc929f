import type { Shape } from '@/src/domain/shapes/shape';
import type { ExportWords } from './words';

/** A shape's name in CAD and GIS, with what someone who sees nothing else of it should know. */
export function shapeLabel(shape: Shape, { t, bearings }: ExportWords): string {
  const { name } = shape;
  if ('azimuthDeg' in shape)
    return `${name} ${bearings.bearing({ degrees: shape.azimuthDeg, north: 'true' })}`;
  if (shape.type === 'place') return t('label.rough', { name });
  return shape.type === 'point' && shape.constructed ? t('label.constructed', { name }) : name;
}
