import type { AppFeature } from '../navigation/feature';

export type ShopParams = {
  Shop: undefined;
  Orders: undefined;
};

export const shop: AppFeature = { screens: {} };
