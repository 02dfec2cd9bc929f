import type { EndpointTable } from './endpoint';

export const supportEndpoints = {} satisfies EndpointTable;

export const supportErrors = {} as const;
