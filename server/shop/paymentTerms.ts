import type { PaymentTerms } from '@/src/contract/shop';
import { queryOne, type Db } from '../database/pool';

export function paymentTerms(db: Db): Promise<PaymentTerms> {
  return queryOne<PaymentTerms>(
    db,
    'select instructions, pay_within_hours as "payWithinHours" from payment_terms',
  );
}

export async function storePaymentTerms(
  db: Db,
  { instructions, payWithinHours }: PaymentTerms,
): Promise<void> {
  await db.query('update payment_terms set instructions = $1, pay_within_hours = $2', [
    instructions,
    payWithinHours,
  ]);
}
