import type { z } from 'zod';

export type Access = 'public' | 'user' | 'staff';

export interface Endpoint {
  summary: string;
  /** Any signed-in user, unless stated. */
  access?: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
}

/** Endpoints keyed by method and path under `/api`, such as `GET /posts/:id`. */
export type EndpointTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Endpoint>;
