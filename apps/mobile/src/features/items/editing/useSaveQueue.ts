import { useRef, useState } from "react";

/** Runs an editor's saves one at a time, so that each starts from the result of the one before. */
export function useSaveQueue() {
  const [pendingCount, setPendingCount] = useState(0);
  const lastSaveRef = useRef<Promise<boolean>>(undefined);

  /** `runSave` resolves to whether it saved, and must not reject. */
  function enqueueSave(runSave: () => Promise<boolean>): Promise<boolean> {
    setPendingCount((count) => count + 1);
    const save: Promise<boolean> = waitForSaves()
      .then(() => runSave())
      .finally(() => {
        if (lastSaveRef.current === save) lastSaveRef.current = undefined;
        setPendingCount((count) => count - 1);
      });
    lastSaveRef.current = save;
    return save;
  }

  /** Resolves to the result of the last pending save, or to true if there is none. */
  function waitForSaves(): Promise<boolean> {
    return lastSaveRef.current ?? Promise.resolve(true);
  }

  return { isPending: pendingCount > 0, enqueueSave, waitForSaves };
}
