import { Platform } from 'react-native';

/** The web app calls the server that served it, unless told otherwise. A phone build must be told. */
export function apiOrigin(): string {
  const origin = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!origin && Platform.OS !== 'web')
    throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built.');
  return origin.replace(/\/+$/, '');
}
