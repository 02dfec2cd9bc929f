import type { ImageRef } from '@/src/contract/images';
import type { DossierBuilding } from '@/src/domain/export/dossier';
import { markup, type Content } from '@/src/domain/export/markup';
import { formatMinute } from '@/src/domain/text/dates';
import type { Job } from '../job';
import { dotted } from '../words';
import { heading, inBlocks, whole } from './parts';

/** In pixels: about 300 an inch at half a page's width. */
const PHOTO_SIDE = 1000;

interface Photo {
  image: ImageRef;
  caption: string;
}

export const pictureCount = ({ photos, readings }: DossierBuilding): number =>
  photos.length + readings.filter(({ image }) => image).length;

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

export async function pictureSections(part: DossierBuilding, job: Job): Promise<Content> {
  return [await photoSection(part, job)];
}
