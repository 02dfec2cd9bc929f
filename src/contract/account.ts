import type { EndpointTable } from './endpoint';

export const accountEndpoints = {} satisfies EndpointTable;

export const accountErrors = {} as const;
