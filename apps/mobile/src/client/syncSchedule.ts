/** Losing the latest event leaves no gap, so a timer also syncs. */
export const MAX_INTERVAL_MS = 120_000;
/** Doubles with each further failure, so that retries don't add to a server's overload. */
export const MAX_RETRY_INTERVAL_MS = 40_000;
/** The longer an outage, the more phones return with it and the more each has to fetch. */
const SPREAD_PER_OUTAGE = 3;
export const MAX_SPREAD_MS = 30_000;

/** A random delay between half of `maxDelayMs` and all of it, which keeps phones apart. */
function addJitter(maxDelayMs: number): number {
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Decides when to call `synchronize`. */
export function createSyncSchedule(synchronize: () => Promise<void>, signal: AbortSignal) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueTime = Infinity;
  let failureCount = 0;
  let isDeferred = false;
  signal.addEventListener("abort", () => clearTimeout(timer));

  /** Syncs after `delayMs`, unless a sync is due earlier. */
  function scheduleSync(delayMs: number) {
    if (signal.aborted || Date.now() + delayMs >= dueTime) return;
    clearTimeout(timer);
    dueTime = Date.now() + delayMs;
    timer = setTimeout(() => void syncAll(), delayMs);
  }

  function scheduleRetry() {
    scheduleSync(addJitter(Math.min(MAX_RETRY_INTERVAL_MS * 2 ** failureCount, MAX_INTERVAL_MS)));
  }

  /** Resolves to whether it succeeded. A sync in flight is not shared: it can be stalled or stale. */
  async function syncAll(): Promise<boolean> {
    if (signal.aborted) return false;
    isDeferred = false;
    dueTime = Infinity;
    scheduleSync(addJitter(MAX_INTERVAL_MS));
    try {
      await synchronize();
      failureCount = 0;
      return true;
    } catch {
      scheduleRetry();
      failureCount += 1;
      return false;
    }
  }

  /** Call when the socket connects. Defers the sync by a random delay that grows with `outageMs`. */
  function syncAfterConnect(outageMs: number) {
    failureCount = 0;
    if (outageMs <= 0) return void syncAll();
    isDeferred = true;
    scheduleSync(Math.random() * Math.min(outageMs * SPREAD_PER_OUTAGE, MAX_SPREAD_MS));
  }

  function syncIfDeferred() {
    if (isDeferred) void syncAll();
  }

  return { syncAll, syncAfterConnect, syncIfDeferred, scheduleRetry, isDeferred: () => isDeferred };
}
