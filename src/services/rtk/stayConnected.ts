import { CodedError } from '@/src/domain/errors';
import { createAlarm, within } from './lifetime';
import type { Connection } from './live';

/** One try at a connection, from opening it until it fails. */
export interface Attempt {
  signal: AbortSignal;
  fail(error: unknown): void;
  /** Fails with this error code unless it is called again in time. */
  failAfter(delayMs: number, code: string): void;
}

export interface RepeatedAttempt extends Attempt {
  opened(): void;
  /** The connection has done its job, so the next failure counts as the first. */
  proved(): void;
}

interface Plan {
  connect(attempt: RepeatedAttempt): Promise<void>;
  /** How long to wait after a failure that followed `earlierFailures` others; null to stop. */
  retryDelayMs(error: unknown, earlierFailures: number): number | null;
  onChange(connection: Connection): void;
}

/** Runs `connect`. Its first failure closes whatever it opened, and is the only one reported. */
export function attemptOnce(
  parent: AbortSignal,
  connect: (attempt: Attempt) => Promise<unknown>,
  onFailure: (error: unknown) => void,
): void {
  const lifetime = within(parent);
  const { signal } = lifetime;
  const deadline = createAlarm(signal);

  function fail(error: unknown): void {
    if (signal.aborted) return;
    lifetime.abort();
    onFailure(error);
  }

  const failAfter = (delayMs: number, code: string): void =>
    deadline.set(delayMs, () => fail(new CodedError(code)));
  connect({ signal, fail, failAfter }).catch(fail);
}

/** Connects, and connects again after each failure for as long as the plan allows. */
export function stayConnected(signal: AbortSignal, { connect, retryDelayMs, onChange }: Plan): void {
  const retry = createAlarm(signal);
  let failures = 0;

  function onFailure(error: unknown): void {
    const delayMs = retryDelayMs(error, failures++);
    if (delayMs === null) return onChange({ phase: 'failed', error });
    onChange({ phase: 'retrying', error, retryAt: Date.now() + delayMs });
    retry.set(delayMs, start);
  }

  function start(): void {
    onChange({ phase: 'connecting' });
    attemptOnce(
      signal,
      (attempt) =>
        connect({
          ...attempt,
          opened: () => void (attempt.signal.aborted || onChange({ phase: 'open' })),
          proved: () => void (failures = 0),
        }),
      onFailure,
    );
  }

  start();
}
