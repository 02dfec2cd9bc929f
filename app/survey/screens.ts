export { RecordRow } from '@/src/components/survey/RecordRow';
export { MeasureScreen } from './MeasureScreen';
export { RecordScreen } from './RecordScreen';
export { StakeoutScreen } from './StakeoutScreen';
export { TwoPointFacingScreen } from './TwoPointFacingScreen';
export { WalkToPointScreen } from './WalkToPointScreen';
