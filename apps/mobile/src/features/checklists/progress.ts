export interface Progress {
  /** From 0 to 1. */
  fraction: number;
  isComplete: boolean;
  /** "1 of 3". */
  label: string;
}

export function getProgress(items: readonly { done: boolean }[]): Progress {
  if (items.length === 0) return { fraction: 0, isComplete: false, label: "No items" };
  const doneCount = items.filter(({ done }) => done).length;
  return {
    fraction: doneCount / items.length,
    isComplete: doneCount === items.length,
    label: `${doneCount} of ${items.length}`,
  };
}
