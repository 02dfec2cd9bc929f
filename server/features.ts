import { account } from './account';
import { auth } from './auth';
import { classics } from './classics';
import { community } from './community';
import { health } from './health';
import { images } from './images';
import { map } from './map';
import { membership } from './membership';
import { shop } from './shop';
import { staff } from './staff';
import { support } from './support';
import { sync } from './sync';
import type { ServerFeature } from './feature';

export const features: ServerFeature[] = [
  account,
  auth,
  classics,
  community,
  health,
  images,
  map,
  membership,
  shop,
  staff,
  support,
  sync,
];
