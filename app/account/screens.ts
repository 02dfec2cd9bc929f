export { AboutScreen } from './AboutScreen';
export { ChangePhoneScreen } from './ChangePhoneScreen';
export { DeleteAccountScreen } from './DeleteAccountScreen';
export { MeScreen } from './MeScreen';
export { MyDataScreen } from './MyDataScreen';
export { PreferencesScreen } from './PreferencesScreen';
export { ProfileScreen } from './ProfileScreen';
