import type { EndpointTable } from './endpoint';

export const syncEndpoints = {} satisfies EndpointTable;

export const syncErrors = {} as const;
