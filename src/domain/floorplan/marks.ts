import type { Bearing } from '@/src/contract/common';
import { clearDial, DIAL_REACH, faceMarks, facingMarks } from '../compass/dial';
import { dialColours } from '../compass/dialColours';
import { circlePath, filled, group, type Mark } from '../compass/drawing';
import { facingOn } from './alignment';
import { guideMarks, type Guides } from './guides';
import { discOf, type Overlay, type Projection } from './placement';

const AS_IT_IS: Projection = { x: 0, y: 0, scale: 1 };
const PENS_ACROSS = 700;

/** The centre and north, in the dial's open middle. */
export const hubMarks: readonly Mark[] = [
  filled(circlePath(15), dialColours.gold),
  filled(circlePath(10), dialColours.lacquer),
  group(
    [
      filled(`${circlePath(27)}M0 -50L20 -18H-20Z`, dialColours.needle),
      { kind: 'text', text: 'N', y: 12, turnDeg: 0, size: 34, fill: dialColours.ivory, font: 'sans' },
    ],
    { y: -250 },
  ),
];

export function guidesOf(overlay: Overlay, facing: Bearing | null): Guides {
  const { image, sectors, outline } = overlay;
  return { image, sectors, outline, facingDeg: facingOn(overlay, facing)?.degrees ?? null, pointer: null };
}

/** All that an overlay draws on its image, in the image's pixels. `facing` is the building's. */
export function overlayMarks(overlay: Overlay, facing: Bearing | null): Mark[] {
  const { image, rotationDeg, opacity } = overlay;
  const guides = guidesOf(overlay, facing);
  const { x, y, radius } = discOf(overlay, image, AS_IT_IS);
  const lit = guides.facingDeg === null ? [] : facingMarks(clearDial, guides.facingDeg);
  return [
    ...guideMarks(guides, overlay, AS_IT_IS, Math.max(image.width, image.height) / PENS_ACROSS).filter(
      ({ d }) => d,
    ),
    group([...faceMarks(clearDial), ...lit, ...hubMarks], {
      x,
      y,
      scale: radius / DIAL_REACH,
      turnDeg: rotationDeg,
      opacity,
    }),
  ];
}
