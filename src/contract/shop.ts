import type { EndpointTable } from './endpoint';

export const shopEndpoints = {} satisfies EndpointTable;

export const shopErrors = {} as const;
