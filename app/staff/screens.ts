export { ActivityScreen } from './ActivityScreen';
export { HubScreen } from './HubScreen';
