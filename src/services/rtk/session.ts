import type { RtkDevice } from '@/src/contract/rtk';
import { CodedError, hasCode } from '@/src/domain/errors';
import type { Epoch } from '@/src/domain/gnss/epoch';
import { createNmeaReader } from '@/src/domain/gnss/nmea';
import { createRecentBytes } from '@/src/domain/gnss/recentBytes';
import { SILENT_AFTER_MS, toSolution } from '@/src/domain/gnss/solution';
import type { RtkContext } from './context';
import { createCorrections } from './corrections';
import { createForwarder } from './forwarder';
import { createAlarm, onAbort, repeat, within } from './lifetime';
import { CONNECT_TIMEOUT_MS } from './link';
import { NO_TRAFFIC } from './live';
import { stayConnected, type RepeatedAttempt } from './stayConnected';

/** Over six minutes of a talkative receiver at 10 Hz. */
const LOG_BYTES = 2_000_000;
/** A link out of range often reports nothing at all. */
const DEAD_AFTER_MS = 10_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 15_000;
/** Ten minutes or more, after which the receiver has most likely been packed away. */
const MOST_RETRIES = 40;
const TRAFFIC_EVERY_MS = 1000;

const RECOVERABLE = [
  'rtk.link_lost',
  'rtk.receiver_silent',
  'rtk.receiver_timeout',
  'rtk.receiver_unreachable',
  'rtk.bluetooth_off',
];

export interface ReceiverSession {
  reconnect(): void;
  reconnectCaster(): void;
  recentOutput(): Uint8Array<ArrayBuffer>;
}

/** Keeps one receiver connected and fed with corrections, and the live atoms up to date, until `signal` aborts. */
export function startSession(context: RtkContext, device: RtkDevice, signal: AbortSignal): ReceiverSession {
  const { state, live, foregroundAtom } = context;
  const traffic = { ...NO_TRAFFIC };
  const log = createRecentBytes(LOG_BYTES);
  const silence = createAlarm(signal);
  const corrections = createCorrections(context, { signal, traffic, forward: (frame) => forward?.(frame) });
  let forward: ((frame: Uint8Array) => void) | undefined;
  let connection: AbortController | undefined;
  let hasOpened = false;

  const forgetPosition = (): void => state.set(live.solution, null);

  function onEpoch(epoch: Epoch): void {
    traffic.epochs++;
    silence.set(SILENT_AFTER_MS, forgetPosition);
    corrections.follow(epoch);
    state.set(live.solution, toSolution(epoch, corrections.silentMs()));
  }

  async function connect(attempt: RepeatedAttempt): Promise<void> {
    const receiver = context.receivers[device.type];
    if (!receiver) throw new CodedError('rtk.needs_phone');
    const read = createNmeaReader(onEpoch);
    onAbort(attempt.signal, forgetPosition);

    function onData(bytes: Uint8Array): void {
      if (attempt.signal.aborted) return;
      attempt.failAfter(DEAD_AFTER_MS, 'rtk.receiver_silent');
      attempt.proved();
      traffic.receiverBytes += bytes.length;
      log.add(bytes);
      read(bytes);
    }

    await receiver.prepare?.(device.address);
    if (attempt.signal.aborted) return;
    attempt.failAfter(CONNECT_TIMEOUT_MS, 'rtk.receiver_timeout');
    const onLost = (): void => attempt.fail(new CodedError('rtk.link_lost'));
    const link = await receiver
      .open(device.address, { signal: attempt.signal, onData, onLost })
      .catch((cause: unknown) => {
        throw cause instanceof CodedError ? cause : new CodedError('rtk.receiver_unreachable', {}, { cause });
      });
    if (attempt.signal.aborted) return;
    hasOpened = true;
    forward = createForwarder(link, attempt, traffic);
    attempt.failAfter(DEAD_AFTER_MS, 'rtk.receiver_silent');
    attempt.opened();
  }

  function reconnect(): void {
    connection?.abort();
    connection = within(signal);
    stayConnected(connection.signal, {
      connect,
      onChange: (link) => state.set(live.link, link),
      retryDelayMs: (error, earlierFailures) =>
        hasOpened && earlierFailures < MOST_RETRIES && hasCode(error, ...RECOVERABLE)
          ? Math.min(FIRST_RETRY_MS * 2 ** earlierFailures, LONGEST_RETRY_MS)
          : null,
    });
  }

  const stopWatching = state.sub(foregroundAtom, () => {
    const link = state.get(live.link);
    if (state.get(foregroundAtom) && 'error' in link && hasCode(link.error, ...RECOVERABLE)) reconnect();
  });
  onAbort(signal, () => {
    stopWatching();
    state.set(live.link, { phase: 'off' });
    state.set(live.traffic, NO_TRAFFIC);
  });
  repeat(signal, TRAFFIC_EVERY_MS, () => state.set(live.traffic, { ...traffic }));
  reconnect();

  return { reconnect, reconnectCaster: corrections.restart, recentOutput: log.read };
}
