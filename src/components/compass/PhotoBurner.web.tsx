import { useImperativeHandle, type ReactNode } from 'react';
import { SERIF_FAMILY, type Mark } from '@/src/domain/compass/drawing';
import { toRadians } from '@/src/domain/geodesy/angles';
import { BURNED_QUALITY, type Burner, type PhotoBurnerProps } from './burner';

const SERIF = `${SERIF_FAMILY}, serif`;

function paint(pen: CanvasRenderingContext2D, mark: Mark): void {
  pen.save();
  if (mark.kind === 'path') {
    const path = new Path2D(mark.d);
    pen.fillStyle = mark.fill ?? 'transparent';
    pen.strokeStyle = mark.stroke ?? 'transparent';
    pen.lineWidth = mark.strokeWidth ?? 1;
    pen.fill(path);
    pen.stroke(path);
  } else if (mark.kind === 'text') {
    pen.rotate(toRadians(mark.turnDeg));
    pen.font = mark.font === 'serif' ? `${mark.size}px ${SERIF}` : `bold ${mark.size}px sans-serif`;
    pen.textAlign = 'center';
    pen.fillStyle = mark.fill;
    pen.fillText(mark.text, 0, mark.y);
  } else if (mark.kind === 'glyphs') {
    pen.font = `${mark.size}px ${SERIF}`;
    pen.fillStyle = mark.fill;
    const origin = pen.getTransform();
    for (const { character, x, y, turnDeg } of mark.glyphs) {
      pen.setTransform(origin.translate(x, y).rotate(turnDeg));
      pen.fillText(character, 0, 0);
    }
  } else {
    pen.translate(mark.x, mark.y);
    pen.rotate(toRadians(mark.turnDeg));
    pen.scale(mark.scale, mark.scale);
    pen.globalAlpha *= mark.opacity;
    for (const part of mark.marks) paint(pen, part);
  }
  pen.restore();
}

const burn: Burner['burn'] = async ({ uri }, stamp, { foot = 0 } = {}) => {
  const photo = new Image();
  photo.src = uri;
  await photo.decode();

  const size = { width: photo.width, height: photo.height };
  const canvas = Object.assign(document.createElement('canvas'), {
    ...size,
    height: Math.round(size.height * (1 + foot)),
  });
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas');
  pen.drawImage(photo, 0, 0);
  for (const mark of stamp(size)) paint(pen, mark);
  return canvas.toDataURL('image/jpeg', BURNED_QUALITY);
};

export function PhotoBurner({ ref }: PhotoBurnerProps): ReactNode {
  useImperativeHandle(ref, () => ({ burn }), []);
  return null;
}
