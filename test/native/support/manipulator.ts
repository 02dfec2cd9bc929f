import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

/** For a test that mocks `manipulate`. Every source is 4000 by 3000 pixels. Returns what gets saved. */
export function standInForManipulator() {
  const saved = [];
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = { width: 4000, height: 3000 };
    const release = () => undefined;
    async function saveAsync({ format }) {
      const file = new File(Paths.cache, `saved.${format}`);
      file.write(new Uint8Array([1, 2, 3]));
      saved.push({ format, ...size });
      return { uri: file.uri, ...size };
    }
    return {
      release,
      renderAsync: async () => ({ ...size, release, saveAsync }),
      resize(wanted) {
        size = wanted;
        return this;
      },
    };
  });
  return saved;
}
