import type { CasterLogin } from '@/src/contract/rtk';
import { CodedError } from '@/src/domain/errors';
import { toUtf8 } from '@/src/domain/gnss/bytes';
import type { Epoch } from '@/src/domain/gnss/epoch';
import { STALE_AFTER_MS } from '@/src/domain/gnss/solution';
import type { ReplyReader } from '@/src/domain/ntrip/reply';
import { casterRequest, ggaForCaster } from '@/src/domain/ntrip/request';
import { createTableReader, type Mountpoint } from '@/src/domain/ntrip/sourceTable';
import { createStreamReader } from '@/src/domain/ntrip/stream';
import { onAbort, repeat, within } from './lifetime';
import { CONNECT_TIMEOUT_MS, type Link, type OpenSocket } from './link';
import { attemptOnce, type Attempt } from './stayConnected';

/** Network casters need a position this often, and some ban a client that sends more. */
const GGA_EVERY_MS = 10_000;

interface Exchange<Content> {
  login: CasterLogin;
  request: Uint8Array;
  reader: ReplyReader<Content>;
  onBytes?(count: number): void;
  onContent(content: Content, send: (bytes: Uint8Array) => void): void;
}

async function ask<Content>(
  openSocket: OpenSocket,
  attempt: Attempt,
  exchange: Exchange<Content>,
): Promise<void> {
  const { login, request, reader, onBytes, onContent } = exchange;
  let link: Link | null = null;

  function send(bytes: Uint8Array): void {
    link
      ?.write(bytes)
      .catch((cause: unknown) => attempt.fail(new CodedError('rtk.caster_closed', {}, { cause })));
  }

  function take(reading: Content | CodedError | null): void {
    if (reading instanceof CodedError) attempt.fail(reading);
    else if (reading !== null) onContent(reading, send);
  }

  function onData(bytes: Uint8Array): void {
    onBytes?.(bytes.length);
    take(reader.read(bytes));
  }

  attempt.failAfter(CONNECT_TIMEOUT_MS, 'rtk.caster_timeout');
  try {
    const endpoint = { host: login.host, port: login.port };
    link = await openSocket(endpoint, { signal: attempt.signal, onData, onLost: () => take(reader.end()) });
  } catch (cause) {
    throw new CodedError('rtk.caster_unreachable', {}, { cause });
  }
  // In one write: some casters hang up on a request that comes in pieces.
  send(request);
}

export interface Subscription {
  login: CasterLogin;
  mountpoint: string;
  /** The receiver's latest epoch that had a position. */
  position(): Epoch;
  onAccepted(): void;
  onBytes(count: number): void;
  onFrame(frame: Uint8Array): void;
}

/** Streams a mountpoint until the attempt ends. */
export function streamCorrections(
  openSocket: OpenSocket,
  attempt: Attempt,
  subscription: Subscription,
): Promise<void> {
  const { login, mountpoint, position, onAccepted, onBytes, onFrame } = subscription;
  let accepted = false;

  return ask(openSocket, attempt, {
    login,
    request: casterRequest(login, mountpoint, position()),
    reader: createStreamReader(),
    onBytes,
    onContent(frames, send) {
      // Android reports nothing when a connection is reset, so silence is the only sign.
      if (!accepted || frames.length > 0) attempt.failAfter(STALE_AFTER_MS, 'rtk.caster_silent');
      if (!accepted) {
        accepted = true;
        const sendPosition = (): void => send(toUtf8(ggaForCaster(position())));
        sendPosition();
        repeat(attempt.signal, GGA_EVERY_MS, sendPosition);
        onAccepted();
      }
      for (const frame of frames) onFrame(frame);
    },
  });
}

export function fetchSourceTable(
  openSocket: OpenSocket,
  login: CasterLogin,
  signal: AbortSignal,
): Promise<Mountpoint[]> {
  const lifetime = within(signal);
  return new Promise<Mountpoint[]>((resolve, reject) => {
    const request = (attempt: Attempt): Promise<void> =>
      ask(openSocket, attempt, {
        login,
        request: casterRequest(login, ''),
        reader: createTableReader(),
        onBytes: () => attempt.failAfter(CONNECT_TIMEOUT_MS, 'rtk.caster_timeout'),
        onContent: resolve,
      });
    onAbort(lifetime.signal, () => reject(new CodedError('rtk.caster_closed')));
    attemptOnce(lifetime.signal, request, reject);
  }).finally(() => lifetime.abort());
}
