import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { createSmsLog } from '@/dev/auth/smsLog';
import { ownDatabase } from '@/dev/server/database';
import { freshPhone } from './phones';
import { requestFor } from './requests';

export const FROM_SOURCE = ['--import', 'tsx', 'server/main.ts'];
export const FROM_BUILD = ['dist/server/main.js'];

/** An operator's SMS gateway, on loopback. */
async function startSmsGateway(token) {
  const sms = createSmsLog(() => undefined);
  const server = createServer(async (request, response) => {
    if (request.headers.authorization === `Bearer ${token}`) await sms.send(await json(request));
    else response.statusCode = 401;
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { sms, server, url: `http://127.0.0.1:${server.address().port}` };
}

async function callOverHttp(origin, key, parts) {
  const { method, url, query, payload, headers } = requestFor(key, parts);
  const isJson = payload && !Buffer.isBuffer(payload);
  const response = await fetch(`${origin}${url}?${new URLSearchParams(query)}`, {
    method,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(payload) : payload,
  });
  const body = response.headers.get('content-type').includes('json')
    ? response.json()
    : response.arrayBuffer();
  return { status: response.status, body: await body };
}

/** The production entry as an operator runs it: processes of its own, with settings from the environment alone. */
export async function prepareDeployment(settings = {}) {
  const database = await ownDatabase();
  const token = randomBytes(16).toString('hex');
  const gateway = await startSmsGateway(token);
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    SERVER_SECRET: randomBytes(32).toString('hex'),
    IMAGE_FOLDER: await mkdtemp(path.join(tmpdir(), 'ziwu-images-')),
    SMS_GATEWAY_URL: gateway.url,
    SMS_GATEWAY_TOKEN: token,
    PORT: '0',
    ...settings,
  };
  const children = [];

  async function startProcess(entry) {
    const child = spawn(process.execPath, entry, { env, stdio: ['ignore', 'pipe', 'inherit'] });
    const exited = once(child, 'exit').then(([code]) => code);
    const printed = [];
    children.push({ child, exited });
    child.stdout.on('data', (chunk) => printed.push(chunk));
    const log = () => Buffer.concat(printed).toString();

    let url;
    while (!(url = /listening at (http[^"\s]+)/.exec(log())?.[1])) {
      await Promise.race([once(child.stdout, 'data'), exited]);
      if (child.exitCode !== null) throw new Error('The server did not start');
    }

    const call = (key, parts) => callOverHttp(url, key, parts);
    const as = (session) => ({
      ...session,
      call: (key, parts) => call(key, { ...parts, token: session.token }),
    });

    async function signIn(phone = freshPhone()) {
      const { challengeId } = (await call('POST /auth/codes', { body: { phone } })).body;
      const code = gateway.sms.lastCodeFor(phone);
      return as((await call('POST /auth/sessions', { body: { challengeId, code } })).body);
    }

    return { url, call, as, signIn, log, signal: (name) => child.kill(name) && exited };
  }

  async function stop() {
    await Promise.all(children.map(({ child, exited }) => child.kill('SIGKILL') && exited));
    gateway.server.close();
    await database.drop();
    await rm(env.IMAGE_FOLDER, { recursive: true, force: true });
  }

  const admin = (...args) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/admin.ts', ...args], { env });

  return { env, sms: gateway.sms, startProcess, admin, stop };
}
