import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { devContext } from '@/dev/server/context';
import { ownDatabase } from '@/dev/server/database';
import { openSession } from '@/server/auth/sessions';
import { setStaff, userForPhone } from '@/server/auth/users';
import { startServer } from '@/server/start';
import { freshPhone } from './phones';
import { requestFor } from './requests';

/** The real server on a free loopback port, with a database and an image folder of its own. */
export async function startTestServer(settings = {}) {
  const database = await ownDatabase();
  const folder = await mkdtemp(path.join(tmpdir(), 'ziwu-images-'));
  const context = devContext({ DATABASE_URL: database.url, IMAGE_FOLDER: folder, PORT: '0', ...settings });
  const server = await startServer(context);

  /** `call('GET /posts/:id', { params, query, body, token })` resolves to the status and the parsed body. */
  async function call(key, parts) {
    const reply = await server.inject(requestFor(key, parts));
    const isJson = reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : reply.rawPayload,
      headers: reply.headers,
    };
  }

  async function signIn({ phone = freshPhone(), staff = false } = {}) {
    const user = await userForPhone(context.pool, phone);
    if (staff) await setStaff(context.pool, phone, true);
    const token = await openSession(context.pool, user.id);
    return {
      user: { ...user, staff: staff || user.staff },
      token,
      call: (key, parts = {}) => call(key, { ...parts, token }),
    };
  }

  async function stop() {
    await server.close();
    await database.drop();
    await rm(folder, { recursive: true, force: true });
  }

  return {
    context,
    pool: context.pool,
    sms: context.sms,
    server,
    url: server.listeningOrigin,
    call,
    signIn,
    stop,
  };
}
