import account from './account/zh-Hans.json';
import auth from './auth/zh-Hans.json';
import bearings from './bearings/zh-Hans.json';
import classics from './classics/zh-Hans.json';
import common from './common/zh-Hans.json';
import community from './community/zh-Hans.json';
import compass from './compass/zh-Hans.json';
import exporting from './export/zh-Hans.json';
import floorplan from './floorplan/zh-Hans.json';
import images from './images/zh-Hans.json';
import map from './map/zh-Hans.json';
import membership from './membership/zh-Hans.json';
import projects from './projects/zh-Hans.json';
import rtk from './rtk/zh-Hans.json';
import shop from './shop/zh-Hans.json';
import staff from './staff/zh-Hans.json';
import study from './study/zh-Hans.json';
import support from './support/zh-Hans.json';
import survey from './survey/zh-Hans.json';
import sync from './sync/zh-Hans.json';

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
