import type { NtripProfile, RtkDevice } from '@/src/contract/rtk';
import type { Slot } from '../storage/savedValues';

export const noticeReadSlot: Slot<boolean> = { key: 'rtk.noticeRead', initial: false };

export const devicesSlot: Slot<RtkDevice[]> = { key: 'rtk.devices', initial: [] };
/** The receiver in use, which the next start connects to again. Disconnecting clears it. */
export const deviceIdSlot: Slot<string | null> = { key: 'rtk.deviceId', initial: null };

export const profilesSlot: Slot<NtripProfile[]> = { key: 'rtk.profiles', initial: [] };
/** Null when the receiver has a correction link of its own. */
export const profileIdSlot: Slot<string | null> = { key: 'rtk.profileId', initial: null };
