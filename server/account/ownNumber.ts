import type { OwnCodePurpose } from '@/src/contract/account';
import type { Proof } from '@/src/contract/auth';
import { found } from '@/src/domain/errors';
import { proveCode } from '../auth/codes';
import type { Caller } from '../auth/sessions';
import { findUser } from '../auth/users';
import type { ServerContext } from '../context';
import type { Db } from '../database/pool';
import { refusal } from '../http/refusal';

export async function phoneOf(db: Db, { userId }: Caller): Promise<string> {
  return found(await findUser(db, userId)).phone;
}

export async function proveOwnNumber(
  context: ServerContext,
  caller: Caller,
  purpose: OwnCodePurpose,
  proof: Proof,
): Promise<void> {
  const proved = await proveCode(context, { purpose, caller }, proof);
  // The account may have left that number since the code was sent.
  if (proved !== (await phoneOf(context.pool, caller))) throw refusal('auth.expired_code');
}
