import type { User } from '@/src/contract/auth';
import { setStaff, userForPhone } from '@/server/auth/users';
import type { Db } from '@/server/database/pool';
import { testLogins, type TestLogin } from '../auth/logins';

export type SampleUsers = Record<TestLogin, User>;

export async function addSampleUsers(db: Db): Promise<SampleUsers> {
  await userForPhone(db, testLogins.staff.phone);
  await setStaff(db, testLogins.staff.phone, true);
  const users = Object.entries(testLogins).map(async ([name, { phone }]) => [
    name,
    await userForPhone(db, phone),
  ]);
  return Object.fromEntries(await Promise.all(users)) as SampleUsers;
}
