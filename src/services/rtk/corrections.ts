import type { NtripProfile } from '@/src/contract/rtk';
import { CodedError, hasCode } from '@/src/domain/errors';
import type { Epoch } from '@/src/domain/gnss/epoch';
import { basePositionIn } from '@/src/domain/gnss/rtcm';
import type { SecretStore } from '../storage/secretStore';
import type { RtkContext } from './context';
import { createAlarm, onAbort, within } from './lifetime';
import type { Traffic } from './live';
import { streamCorrections } from './ntripClient';
import { stayConnected, type RepeatedAttempt } from './stayConnected';

/** Public casters ban a client that comes back sooner. */
const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = 80_000;
const SUSTAINED_MS = 30_000;
/** The stream outlasts a short drop of the receiver, so that a flickering link does not hammer the caster. */
const UNNEEDED_AFTER_MS = 15_000;

const RECOVERABLE = [
  'rtk.caster_unreachable',
  'rtk.caster_timeout',
  'rtk.caster_closed',
  'rtk.caster_silent',
  'rtk.caster_busy',
  'rtk.password_locked',
];

/** iOS refuses the read while the phone is locked. Android gives null for an entry that it can no longer decrypt. */
async function passwordIn(passwords: SecretStore, { secretRef, username }: NtripProfile): Promise<string> {
  const password = await passwords.get(secretRef).catch((cause: unknown) => {
    throw new CodedError('rtk.password_locked', {}, { cause });
  });
  if (password === null && username) throw new CodedError('rtk.password_missing');
  return password ?? '';
}

export interface Corrections {
  /** The caster is called once there is a position to send it, and left when positions stop. */
  follow(epoch: Epoch): void;
  /** Since the caster's last frame: infinite before its first, null if none is chosen. */
  silentMs(): number | null;
  /** Calls the caster afresh with the next position. */
  restart(): void;
}

interface Outlet {
  signal: AbortSignal;
  traffic: Traffic;
  forward(frame: Uint8Array): void;
}

/** Feeds one receiver from whichever caster is chosen. */
export function createCorrections(
  { state, live, casters }: RtkContext,
  { signal, traffic, forward }: Outlet,
): Corrections {
  const unneeded = createAlarm(signal);
  let call: { lifetime: AbortController; position: Epoch } | null = null;
  let lastFrameAt = -Infinity;

  function hangUp(): void {
    call?.lifetime.abort();
    call = null;
    state.set(live.caster, { phase: 'off' });
    state.set(live.base, null);
  }

  async function connect(
    attempt: RepeatedAttempt,
    profile: NtripProfile,
    position: () => Epoch,
  ): Promise<void> {
    if (!casters) throw new CodedError('rtk.needs_phone');
    const password = await passwordIn(casters.passwords, profile);
    const startedAt = performance.now();
    await streamCorrections(casters.openSocket, attempt, {
      login: { ...profile, password },
      mountpoint: profile.mountpoint,
      position,
      onAccepted: attempt.opened,
      onBytes: (count) => void (traffic.casterBytes += count),
      onFrame(frame) {
        lastFrameAt = performance.now();
        if (lastFrameAt - startedAt > SUSTAINED_MS) attempt.proved();
        const base = basePositionIn(frame);
        if (base) state.set(live.base, base);
        forward(frame);
      },
    });
  }

  function retryDelayMs(error: unknown, earlierFailures: number): number | null {
    // A mountpoint that has streamed before is only off the air.
    const baseIsDown = hasCode(error, 'rtk.unknown_mountpoint') && Number.isFinite(lastFrameAt);
    if (!baseIsDown && !hasCode(error, ...RECOVERABLE)) return null;
    return Math.min(FIRST_RETRY_MS * 2 ** earlierFailures, LONGEST_RETRY_MS);
  }

  const stopWatching = state.sub(live.profile, () => {
    lastFrameAt = -Infinity;
    hangUp();
  });
  onAbort(signal, stopWatching);
  onAbort(signal, hangUp);

  return {
    restart: hangUp,
    silentMs: () => (state.get(live.profile) ? performance.now() - lastFrameAt : null),
    follow(epoch) {
      const profile = state.get(live.profile);
      if (!profile || !epoch.place) return;
      // A refusal stands until the user acts on it.
      unneeded.set(UNNEEDED_AFTER_MS, () => state.get(live.caster).phase !== 'failed' && hangUp());
      if (call) return void (call.position = epoch);

      const started = { lifetime: within(signal), position: epoch };
      call = started;
      stayConnected(started.lifetime.signal, {
        connect: (attempt) => connect(attempt, profile, () => started.position),
        retryDelayMs,
        onChange: (connection) => state.set(live.caster, connection),
      });
    },
  };
}
