export { nearestFirst } from '@/src/domain/ntrip/sourceTable';
export { fetchSourceTable } from './ntripClient';
export { startSession } from './session';
