import type { Adapters } from '@/src/services/features';
import type { StandIn } from '../standIn';
import { SensorControls } from './SensorControls';
import { simulateSensors } from './simulatedSensors';

export function compassStandIn({ compass }: Adapters): StandIn {
  const sensors = simulateSensors(compass.sensors);
  return {
    adapters: { compass: { ...compass, sensors } },
    Controls: () => <SensorControls sensors={sensors} />,
    handles: { sensors },
  };
}
