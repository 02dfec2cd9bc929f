const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 5 * 60_000;

/**
 * Background work that runs when woken, one run at a time. A run that fails, or resolves to false because
 * work is left, is repeated after ever longer pauses. Returns the function that wakes it.
 */
export function createChore(closed: AbortSignal, work: () => Promise<boolean>): () => void {
  let running = false;
  let woken = false;
  let pauseMs = FIRST_PAUSE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  closed.addEventListener('abort', () => clearTimeout(timer));

  async function run(): Promise<void> {
    woken = true;
    if (running) return;
    running = true;
    clearTimeout(timer);
    let finished = true;
    while (woken && !closed.aborted) {
      woken = false;
      finished = await work().catch(() => false);
    }
    running = false;
    if (finished || closed.aborted) return;
    timer = setTimeout(run, pauseMs);
    pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
  }

  return () => {
    pauseMs = FIRST_PAUSE_MS;
    void run();
  };
}

/** Callers that ask for the same key while its task is under way share that one run. */
export function shareRuns<Result>(): (key: string, task: () => Promise<Result>) => Promise<Result> {
  const runs = new Map<string, Promise<Result>>();
  return (key, task) => {
    const run = runs.get(key) ?? task().finally(() => runs.delete(key));
    runs.set(key, run);
    return run;
  };
}
