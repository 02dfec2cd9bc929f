import type { Bearing } from '@/src/contract/common';
import { trigrams } from '../bearings/trigrams';
import { captionLine } from '../compass/caption';
import { DIAL_REACH, faceMarks, facingMarks, type DialDesign } from '../compass/dial';
import { dialColours } from '../compass/dialColours';
import { boxPath, circlePath, filled, group, type Mark } from '../compass/drawing';
import type { Size } from '../images/sizes';
import { facingOn } from './alignment';
import { guideMarks, type Guides } from './guides';
import { AS_IT_IS, discOf, type Overlay } from './placement';

const PENS_ACROSS = 700;

/** One ring only, which hides the least of a plan. */
export const planDial: DialDesign = { rings: ['earth'], clear: true, solid: true };

const northBadge: Mark[] = [
  filled(`${circlePath(27)}M0 -50L20 -18H-20Z`, dialColours.needle),
  { kind: 'text', text: 'N', y: 12, turnDeg: 0, size: 34, fill: dialColours.ivory, font: 'sans' },
];

const palaceNames = trigrams.map(({ name }, at): Mark => ({
  kind: 'text',
  text: name,
  y: -272,
  turnDeg: at * 45,
  size: 52,
  fill: dialColours.cinnabar,
  font: 'serif',
}));

/** What lies in the dial's open middle: its centre, north, and the names of eight sectors. */
export function hubMarks(sectors: number): Mark[] {
  const named = sectors === trigrams.length;
  return [
    filled(circlePath(15), dialColours.gold),
    filled(circlePath(10), dialColours.lacquer),
    group(northBadge, { y: named ? -205 : -272 }),
    ...(named ? palaceNames : []),
  ];
}

export function guidesOf(overlay: Overlay, facing: Bearing | null): Guides {
  const { image, sectors, outline } = overlay;
  return { image, sectors, outline, facingDeg: facingOn(overlay, facing)?.degrees ?? null, pointer: null };
}

/** All that an overlay draws on its image, in the image's pixels. `facing` is the building's. */
export function overlayMarks(overlay: Overlay, facing: Bearing | null): Mark[] {
  const { image, rotationDeg, opacity } = overlay;
  const guides = guidesOf(overlay, facing);
  const { x, y, radius } = discOf(overlay, image, AS_IT_IS);
  const lit = guides.facingDeg === null ? [] : facingMarks(planDial, guides.facingDeg);
  return [
    ...guideMarks(guides, overlay, AS_IT_IS, Math.max(image.width, image.height) / PENS_ACROSS).filter(
      ({ d }) => d,
    ),
    group([...faceMarks(planDial), ...lit, ...hubMarks(overlay.sectors)], {
      x,
      y,
      scale: radius / DIAL_REACH,
      turnDeg: rotationDeg,
      opacity,
    }),
  ];
}

/** A band under an image, so that a title and its lines hide none of the plan. */
export function footOf(
  { width, height }: Size,
  title: string,
  lines: string[],
): { depth: number; marks: Mark[] } {
  const em = width / 42;
  const depth = em * (3 + lines.length * 1.5);
  const caption = [
    { ...captionLine(title, 1.9 * em, 1.2 * em, width), fill: dialColours.gold },
    ...lines.map((line, at) => captionLine(line, (3.5 + at * 1.5) * em, em, width)),
  ];
  return {
    depth,
    marks: [
      filled(boxPath(0, height, width, depth + 1), dialColours.lacquer),
      group(caption, { x: width / 2, y: height }),
    ],
  };
}
