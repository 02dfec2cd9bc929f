import account from './account/en.json';
import auth from './auth/en.json';
import bearings from './bearings/en.json';
import classics from './classics/en.json';
import common from './common/en.json';
import community from './community/en.json';
import compass from './compass/en.json';
import exporting from './export/en.json';
import floorplan from './floorplan/en.json';
import images from './images/en.json';
import map from './map/en.json';
import membership from './membership/en.json';
import projects from './projects/en.json';
import rtk from './rtk/en.json';
import shop from './shop/en.json';
import staff from './staff/en.json';
import study from './study/en.json';
import support from './support/en.json';
import survey from './survey/en.json';
import sync from './sync/en.json';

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
