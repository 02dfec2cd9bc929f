import type { UserData } from '@/src/contract/account';
import { found } from '@/src/domain/errors';
import { findUser, lockUser } from '../auth/users';
import type { ServerContext } from '../context';
import { transaction } from '../database/pool';

/** Every feature's part, from one snapshot. */
export function gatherData({ pool, features }: ServerContext, userId: string): Promise<UserData> {
  return transaction(pool, async (tx) => {
    await tx.query('set transaction isolation level repeatable read');
    const data: UserData = { profile: found(await findUser(tx, userId)), images: [] };
    for (const feature of features) Object.assign(data, await feature.dataOf?.(tx, userId));
    return data;
  });
}

export function deleteUser({ pool, features }: ServerContext, userId: string): Promise<void> {
  return transaction(pool, async (tx) => {
    await lockUser(tx, userId);
    for (const feature of features) await feature.forget?.(tx, userId);
    await tx.query('delete from users where id = $1', [userId]);
  });
}
