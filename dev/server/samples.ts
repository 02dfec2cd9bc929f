import type { ServerContext } from '@/server/context';
import { addCommunitySamples } from '../community/samples';
import { addFloorplanSamples } from '../floorplan/samples';
import { addMembershipSamples } from '../membership/samples';
import { addProjectsSamples } from '../projects/samples';
import { addShopSamples } from '../shop/samples';
import { addSampleUsers } from './sampleUsers';

const samples = [
  addMembershipSamples,
  addProjectsSamples,
  addFloorplanSamples,
  addShopSamples,
  addCommunitySamples,
];

/** Fills a database that has no users yet with the test logins and their data. */
export async function addSamples(context: ServerContext): Promise<void> {
  if ((await context.pool.query('select from users limit 1')).rowCount) return;
  const users = await addSampleUsers(context.pool);
  for (const add of samples) await add(context, users);
}
