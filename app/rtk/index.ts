import { lazyFrom, type AppFeature } from '../navigation/feature';
import { HomeCard } from './HomeCard';
import { PoleHeightOverlay } from './PoleHeightOverlay';

export type RtkParams = {
  RtkConnect: undefined;
};

const part = lazyFrom(() => import('./screens'));

export const rtk: AppFeature<RtkParams> = {
  screens: { RtkConnect: { path: 'rtk', component: part('RtkConnectScreen') } },
  homePart: { order: 20, Part: HomeCard },
  Overlay: PoleHeightOverlay,
};
