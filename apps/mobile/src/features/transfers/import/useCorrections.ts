import { useMemo, useState } from "react";

import { executeInOrder, usePendingVariables } from "../../../client/hooks/mutations";
import { useClient } from "../../../client/hooks/useClient";
import {
  correctImport,
  type ImportCorrections,
  type TaskImport,
} from "../../../client/mutations/imports";
import { applyCorrections } from "./applyCorrections";

/** `preview` shows each correction at once. Corrections are sent one at a time, in order. */
export function useCorrections(saved: TaskImport) {
  const client = useClient();
  const mutationKey = ["correctImport", saved.id];
  const pending = usePendingVariables<ImportCorrections>(mutationKey);
  const [hasCorrections, setHasCorrections] = useState(false);
  const preview = useMemo(() => pending.reduce(applyCorrections, saved), [pending, saved]);

  function saveCorrections(corrections: ImportCorrections): Promise<void> {
    setHasCorrections(true);
    return executeInOrder(client.queryClient, {
      mutationKey,
      scopeId: `import:${saved.id}`,
      variables: corrections,
      mutationFn: () => correctImport(client, saved.id, corrections),
    });
  }

  return { preview, hasCorrections, isSaving: pending.length > 0, saveCorrections };
}
