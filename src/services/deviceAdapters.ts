import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { apiOrigin } from './api/apiOrigin';
import { newId } from './deviceCrypto';
import type { Adapters } from './features';
import { deviceFiles } from './files/deviceFiles';
import { shareFile } from './files/shareFile';
import { devicePresence } from './presence/devicePresence';
import { deviceSecrets } from './storage/deviceSecrets';
import { classicsAdapters } from './classics/adapters';
import { compassAdapters } from './compass/adapters';
import { exportAdapters } from './export/adapters';
import { floorplanAdapters } from './floorplan/adapters';
import { imagesAdapters } from './images/adapters';
import { mapAdapters } from './map/adapters';
import { membershipAdapters } from './membership/adapters';
import { rtkAdapters } from './rtk/adapters';
import { surveyAdapters } from './survey/adapters';
import { syncAdapters } from './sync/adapters';

/** The real adapters of the platform that this bundle is for. */
export function deviceAdapters(): Adapters {
  return {
    core: {
      apiOrigin: apiOrigin(),
      storage: AsyncStorage,
      secrets: deviceSecrets,
      files: deviceFiles,
      shareFile,
      presence: devicePresence,
      languageTags: getLocales().map((locale) => locale.languageTag),
      newId,
    },
    classics: classicsAdapters,
    compass: compassAdapters,
    export: exportAdapters,
    floorplan: floorplanAdapters,
    images: imagesAdapters,
    map: mapAdapters,
    membership: membershipAdapters,
    rtk: rtkAdapters,
    survey: surveyAdapters,
    sync: syncAdapters,
  };
}
