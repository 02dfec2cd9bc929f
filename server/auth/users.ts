import { randomBytes } from 'node:crypto';
import type { User } from '@/src/contract/auth';
import { found } from '@/src/domain/errors';
import { queryFirst, queryOne, type Db, type Transaction } from '../database/pool';

export const USER_COLUMNS = 'id, phone, nickname, avatar, staff, created_at as "createdAt"';

/** The account of a number, made on first use. Others see the nickname, so it starts as random letters. */
export function userForPhone(db: Db, phone: string): Promise<User> {
  const letters = [...randomBytes(4)].map((byte) => 'BCDFGHJKLMNPRSTW'.charAt(byte % 16)).join('');
  return queryOne<User>(
    db,
    `insert into users (phone, nickname) values ($1, $2) on conflict (phone) do update set phone = $1
     returning ${USER_COLUMNS}`,
    [phone, `Ziwu ${letters}`],
  );
}

export function findUser(db: Db, id: string): Promise<User | undefined> {
  return queryFirst<User>(db, `select ${USER_COLUMNS} from users where id = $1`, [id]);
}

/** Makes changes to one account take turns until the transaction ends. */
export async function lockUser(tx: Transaction, id: string): Promise<User> {
  return found(
    await queryFirst<User>(tx, `select ${USER_COLUMNS} from users where id = $1 for no key update`, [id]),
  );
}

/** Resolves to false when the number has no account. */
export async function setStaff(db: Db, phone: string, staff: boolean): Promise<boolean> {
  return (await db.query('update users set staff = $2 where phone = $1', [phone, staff])).rowCount === 1;
}
