import { titleOf } from '@/src/domain/export/dossier';
import { markup, type Markup } from '@/src/domain/export/markup';
import type { Format } from '../job';
import { buildingChapter } from '../report/building';
import { frontPage } from '../report/front';
import { pictureCount } from '../report/pictures';
import { studyChapters } from '../report/study';
import { styleSheet } from '../report/styles';

export const pdf: Format = {
  mimeType: 'application/pdf',
  switches: ['pictures', 'study'],
  printed: true,
  async write(job) {
    const { dossier, options, pacer, printer, words } = job;
    const title = titleOf(dossier);
    // Without the typeface, the dial is set in the system's serif.
    const serifUri = await printer.serifUri().catch(() => null);
    if (options.pictures) for (const part of dossier.buildings) pacer.expect(pictureCount(part));
    const chapters: Markup[] = [];
    for (const part of dossier.buildings) chapters.push(await buildingChapter(part, job));

    return markup`<!doctype html>
<html lang="${words.language}">
<head>
<meta charset="utf-8">
<title>${title}</title>
<style>${styleSheet(title, words.language, serifUri)}</style>
</head>
<body>${frontPage(job)}${chapters}${options.study && studyChapters(job)}</body>
</html>`.source;
  },
};
