export const orderStatuses = ['pending', 'paid', 'shipped', 'delivered', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** The staff's order lists. */
export const orderQueues = ['all', 'pending', 'toShip', 'shipped', 'toInvoice', 'cancelled'] as const;
export type OrderQueue = (typeof orderQueues)[number];

interface OrderState {
  status: OrderStatus;
  /** What a membership order buys. Null for goods. */
  term: object | null;
}

interface InvoiceState extends Pick<OrderState, 'status'> {
  invoice: object | null;
  invoiceNumber: string | null;
}

type Steps = Partial<Record<OrderStatus, OrderStatus[]>>;

const goodsSteps: Steps = {
  pending: ['paid', 'cancelled'],
  paid: ['shipped', 'cancelled'],
  shipped: ['delivered'],
};
const membershipSteps: Steps = { pending: ['paid', 'cancelled'] };

export function stepsFrom({ status, term }: OrderState): OrderStatus[] {
  return (term ? membershipSteps : goodsSteps)[status] ?? [];
}

/** A payment can arrive, or be noticed, after the time limit has cancelled its order. */
export function takesLatePayment(order: {
  customer: object | null;
  trackingEvents: { kind: string }[];
}): boolean {
  return order.customer !== null && order.trackingEvents.at(-1)?.kind === 'lapsed';
}

/** The steps that are still to come if all goes well. */
export function stepsAhead(order: OrderState): OrderStatus[] {
  const [status] = stepsFrom(order);
  return status ? [status, ...stepsAhead({ ...order, status })] : [];
}

/** A request can be made, and changed, until the invoice is issued. */
export function takesInvoiceRequest({ status, invoiceNumber }: InvoiceState): boolean {
  return status !== 'cancelled' && invoiceNumber === null;
}

export function awaitsInvoice(order: InvoiceState): boolean {
  return order.invoice !== null && order.status !== 'pending' && takesInvoiceRequest(order);
}
