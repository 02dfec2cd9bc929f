import type { ServerContext } from '@/server/context';
import type { SampleUsers } from '../server/sampleUsers';

export async function addProjectsSamples(_context: ServerContext, _users: SampleUsers): Promise<void> {}
