import type { ServerContext } from '@/server/context';
import type { SampleUsers } from '../server/sampleUsers';

export async function addCommunitySamples(_context: ServerContext, _users: SampleUsers): Promise<void> {}
