import type { EndpointTable } from './endpoint';

export const membershipEndpoints = {} satisfies EndpointTable;

export const membershipErrors = {} as const;
