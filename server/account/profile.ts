import type { ProfileEdit } from '@/src/contract/account';
import type { User } from '@/src/contract/auth';
import { lockUser } from '../auth/users';
import type { ServerContext } from '../context';
import { queryIds, transaction, type Db } from '../database/pool';
import { eraseReleased } from '../images/erasing';
import { assertOwnImages } from '../images/ownership';

export async function editProfile(context: ServerContext, userId: string, edit: ProfileEdit): Promise<User> {
  const before = await transaction(context.pool, async (tx) => {
    const user = await lockUser(tx, userId);
    if (edit.avatar) await assertOwnImages(tx, userId, [edit.avatar]);
    const { nickname, avatar } = { ...user, ...edit };
    await tx.query('update users set nickname = $2, avatar = $3 where id = $1', [userId, nickname, avatar]);
    return user;
  });
  if (before.avatar && edit.avatar !== undefined) await eraseReleased(context, [before.avatar.id]);
  return { ...before, ...edit };
}

export function avatarsAmong(db: Db, imageIds: string[]): Promise<string[]> {
  return queryIds(db, `select avatar ->> 'id' as id from users where avatar ->> 'id' = any($1)`, [imageIds]);
}
