export { OrderDeskScreen } from './OrderDeskScreen';
export { OrderListScreen } from './OrderListScreen';
export { PaymentTermsScreen } from './PaymentTermsScreen';
export { ProductFormScreen } from './ProductFormScreen';
export { ProductListScreen } from './ProductListScreen';
export { LowStockBadge, ShopFigures, TermsBadge } from './ShopFigures';
