/** Runs `stop` when the signal aborts, or now if it has. */
export function onAbort(signal: AbortSignal, stop: () => void): void {
  if (signal.aborted) stop();
  else signal.addEventListener('abort', stop, { once: true });
}

/** A lifetime that ends with its parent at the latest, and leaves no listener on it. */
export function within(parent: AbortSignal): AbortController {
  const child = new AbortController();
  const abort = (): void => child.abort();
  onAbort(parent, abort);
  onAbort(child.signal, () => parent.removeEventListener('abort', abort));
  return child;
}

export interface Alarm {
  /** Replaces whatever was set before. */
  set(delayMs: number, ring: () => void): void;
  clear(): void;
}

/** One timer, which never rings after the signal has aborted. */
export function createAlarm(signal: AbortSignal): Alarm {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const clear = (): void => clearTimeout(timer);
  onAbort(signal, clear);
  return {
    clear,
    set(delayMs, ring) {
      clear();
      if (!signal.aborted) timer = setTimeout(ring, delayMs);
    },
  };
}

export function repeat(signal: AbortSignal, everyMs: number, task: () => void): void {
  const timer = setInterval(task, everyMs);
  onAbort(signal, () => clearInterval(timer));
}
