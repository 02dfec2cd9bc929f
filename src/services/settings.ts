import type { Preset, Scheme } from '@/constants/themes';
import type { North } from '@/src/contract/common';
import type { Language } from './language/languages';
import type { Slot } from './storage/savedValues';

/** Null follows the device. */
export const languageSetting: Slot<Language | null> = { key: 'settings.language', initial: null };
export const schemeSetting: Slot<Scheme | null> = { key: 'settings.scheme', initial: null };
export const presetSetting: Slot<Preset> = { key: 'settings.preset', initial: 'jade' };
export const northSetting: Slot<North> = { key: 'settings.north', initial: 'magnetic' };
export const areaInMuSetting: Slot<boolean> = { key: 'settings.areaInMu', initial: false };
export const introducedSetting: Slot<boolean> = { key: 'settings.introduced', initial: false };
