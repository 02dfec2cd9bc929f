import type { ServerContext } from '@/server/context';
import type { SampleUsers } from '../server/sampleUsers';
import { makeMember } from './server';

export async function addMembershipSamples({ pool }: ServerContext, users: SampleUsers): Promise<void> {
  await makeMember(pool, users.member.id, 'svip', 365);
  await makeMember(pool, users.expired.id, 'vip', -12);
}
