import { jest } from '@jest/globals';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// jest-expo lacks Android's light sensor, which the package loads. The simulated sensors serve instead.
jest.mock('expo-sensors', () => ({}));
// On Android the picker needs its native dialogs as soon as it is imported.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  ...Object.fromEntries(['Circle', 'Marker', 'Polygon', 'Polyline', 'UrlTile'].map((name) => [name, name])),
}));

process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1';
