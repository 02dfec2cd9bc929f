export { AccountSyncPill } from '@/src/components/sync/SyncPill';
export { SyncScreen } from './SyncScreen';
