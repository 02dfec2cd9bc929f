import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Presence } from './presence';

export const devicePresence: Presence = {
  watchOnline(tell) {
    // Left on, the reachability check would poll a third party's address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => tell(isConnected !== false));
  },
  watchForeground(tell) {
    AppState.addEventListener('change', (status) => tell(status !== 'background'));
  },
};
