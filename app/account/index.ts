import { phrase } from '@/src/services/language/translator';
import { lazyFrom, type AppFeature } from '../navigation/feature';
import { part } from '../navigation/parts';

export type AccountParams = {
  Profile: undefined;
  ChangePhone: undefined;
  Settings: undefined;
  MyData: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Licences: undefined;
};

const licencesPart = lazyFrom(() => import('./LicencesScreen'));

export const account: AppFeature<AccountParams> = {
  screens: {
    Profile: { path: 'profile', component: part('ProfileScreen') },
    ChangePhone: { path: 'profile/phone', component: part('ChangePhoneScreen') },
    Settings: { path: 'settings', component: part('PreferencesScreen') },
    MyData: { path: 'my-data', component: part('MyDataScreen') },
    DeleteAccount: { path: 'my-data/delete', component: part('DeleteAccountScreen') },
    About: { path: 'about', component: part('AboutScreen') },
    Licences: { path: 'about/licences', component: licencesPart('LicencesScreen') },
  },
  tab: {
    name: 'Me',
    path: 'me',
    icon: 'person',
    label: phrase('account', 'me'),
    component: part('MeScreen'),
  },
  entries: [
    {
      place: 'me',
      order: 60,
      icon: 'settings',
      label: phrase('account', 'settings.title'),
      hint: phrase('account', 'settings.hint'),
      route: 'Settings',
    },
    {
      place: 'me',
      order: 70,
      icon: 'shield-checkmark',
      label: phrase('account', 'data.title'),
      hint: phrase('account', 'data.hint'),
      route: 'MyData',
    },
    {
      place: 'me',
      order: 80,
      icon: 'information-circle',
      label: phrase('account', 'about.title'),
      hint: phrase('account', 'about.hint'),
      route: 'About',
    },
  ],
};
