export { ArCompassScreen } from './ArCompassScreen';
export { CompassScreen } from './CompassScreen';
export { DeclinationScreen } from './DeclinationScreen';
export { ReadingRow } from './ReadingRow';
export { ReadingScreen } from './ReadingScreen';
