export interface SerialService {
  service: string;
  /** The characteristic that carries the receiver's output. */
  notify: string;
  write: string;
}

const standard = (short: string): string => `0000${short}-0000-1000-8000-00805f9b34fb`;
const nordic = (short: string): string => `6e40${short}-b5a3-f393-e0a9-e50e24dcca9e`;
const ublox = (short: string): string => `2456e1b9-26e2-8f83-e744-f34f01e9${short}`;
const microchip = (rest: string): string => `49535343-${rest}`;

/** Bluetooth LE has no serial profile, so each maker of radios has a service of its own. */
export const SERIAL_SERVICES: SerialService[] = [
  { service: nordic('0001'), notify: nordic('0003'), write: nordic('0002') },
  { service: standard('ffe0'), notify: standard('ffe1'), write: standard('ffe1') },
  { service: ublox('d701'), notify: ublox('d703'), write: ublox('d703') },
  {
    service: microchip('fe7d-4ae5-8fa9-9fafd205e455'),
    notify: microchip('1e4d-4bd9-ba61-23c647249616'),
    write: microchip('8841-43f4-a8d4-ecbe34729bb3'),
  },
  { service: standard('fff0'), notify: standard('fff1'), write: standard('fff2') },
];
