import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { MapAdapters } from '.';

export const mapAdapters = Platform.select<MapAdapters>({
  // Apple's imagery is left out: whether it is shifted depends on where the phone is, not on what it shows.
  ios: { hasMapView: true, phoneLayers: [{ kind: 'street', datum: 'mainland' }] },
  android: {
    // Google's map view crashes without a key, even when it only draws other tiles.
    hasMapView: Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
    phoneLayers: [
      { kind: 'street', datum: 'mainland' },
      { kind: 'satellite', datum: 'wgs84' },
    ],
  },
  default: { hasMapView: true, phoneLayers: [] },
});
