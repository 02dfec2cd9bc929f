import { CodedError } from '@/src/domain/errors';
import { createAlarm } from './lifetime';
import type { Link } from './link';
import type { Traffic } from './live';
import type { Attempt } from './stayConnected';

/** A receiver has no use for older corrections, and they would hold up fresh ones. */
const OLDEST_FRAME_MS = 5000;
const MOST_FRAMES = 1000;
const WRITE_TIMEOUT_MS = 10_000;

/** Sends RTCM frames to the receiver in order, one write at a time. A frame goes whole or not at all. */
export function createForwarder(link: Link, attempt: Attempt, traffic: Traffic): (frame: Uint8Array) => void {
  const queue: { frame: Uint8Array; queuedAt: number }[] = [];
  const stuck = createAlarm(attempt.signal);
  const lose = (cause?: unknown): void => attempt.fail(new CodedError('rtk.link_lost', {}, { cause }));
  let sending = false;

  async function send(frame: Uint8Array): Promise<void> {
    stuck.set(WRITE_TIMEOUT_MS, lose);
    for (let at = 0; at < frame.length && !attempt.signal.aborted; at += link.writeBytes) {
      const piece = frame.subarray(at, at + link.writeBytes);
      await link.write(piece);
      traffic.forwardedBytes += piece.length;
    }
    stuck.clear();
  }

  async function drain(): Promise<void> {
    sending = true;
    for (let next = queue.shift(); next; next = queue.shift()) {
      if (performance.now() - next.queuedAt > OLDEST_FRAME_MS) traffic.dropping = true;
      else await send(next.frame);
    }
    sending = false;
    traffic.dropping = false;
  }

  return (frame) => {
    if (queue.push({ frame, queuedAt: performance.now() }) > MOST_FRAMES) queue.shift();
    if (!sending) drain().catch(lose);
  };
}
