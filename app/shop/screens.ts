export { CartScreen } from './CartScreen';
export { CheckoutScreen } from './CheckoutScreen';
export { OrderScreen } from './OrderScreen';
export { OrdersScreen } from './OrdersScreen';
export { ProductScreen } from './ProductScreen';
export { ShopScreen } from './ShopScreen';
