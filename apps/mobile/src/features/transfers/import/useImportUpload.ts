import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";

import { ApiError, isRetryableError } from "../../../api/errors";
import { LIMITS } from "../../../api/generated/limits";
import { useClient } from "../../../client/hooks/useClient";
import { uploadImport } from "../../../client/mutations/imports";
import { playHaptic } from "../../../platform/haptics";
import { useServices } from "../../../platform/services";
import type { LocalFile } from "../../../platform/types";
import { showError } from "../../../ui/overlays/showError";
import { getFileErrorMessage, validateFileSize } from "../../files/uploads/prepareFile";

interface Attempt {
  id: string;
  file: LocalFile;
}

export type Upload = Attempt &
  (
    | { status: "sending"; progress: number }
    | { status: "failed"; message: string; isRetryable: boolean }
  );

/** Picks and uploads a file. `upload` is undefined before the first pick and after a cancel. */
export function useImportUpload(
  sessionId: string | undefined,
  onUploaded: (importId: string) => void,
) {
  const client = useClient();
  const { media } = useServices();
  const [upload, setUpload] = useState<Upload>();
  const controllerRef = useRef<AbortController>(null);
  const isPickingRef = useRef(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function sendFile({ id, file }: Attempt) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress: number) => setUpload({ id, file, status: "sending", progress });
    try {
      validateFileSize(file, LIMITS.importBytes);
      onProgress(0);
      const preview = await uploadImport(client, { id, file, sessionId, signal, onProgress });
      if (preview) onUploaded(preview.id);
      else setUpload(undefined);
    } catch (error) {
      playHaptic("error");
      const message = error instanceof ApiError ? error.message : getFileErrorMessage(error, file);
      setUpload({ id, file, status: "failed", message, isRetryable: isRetryableError(error) });
    } finally {
      controllerRef.current = null;
    }
  }

  async function chooseFile() {
    // The native picker rejects a second call while it is open.
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    try {
      const [file] = await media.pickDocuments({ isMultiple: false });
      if (file) void sendFile({ id: randomUUID(), file });
    } catch (error) {
      showError(error);
    } finally {
      isPickingRef.current = false;
    }
  }

  return { upload, chooseFile, sendFile, cancelUpload: () => controllerRef.current?.abort() };
}
