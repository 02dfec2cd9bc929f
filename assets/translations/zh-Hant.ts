import account from './account/zh-Hant.json';
import auth from './auth/zh-Hant.json';
import bearings from './bearings/zh-Hant.json';
import classics from './classics/zh-Hant.json';
import common from './common/zh-Hant.json';
import community from './community/zh-Hant.json';
import compass from './compass/zh-Hant.json';
import exporting from './export/zh-Hant.json';
import floorplan from './floorplan/zh-Hant.json';
import images from './images/zh-Hant.json';
import map from './map/zh-Hant.json';
import membership from './membership/zh-Hant.json';
import projects from './projects/zh-Hant.json';
import rtk from './rtk/zh-Hant.json';
import shop from './shop/zh-Hant.json';
import staff from './staff/zh-Hant.json';
import study from './study/zh-Hant.json';
import support from './support/zh-Hant.json';
import survey from './survey/zh-Hant.json';
import sync from './sync/zh-Hant.json';

export default {
  account,
  auth,
  bearings,
  classics,
  common,
  community,
  compass,
  export: exporting,
  floorplan,
  images,
  map,
  membership,
  projects,
  rtk,
  shop,
  staff,
  study,
  support,
  survey,
  sync,
};
