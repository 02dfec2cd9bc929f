import type { AppFeature } from '../navigation/feature';
import { part } from '../navigation/parts';
import { HomeCard } from './HomeCard';
import { PoleHeightOverlay } from './PoleHeightOverlay';

export type RtkParams = {
  RtkConnect: undefined;
};

export const rtk: AppFeature<RtkParams> = {
  screens: { RtkConnect: { path: 'rtk', component: part('RtkConnectScreen') } },
  homePart: { order: 20, Part: HomeCard },
  Overlay: PoleHeightOverlay,
};
