import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { part, staffPart } from '../navigation/parts';

export type ShopParams = {
  Shop: undefined;
  Product: { id: string };
  Cart: undefined;
  Checkout: undefined;
  Orders: undefined;
  Order: { id: string };
  StaffOrders: undefined;
  StaffOrder: { id: string };
  StaffProducts: undefined;
  /** Without an id it adds a product. */
  StaffProduct: { id?: string } | undefined;
  StaffPayment: undefined;
};

export const shop: AppFeature<ShopParams> = {
  screens: {
    Shop: { path: 'shop', component: part('ShopScreen') },
    Product: { path: 'shop/products/:id', component: part('ProductScreen') },
    Cart: { path: 'shop/cart', component: part('CartScreen') },
    Checkout: { path: 'shop/checkout', component: part('CheckoutScreen') },
    Orders: { path: 'orders', component: part('OrdersScreen') },
    Order: { path: 'orders/:id', component: part('OrderScreen') },
    StaffOrders: { path: 'staff/orders', component: staffPart('OrderListScreen') },
    StaffOrder: { path: 'staff/orders/:id', component: staffPart('OrderDeskScreen') },
    StaffProducts: { path: 'staff/products', component: staffPart('ProductListScreen') },
    StaffProduct: { path: 'staff/product/:id?', component: staffPart('ProductFormScreen') },
    StaffPayment: { path: 'staff/payment', component: staffPart('PaymentTermsScreen') },
  },
  entries: [
    { place: 'home', order: 60, icon: 'bag-handle', label: phrase('shop', 'title'), route: 'Shop' },
    {
      place: 'me',
      order: 20,
      icon: 'receipt',
      label: phrase('shop', 'orders.title'),
      hint: phrase('shop', 'orders.hint'),
      route: 'Orders',
    },
    {
      place: 'staff',
      order: 10,
      icon: 'receipt',
      label: phrase('shop', 'orders.title'),
      hint: phrase('shop', 'office.orders_hint'),
      route: 'StaffOrders',
    },
    {
      place: 'staff',
      order: 20,
      icon: 'pricetags',
      label: phrase('shop', 'office.products'),
      hint: phrase('shop', 'office.products_hint'),
      route: 'StaffProducts',
      Badge: staffPart('LowStockBadge'),
    },
    {
      place: 'staff',
      order: 40,
      icon: 'wallet',
      label: phrase('shop', 'office.terms.title'),
      hint: phrase('shop', 'office.terms.hint'),
      route: 'StaffPayment',
      Badge: staffPart('TermsBadge'),
    },
  ],
  StaffFigures: staffPart('ShopFigures'),
};
