import { doneSchema } from './common';
import type { EndpointTable } from './endpoint';

export const healthEndpoints = {
  'GET /health': { summary: 'The process is up', access: 'public', reply: doneSchema },
  'GET /ready': {
    summary: 'The database and the image folder can be used',
    access: 'public',
    reply: doneSchema,
  },
} satisfies EndpointTable;
