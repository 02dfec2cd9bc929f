import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@/server/context';
import { storeImageBytes } from '@/server/images/storing';
import { applyIntents } from '@/server/sync/applyEdit';
import type { Facing } from '@/src/contract/projects';
import { orientedBy } from '@/src/domain/floorplan/alignment';
import { freshOverlay } from '@/src/domain/floorplan/placement';
import type { SampleUsers } from '../server/sampleUsers';
import { samplePlan } from './samplePlan';

const DOOR_DEG = 180;

/** A plan for the main hall of the sample site. */
export async function addFloorplanSamples(
  context: ServerContext,
  { sample, member }: SampleUsers,
): Promise<void> {
  const halls = await context.pool.query<{ owner: string; id: string; facing: Facing }>(
    `select user_id as owner, id, fields->'facing' as facing from sync_rows
     where user_id = any($1) and kind = 'building' and fields->>'name' = 'Main hall'`,
    [[sample.id, member.id]],
  );
  for (const { owner, id: buildingId, facing } of halls.rows) {
    const image = await storeImageBytes(context, owner, Buffer.from(samplePlan));
    const fields = {
      ...freshOverlay(image, facing.north),
      ...orientedBy(DOOR_DEG, facing),
      buildingId,
      name: 'Ground floor',
    };
    await applyIntents(context.pool, owner, [{ op: 'create', kind: 'overlay', id: randomUUID(), fields }]);
  }
}
