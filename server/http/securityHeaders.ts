import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

export async function addSecurityHeaders(server: FastifyInstance): Promise<void> {
  const local = ["'self'", 'blob:', 'data:'];
  await server.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: [...local, 'http:', 'https:'],
        connectSrc: local,
        fontSrc: local,
        styleSrc: ["'self'", "'unsafe-inline'"],
        // HTTPS ends at the operator's proxy, and a first try on plain HTTP has to work.
        upgradeInsecureRequests: null,
      },
    },
    // Tile servers ask which site is calling.
    referrerPolicy: { policy: 'strict-origin' },
  });
}
