import { z } from 'zod';
import { INSTRUCTIONS_LENGTH, LONGEST_WAIT_HOURS, REMARK_LENGTH } from '@/src/domain/shop/limits';
import { orderQueues } from '@/src/domain/shop/orderSteps';
import { userSchema } from '../auth';
import { idParamsSchema, idSchema, pageSchema, textSchema } from '../common';
import type { EndpointTable } from '../endpoint';
import { listQuerySchema } from '../staff';
import { orderSchema, shipmentSchema } from './orders';

const staffOrderSchema = orderSchema.extend({
  /** Null once the account is deleted. */
  customer: userSchema.pick({ id: true, nickname: true, phone: true }).nullable(),
});
export type StaffOrder = z.infer<typeof staffOrderSchema>;

const orderQuerySchema = listQuerySchema.extend({
  queue: z.enum(orderQueues).optional(),
  userId: idSchema.optional(),
});
export type OrderQuery = z.infer<typeof orderQuerySchema>;

export const paymentTermsSchema = z.object({
  /** Empty until the operator has written them. */
  instructions: textSchema(INSTRUCTIONS_LENGTH),
  payWithinHours: z.int().min(1).max(LONGEST_WAIT_HOURS),
});
export type PaymentTerms = z.infer<typeof paymentTermsSchema>;

export const remarkSchema = z.object({ text: textSchema(REMARK_LENGTH).min(1) });

const figuresSchema = z.object({
  pending: z.int(),
  toShip: z.int(),
  toInvoice: z.int(),
  lowStock: z.int(),
  /** Settled in the last 30 days and not cancelled since. */
  takingsCents: z.int(),
});
export type ShopFigures = z.infer<typeof figuresSchema>;

const oneOrder = { access: 'staff', params: idParamsSchema, reply: staffOrderSchema } as const;

export const officeEndpoints = {
  'GET /payment-terms': { summary: "The operator's payment instructions", reply: paymentTermsSchema },
  'PUT /staff/payment-terms': {
    summary: 'Set the payment instructions and the time to pay',
    access: 'staff',
    body: paymentTermsSchema,
    reply: paymentTermsSchema,
  },
  'GET /staff/shop-figures': { summary: 'What awaits the staff', access: 'staff', reply: figuresSchema },
  'GET /staff/orders': {
    summary: "Everyone's orders, or one user's, newest first",
    access: 'staff',
    query: orderQuerySchema,
    reply: pageSchema(staffOrderSchema),
  },
  'GET /staff/orders/:id': { ...oneOrder, summary: 'An order with its customer' },
  'POST /staff/orders/:id/settle': {
    ...oneOrder,
    summary: 'Record the payment, also of an order that has lapsed. This grants a membership',
  },
  'POST /staff/orders/:id/ship': { ...oneOrder, summary: 'Record the shipment', body: shipmentSchema },
  'POST /staff/orders/:id/track': { ...oneOrder, summary: 'Add a tracking event', body: remarkSchema },
  'POST /staff/orders/:id/deliver': { ...oneOrder, summary: 'Record the delivery' },
  'POST /staff/orders/:id/cancel': {
    ...oneOrder,
    summary: 'Cancel with a reason and return the stock',
    body: remarkSchema,
  },
  'POST /staff/orders/:id/invoice': {
    ...oneOrder,
    summary: 'Mark the invoice issued, giving its number',
    body: remarkSchema,
  },
} satisfies EndpointTable;
