/** Collects distinct values and passes them to `processValues`, `delayMs` after the first one. */
export function createBatch<Value>(
  delayMs: number,
  signal: AbortSignal,
  processValues: (values: Value[]) => void,
) {
  const pendingValues = new Set<Value>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushValues() {
    clearTimeout(timer);
    timer = undefined;
    const values = [...pendingValues];
    pendingValues.clear();
    if (values.length > 0 && !signal.aborted) processValues(values);
  }

  function addValue(value: Value) {
    if (signal.aborted) return;
    pendingValues.add(value);
    timer ??= setTimeout(flushValues, delayMs);
  }

  return { addValue, flushValues };
}
