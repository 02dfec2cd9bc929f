import { officeEndpoints } from './office';
import { orderEndpoints } from './orders';
import { productEndpoints } from './products';

export * from './office';
export * from './orders';
export * from './products';

export const shopEndpoints = { ...productEndpoints, ...orderEndpoints, ...officeEndpoints };

export const shopErrors = {
  'shop.already_placed': 409,
  'shop.moved_on': 409,
  'shop.off_sale': 409,
  'shop.price_changed': 409,
  'shop.short_stock': 409,
  'shop.sold_meanwhile': 409,
  'shop.stock_moved': 409,
  'shop.too_many_events': 409,
  'shop.too_many_unpaid': 409,
} as const;
