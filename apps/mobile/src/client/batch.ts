/** Collects values and hands them to `flush` together, `delayMs` after the first one. */
export function createBatch<Value>(
  delayMs: number,
  signal: AbortSignal,
  flush: (values: Value[]) => void,
) {
  const pending = new Set<Value>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushNow() {
    clearTimeout(timer);
    timer = undefined;
    const values = [...pending];
    pending.clear();
    if (values.length > 0 && !signal.aborted) flush(values);
  }

  function add(value: Value) {
    if (signal.aborted) return;
    pending.add(value);
    timer ??= setTimeout(flushNow, delayMs);
  }

  return { add, flushNow };
}
