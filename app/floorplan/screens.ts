export { FloorPlanScreen } from './FloorPlanScreen';
export { OverlayRow } from './OverlayRow';
export { OverlayScreen } from './OverlayScreen';
