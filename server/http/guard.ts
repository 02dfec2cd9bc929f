import type { FastifyInstance } from 'fastify';
import type { Access } from '@/src/contract/endpoint';
import { findCaller, isOfDeletedUser, type Caller } from '../auth/sessions';
import type { Db } from '../database/pool';
import { refusal } from './refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

/** Closes every route that does not declare itself public, before its body is read. */
export function guardRoutes(api: FastifyInstance, db: Db): void {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw refusal('common.signed_out');
    const caller = await findCaller(db, token);
    if (!caller)
      throw refusal('common.signed_out', (await isOfDeletedUser(db, token)) ? { reason: 'deleted' } : {});
    if (access === 'staff' && !caller.staff) throw refusal('common.forbidden');
    request.caller = caller;
  });
}
