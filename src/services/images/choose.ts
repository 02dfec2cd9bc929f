import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { CodedError } from '@/src/domain/errors';
import type { PickedFile, PickOptions, PickSource } from './sources';

function filesOf({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? undefined,
    mimeType,
  }));
}

/** The photo library and the file picker run outside the app, so they need no permission. */
const pickers: Record<PickSource, (options: Required<PickOptions>) => Promise<PickedFile[]>> = {
  camera: () => launchCameraAsync().then(filesOf),
  library: ({ limit }) =>
    launchImageLibraryAsync({
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }).then(filesOf),
  files: async ({ limit, otherTypes }) =>
    (await getDocumentAsync({ type: ['image/*', ...otherTypes], multiple: limit > 1, base64: false }))
      .assets ?? [],
};

export async function choose(
  source: PickSource,
  { limit = 1, otherTypes = [] }: PickOptions = {},
): Promise<PickedFile[]> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new CodedError('images.camera_denied');
  }
  return pickers[source]({ limit, otherTypes }).catch((cause: unknown) => {
    throw new CodedError(source === 'camera' ? 'images.no_camera' : 'images.unsupported', {}, { cause });
  });
}
