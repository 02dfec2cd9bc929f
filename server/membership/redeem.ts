import { withTerm } from '@/src/domain/membership/entitlements';
import { lockUser } from '../auth/users';
import type { Transaction } from '../database/pool';
import { holdingsOf, storeEntitlements } from './entitlements';
import type { Claim } from './receipts';

/** Grants a purchase's term, once however often it is presented. */
export async function redeem(tx: Transaction, { id, userId, ...term }: Claim): Promise<void> {
  await lockUser(tx, userId);
  const { rowCount } = await tx.query(
    'insert into redeemed_receipts (id, user_id) values ($1, $2) on conflict do nothing',
    [id, userId],
  );
  if (!rowCount) return;
  const { entitlements, today } = await holdingsOf(tx, userId);
  await storeEntitlements(tx, userId, withTerm(entitlements, term, today));
}
