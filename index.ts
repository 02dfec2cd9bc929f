import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { createServices } from '@/src/services/createServices';
import { deviceAdapters } from '@/src/services/deviceAdapters';

registerRootComponent(createApp(createServices(deviceAdapters())));
