import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { ApiError } from "../../../api/errors";
import { useClient } from "../../../client/hooks/useClient";
import { getDayKey } from "../../../lib/calendarDate";
import { playHaptic } from "../../../platform/haptics";
import { useServices } from "../../../platform/services";
import type { LocalFile } from "../../../platform/types";
import { showToast } from "../../../ui/overlays/showToast";

const MIME_TYPES = { csv: "text/csv", zip: "application/zip" };

const INTERRUPTED_MESSAGE =
  "The export didn't finish. Check your connection and your phone's free space, then try again.";
const SERVER_ERROR_MESSAGE = "The server couldn't make the export. Try again in a moment.";
// A native download discards the body of an error response.
const MESSAGES_BY_STATUS: Record<number, string> = {
  401: "You've been signed out. Sign in again to export.",
  404: "This was deleted, or you no longer have access to it.",
  429: "You've started too many exports. Wait a while and try again.",
  503: "The server is busy. Try again in a few minutes.",
};

export type ExportFormat = keyof typeof MIME_TYPES;

export type ExportState =
  | { status: "idle" }
  | { status: "running"; receivedBytes: number }
  | { status: "ready"; file: LocalFile }
  | { status: "failed"; message: string };

interface ExportSource {
  /** Undefined for the user's own data, which is always a ZIP archive. */
  sessionId?: string;
  /** The start of the file's name. */
  title: string;
  format: ExportFormat;
}

function describeFailure(error: unknown): string {
  if (!(error instanceof ApiError) || error.status === 0) return INTERRUPTED_MESSAGE;
  return MESSAGES_BY_STATUS[error.status] ?? SERVER_ERROR_MESSAGE;
}

/** Downloads an export, then opens the share sheet. Unmounting cancels the download. */
export function useExport({ sessionId, title, format }: ExportSource) {
  const { serverUrl, token, userId } = useClient();
  const { downloads } = useServices();
  const navigation = useNavigation();
  const [state, setState] = useState<ExportState>({ status: "idle" });
  const requestRef = useRef<AbortController>(null);

  useEffect(() => () => requestRef.current?.abort(), []);

  async function shareExport(file: LocalFile) {
    try {
      await downloads.shareFile(file);
    } catch {
      showToast({ tone: "danger", message: "Couldn't open the share sheet. Try again." });
    }
  }

  async function startExport() {
    if (requestRef.current) return;
    requestRef.current = new AbortController();
    const { signal } = requestRef.current;
    const path = sessionId ? `/sessions/${sessionId}/export?format=${format}` : "/me/export";
    setState({ status: "running", receivedBytes: 0 });
    try {
      const file = await downloads.downloadExport({
        userId,
        sessionId,
        token,
        url: serverUrl + path,
        name: `${title} ${getDayKey(new Date())}.${format}`,
        mime: MIME_TYPES[format],
        signal,
        onBytesReceived(receivedBytes) {
          if (requestRef.current?.signal === signal) setState({ status: "running", receivedBytes });
        },
      });
      if (signal.aborted) return;
      setState({ status: "ready", file });
      playHaptic("success");
      if (navigation.isFocused()) void shareExport(file);
    } catch (error) {
      if (signal.aborted) return;
      setState({ status: "failed", message: describeFailure(error) });
      playHaptic("error");
    }
    requestRef.current = null;
  }

  function cancelExport() {
    requestRef.current?.abort();
    requestRef.current = null;
    setState({ status: "idle" });
  }

  return { state, startExport, cancelExport, shareExport };
}

export type ExportControls = ReturnType<typeof useExport>;
