import type { EndpointTable } from './endpoint';

export const communityEndpoints = {} satisfies EndpointTable;

export const communityErrors = {} as const;
