import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Place } from '@/src/contract/common';
import { CodedError } from '@/src/domain/errors';

/** An Android phone without Google's services may never answer. */
const PATIENCE_MS = 15_000;

/** Where the phone is. It shows the system's prompts only if `mayAsk`. */
export async function phonePlace(mayAsk: boolean): Promise<Place> {
  const { granted } = await (mayAsk ? requestForegroundPermissionsAsync() : getForegroundPermissionsAsync());
  if (!granted) throw new CodedError('compass.location_refused');

  // Without `maximumAge`, the web module takes a position of any age from the browser's cache.
  const options = { accuracy: Accuracy.High, mayShowUserSettingsDialog: mayAsk, maximumAge: 0 };
  return new Promise((resolve, reject) => {
    const fail = (cause?: unknown): void => reject(new CodedError('compass.no_location', {}, { cause }));
    const timer = setTimeout(fail, PATIENCE_MS);
    getCurrentPositionAsync(options)
      .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }), fail)
      .finally(() => clearTimeout(timer));
  });
}
