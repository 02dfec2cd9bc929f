import { z } from 'zod';
import { LONGEST_TERM_DAYS, paidTiers } from '@/src/domain/membership/entitlements';
import { ADDRESS_LENGTH, CART_LINES, LINE_QUANTITY } from '@/src/domain/shop/limits';
import { orderStatuses } from '@/src/domain/shop/orderSteps';
import { toAscii } from '@/src/domain/text/numbers';
import { idParamsSchema, idSchema, instantSchema, nameSchema, pageSchema, textSchema } from '../common';
import type { EndpointTable } from '../endpoint';
import { imageRefSchema } from '../images';
import { listQuerySchema } from '../staff';
import { priceSchema } from './products';

/** A number or code as people type it: in any width or case, grouped by spaces, dots, dashes or brackets. */
export function plainCode(typed: string): string {
  return toAscii(typed)
    .replace(/[\s().-]/g, '')
    .toUpperCase();
}

const codeSchema = textSchema(60).overwrite(plainCode);

export const recipientSchema = z.object({
  name: nameSchema,
  phone: codeSchema.min(1).regex(/^\+?\d{7,15}$/, 'shop.phone'),
  address: textSchema(ADDRESS_LENGTH).min(1),
});
export type Recipient = z.infer<typeof recipientSchema>;

const invoiceSchema = z.object({
  kind: z.enum(['person', 'company']),
  title: nameSchema,
  /** Empty for a person. */
  taxId: codeSchema,
  /** Where to send it. It may be empty. */
  email: textSchema(254)
    .overwrite(toAscii)
    .max(254, { abort: true })
    .refine((email) => email === '' || z.regexes.email.test(email), 'shop.email'),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** Tax ids run from 8 characters (Taiwan, Hong Kong) to 20 (the mainland's older ones). */
export const invoiceRequestSchema = invoiceSchema
  .refine(({ kind, taxId }) => kind === 'person' || /^[0-9A-Z]{8,20}$/.test(taxId), {
    path: ['taxId'],
    error: 'shop.tax_id',
  })
  .overwrite((invoice) => (invoice.kind === 'person' ? { ...invoice, taxId: '' } : invoice));

export const termSchema = z.object({ tier: z.enum(paidTiers), days: z.int().min(1).max(LONGEST_TERM_DAYS) });

export const shipmentSchema = z.object({
  carrier: nameSchema,
  trackingNumber: codeSchema.min(1).regex(/^[0-9A-Z]{1,60}$/, 'shop.tracking_number'),
});
export type Shipment = z.infer<typeof shipmentSchema>;

const trackingEventSchema = z.object({
  /** `lapsed` cancels an order that stayed unpaid, and `note` is news of the parcel. */
  kind: z.enum([...orderStatuses, 'lapsed', 'note']),
  text: z.string(),
  at: instantSchema,
});
export type TrackingEvent = z.infer<typeof trackingEventSchema>;

const orderLineSchema = z.object({
  productId: idSchema,
  quantity: z.int().min(1).max(LINE_QUANTITY),
  /** The price that the shopper was shown. The order is refused unless it is the server's. */
  priceCents: priceSchema,
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderSchema = z.object({
  id: idSchema,
  /** What people quote when they pay or ask. */
  number: z.int(),
  status: z.enum(orderStatuses),
  items: z.array(orderLineSchema.extend({ name: z.string(), image: imageRefSchema.nullable() })),
  /** What a membership order buys. It has no items. */
  term: termSchema.nullable(),
  totalCents: z.int(),
  recipient: recipientSchema.nullable(),
  shipment: shipmentSchema.nullable(),
  trackingEvents: z.array(trackingEventSchema),
  invoice: invoiceSchema.nullable(),
  /** Set once the invoice is issued. */
  invoiceNumber: z.string().nullable(),
  payBy: instantSchema,
  createdAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;

const checkoutSchema = z.object({
  lines: z
    .array(orderLineSchema)
    .min(1)
    .max(CART_LINES)
    .refine((lines) => new Set(lines.map(({ productId }) => productId)).size === lines.length),
  recipient: recipientSchema,
});
export type Checkout = z.infer<typeof checkoutSchema>;

const oneOrder = { params: idParamsSchema, reply: orderSchema };

export const orderEndpoints = {
  'GET /orders': {
    summary: "The user's orders, newest first",
    query: listQuerySchema.pick({ cursor: true }),
    reply: pageSchema(orderSchema),
  },
  'GET /orders/:id': { ...oneOrder, summary: "One of the user's orders" },
  'PUT /orders/:id': {
    ...oneOrder,
    summary:
      'Place an order and reserve its stock. The app chooses the id, so a repeat makes no second order',
    body: checkoutSchema,
  },
  'POST /orders/:id/cancel': { ...oneOrder, summary: 'Cancel an order that awaits payment' },
  'PUT /orders/:id/invoice': {
    ...oneOrder,
    summary: 'Ask for an invoice, or change the request',
    body: invoiceRequestSchema,
  },
} satisfies EndpointTable;
