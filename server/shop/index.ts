import type { ServerFeature } from '../feature';
import { ordersOf } from './orders';
import { isProductPicture, picturesOfProducts } from './products';
import { shopperRoutes } from './routes';
import { staffOrderRoutes, staffShopRoutes } from './staffRoutes';
import { forgetCustomer, lapseOverdueOrders } from './steps';

export const shop: ServerFeature = {
  routes(api, context) {
    shopperRoutes(api, context);
    staffOrderRoutes(api, context);
    staffShopRoutes(api, context);
  },
  tidy: ({ pool }) => lapseOverdueOrders(pool),
  showsImage: isProductPicture,
  imagesInUse: picturesOfProducts,
  dataOf: async (db, userId) => ({ orders: await ordersOf(db, userId) }),
  forget: forgetCustomer,
};
