import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import net from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as pause } from 'node:timers/promises';
import { toBursts } from '@/dev/rtk/recording';
import { newDevice } from '@/src/services/rtk/devices';
import { networkReceiver, socketOpener } from '@/src/services/rtk/links/tcp';
import { memorySecrets } from '@/test/support/memoryStorage';
import { cut, openRtk } from '@/test/support/rtk';
import { gnssFiles } from './gnssFiles';

/**
 * Runs the app's RTK service over `node:net` between two copies of str2str, and prints what happened as JSON.
 * One is the caster. The other is the receiver's TCP port, relaying both ways to the board that this script plays.
 */
const HOST = '127.0.0.1';
const PORTS = { caster: 12_101, receiver: 12_102, board: 12_103, closed: 12_104 };
const PROFILE = {
  host: HOST,
  port: PORTS.caster,
  mountpoint: 'BASE',
  username: 'test',
  password: 'test',
  frame: '',
  version: 2,
};
const TABLE_ENTRY = 'Test;RTCM 3.2;1074(1);2;GPS;X;THA;13.73;100.64;0;0;x;none;B;N;0;';

const [[, corrections]] = gnssFiles(({ rtcm3, chunks, ggaValid }) => rtcm3 && !chunks && !ggaValid);
const [[, log]] = gnssFiles(({ last }) => last?.quality === 4);
const summary = (bytes) => ({
  bytes: bytes.length,
  sha256: createHash('sha256').update(bytes).digest('hex'),
});

async function until(condition) {
  for (const end = Date.now() + 20_000; !condition() && Date.now() < end;) await pause(10);
}

function str2str(...options) {
  const child = spawn('str2str', options, { stdio: ['pipe', 'ignore', 'ignore'] });
  process.on('exit', () => child.kill('SIGKILL'));
  return child;
}

async function startPeers() {
  const caster = str2str('-out', `ntripc://test:test@:${PORTS.caster}/BASE:${TABLE_ENTRY}`);
  str2str('-in', `tcpsvr://:${PORTS.receiver}`, '-out', `tcpsvr://:${PORTS.board}`, '-b', '1');
  const isListening = (port) =>
    readFileSync('/proc/net/tcp', 'utf8').includes(`:${port.toString(16).toUpperCase()} `);
  await until(() => [PORTS.caster, PORTS.receiver, PORTS.board].every(isListening));

  const atBoard = [];
  const board = net.connect(PORTS.board, HOST).on('data', (bytes) => atBoard.push(bytes));
  const bursts = toBursts(log);
  let played = 0;
  setInterval(() => board.write(bursts[played++ % bursts.length].bytes), 20);
  return { caster, atBoard };
}

async function main() {
  if (Object.keys(networkInterfaces()).join() !== 'lo')
    throw new Error('This needs a network with only loopback.');
  const { caster, atBoard } = await startPeers();
  const openSocket = socketOpener(async () => net);
  const rtk = await openRtk({
    receivers: { network: networkReceiver(openSocket) },
    casters: { openSocket, passwords: memorySecrets() },
  });
  await rtk.devices.connect(newDevice('network', { name: '', address: `${HOST}:${PORTS.receiver}` }));

  const streams = {};
  for (const version of [1, 2]) {
    await rtk.profiles.save({ ...PROFILE, version });
    await until(() => rtk.now('caster').phase === 'open');
    for (const piece of cut(corrections, [1777])) {
      caster.stdin.write(piece);
      await pause(20);
    }
    await until(() => Buffer.concat(atBoard).length >= corrections.length && rtk.now('status') === 'fixed');
    streams[version] = {
      sent: summary(corrections),
      received: summary(Buffer.concat(atBoard.splice(0))),
      status: rtk.now('status'),
    };
  }

  const refusals = [];
  for (const mistake of [{ password: 'wrong' }, { mountpoint: 'base' }, { port: PORTS.closed }]) {
    await rtk.profiles.save({ ...PROFILE, ...mistake });
    await until(() => rtk.now('caster').error);
    refusals.push(rtk.now('caster').error?.code);
  }

  const table = await rtk.profiles.mountpointsOf(PROFILE, new AbortController().signal);
  process.stdout.write(JSON.stringify({ streams, refusals, table }), () => process.exit());
}

void main();
