import type { ImageRef } from '@/src/contract/images';
import { marksSvg } from '@/src/domain/compass/dialSvg';
import type { DossierBuilding } from '@/src/domain/export/dossier';
import { markup, type Content } from '@/src/domain/export/markup';
import { overlayMarks } from '@/src/domain/floorplan/marks';
import { formatMinute } from '@/src/domain/text/dates';
import { legendOf } from '../../floorplan/legend';
import type { Job } from '../job';
import { dotted } from '../words';
import { footnote, heading, inBlocks, whole } from './parts';

/** In pixels: about 300 an inch at half a page's width, and at all of it. */
const PHOTO_SIDE = 1000;
const PLAN_SIDE = 2000;
const TALLEST_PLAN_MM = 200;

interface Photo {
  image: ImageRef;
  caption: string;
}

export const pictureCount = ({ photos, readings, overlays }: DossierBuilding): number =>
  photos.length + readings.filter(({ image }) => image).length + overlays.length;

function photosOf({ photos, readings }: DossierBuilding, { words: { t, bearings } }: Job): Photo[] {
  return [
    ...photos.map(({ image, caption }, at) => ({
      image,
      caption: dotted(t('projects:photos.numbered', { number: at + 1 }), caption),
    })),
    ...readings.flatMap(({ image, takenAt, facing, note }) =>
      image ? { image, caption: dotted(formatMinute(takenAt), bearings.bearing(facing), note) } : [],
    ),
  ];
}

async function photoSection(part: DossierBuilding, job: Job): Promise<Content> {
  const figures = await job.pacer.each(photosOf(part, job), async ({ image, caption }) => {
    const uri = await job.pictureOf(image, PHOTO_SIDE);
    return uri && markup`<figure><img src="${uri}" alt=""><figcaption>${caption}</figcaption></figure>`;
  });
  return inBlocks(figures.filter(Boolean), 2).map((pair, at) =>
    whole(
      at === 0 && heading(3, job.words.t('projects:photos.title')),
      markup`<div class="photos">${pair}</div>`,
    ),
  );
}

function overlaySections({ overlays, building: { facing } }: DossierBuilding, job: Job): Promise<Content> {
  const { t, floorplan, bearings } = job.words;
  return job.pacer.each(overlays, async (overlay) => {
    const uri = await job.pictureOf(overlay.image, PLAN_SIDE);
    if (!uri) return null;
    const { width, height } = overlay.image;
    const dial = marksSvg(overlayMarks(overlay, facing), `0 0 ${width} ${height}`);
    const widestMm = Math.ceil((TALLEST_PLAN_MM * width) / height);
    return whole(
      heading(3, overlay.name, t('projects:kind.overlay')),
      markup`<div class="overlay" style="max-width: ${widestMm}mm"><img src="${uri}" alt="">${dial}</div>`,
      footnote(legendOf(overlay, facing, floorplan, bearings).join('\n')),
    );
  });
}

export async function pictureSections(part: DossierBuilding, job: Job): Promise<Content> {
  return [await photoSection(part, job), await overlaySections(part, job)];
}
