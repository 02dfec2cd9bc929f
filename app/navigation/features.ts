import { account } from '../account';
import { classics } from '../classics';
import { community } from '../community';
import { compass } from '../compass';
import { exporting } from '../export';
import { floorplan } from '../floorplan';
import { home } from '../home';
import { map } from '../map';
import { membership } from '../membership';
import { projects } from '../projects';
import { rtk } from '../rtk';
import { shop } from '../shop';
import { staff } from '../staff';
import { study } from '../study';
import { support } from '../support';
import { survey } from '../survey';
import { sync } from '../sync';
import type { AppFeature, ScreenSpec } from './feature';
import type { RouteName } from './params';

/** Those with a tab come first, in the order of the tab bar. */
export const features: AppFeature[] = [
  home,
  projects,
  study,
  community,
  account,
  classics,
  compass,
  exporting,
  floorplan,
  map,
  membership,
  rtk,
  shop,
  staff,
  support,
  survey,
  sync,
];

export const tabs = features.flatMap((feature) => feature.tab ?? []);
export const screens = features.flatMap((feature) => Object.entries(feature.screens)) as [
  RouteName,
  ScreenSpec<object>,
][];
