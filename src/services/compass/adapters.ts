import type { CompassAdapters } from '.';
import { deviceSensors } from './deviceSensors';

export const compassAdapters: CompassAdapters = {
  sensors: deviceSensors,
  locate: async (mayAsk) => (await import('./phonePlace')).phonePlace(mayAsk),
};
