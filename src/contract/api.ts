import type { z } from 'zod';
import { accountEndpoints, accountErrors } from './account';
import { authEndpoints, authErrors } from './auth';
import { classicsEndpoints, classicsErrors } from './classics';
import { communityEndpoints, communityErrors } from './community';
import { healthEndpoints } from './health';
import { imagesEndpoints, imagesErrors } from './images';
import { mapEndpoints } from './map';
import { membershipEndpoints, membershipErrors } from './membership';
import { shopEndpoints, shopErrors } from './shop';
import { staffEndpoints } from './staff';
import { supportEndpoints, supportErrors } from './support';
import { syncEndpoints, syncErrors } from './sync';
import { commonErrors } from './common';

export const endpoints = {
  ...accountEndpoints,
  ...authEndpoints,
  ...classicsEndpoints,
  ...communityEndpoints,
  ...healthEndpoints,
  ...imagesEndpoints,
  ...mapEndpoints,
  ...membershipEndpoints,
  ...shopEndpoints,
  ...staffEndpoints,
  ...supportEndpoints,
  ...syncEndpoints,
};

/** The HTTP status of each error code. */
export const errorStatuses = {
  ...commonErrors,
  ...accountErrors,
  ...authErrors,
  ...classicsErrors,
  ...communityErrors,
  ...imagesErrors,
  ...membershipErrors,
  ...shopErrors,
  ...supportErrors,
  ...syncErrors,
};

export type ErrorCode = keyof typeof errorStatuses;
export type Endpoints = typeof endpoints;
export type EndpointKey = keyof Endpoints;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type Sent<Key extends EndpointKey> = {
  [P in keyof Endpoints[Key] & Part]: z.input<Endpoints[Key][P]>;
};

/** What the handler is given, once checked. */
export type Received<Key extends EndpointKey> = {
  [P in keyof Endpoints[Key] & Part]: z.output<Endpoints[Key][P]>;
};

export type Reply<Key extends EndpointKey> = z.output<Endpoints[Key]['reply']>;
