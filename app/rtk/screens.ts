export { PoleHeightSheet } from '@/src/components/rtk/PoleHeightSheet';
export { RtkConnectScreen } from './RtkConnectScreen';
