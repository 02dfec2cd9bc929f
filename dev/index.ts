import { registerRootComponent } from 'expo';
import { deviceAdapters } from '@/src/services/deviceAdapters';
import { createDevApp } from './createDevApp';

const { App, simulator } = createDevApp(deviceAdapters());
Object.assign(globalThis, { ziwuSimulator: simulator });
registerRootComponent(App);
