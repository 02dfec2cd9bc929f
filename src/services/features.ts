import type { AccountCore, CoreAdapters } from './core';
import { createClassicsService, type ClassicsAdapters, type ClassicsService } from './classics';
import { createCompassService, type CompassAdapters, type CompassService } from './compass';
import { createExportService, type ExportAdapters, type ExportService } from './export';
import { createFloorplanService, type FloorplanAdapters, type FloorplanService } from './floorplan';
import { createImagesService, type ImagesAdapters, type ImagesService } from './images';
import { createMapService, type MapAdapters, type MapService } from './map';
import { createMembershipService, type MembershipAdapters, type MembershipService } from './membership';
import { createRtkService, type RtkAdapters, type RtkService } from './rtk';
import { createSupportService, type SupportService } from './support';
import { createSurveyService, type SurveyAdapters, type SurveyService } from './survey';
import { createSyncService, type SyncAdapters, type SyncService } from './sync';

/** Every outside capability. An entry point hands in real ones or stand-ins. */
export interface Adapters {
  core: CoreAdapters;
  classics: ClassicsAdapters;
  compass: CompassAdapters;
  export: ExportAdapters;
  floorplan: FloorplanAdapters;
  images: ImagesAdapters;
  map: MapAdapters;
  membership: MembershipAdapters;
  rtk: RtkAdapters;
  survey: SurveyAdapters;
  sync: SyncAdapters;
}

export interface Account extends AccountCore {
  classics: ClassicsService;
  compass: CompassService;
  export: ExportService;
  floorplan: FloorplanService;
  images: ImagesService;
  map: MapService;
  membership: MembershipService;
  rtk: RtkService;
  support: SupportService;
  survey: SurveyService;
  sync: SyncService;
}

export function addFeatures(core: AccountCore, adapters: Adapters): Account {
  const images = createImagesService(core, adapters.images);
  return {
    ...core,
    classics: createClassicsService(core, adapters.classics),
    compass: createCompassService(core, adapters.compass),
    export: createExportService(adapters.export),
    floorplan: createFloorplanService(core, adapters.floorplan),
    images,
    map: createMapService(core, adapters.map),
    membership: createMembershipService(core, adapters.membership),
    rtk: createRtkService(core, adapters.rtk),
    support: createSupportService(core, images),
    survey: createSurveyService(core, adapters.survey),
    sync: createSyncService(core, images, adapters.sync),
  };
}
