import { asDataUri, makePicture } from '../../support/images';

/** A file for `pickPictures`. The options are those of `makePicture`. */
export async function pictureFile({ name = 'photo', format = 'jpeg', ...options } = {}) {
  const buffer = await makePicture({ format, ...options });
  return { name: `${name}.${format}`, mimeType: `image/${format}`, buffer };
}

/** Clicks what opens a picker, then chooses the given files, or that many pictures of different colours. */
export async function pickPictures(page, trigger, countOrFiles = 1) {
  const files = Array.isArray(countOrFiles)
    ? countOrFiles
    : Array.from({ length: countOrFiles }, (_, at) =>
        pictureFile({ name: `photo-${at + 1}`, colour: `hsl(${(150 + at * 40) % 360}, 40%, 50%)` }),
      );
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
  await chooser.setFiles(await Promise.all(files));
}

/** Takes a picture in through the app's own service, for flows that are about something else. Resolves to its ref. */
export async function addPicture(page, { use = 'photo', ...options } = {}) {
  return page.evaluate(
    ([uri, use]) => {
      const { state, session } = globalThis.ziwuSimulator.services;
      return state.get(session.accountAtom).images.add(uri, use);
    },
    [asDataUri(await makePicture(options)), use],
  );
}

/** The visible pictures whose files are on the device. */
export const loadedPictures = (scope) => scope.locator('img[src^="blob:"]').filter({ visible: true });
