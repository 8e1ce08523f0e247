import { useRef } from "react";
import { useStore } from "zustand";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { FileItem } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { useServices } from "../../platform/services";
import type { LocalFile } from "../../platform/types";
import { Button } from "../../ui/Button";
import { presentOverlay } from "../../ui/overlays/overlayStore";
import { SheetBody } from "../../ui/overlays/SheetBody";
import { showToast } from "../../ui/overlays/showToast";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { formatTransfer } from "./fileText";

/** A cached or small file arrives within this time, and needs no progress sheet. */
const PROGRESS_DELAY_MS = 400;

interface DownloadSheetProps {
  file: FileItem;
  progressStore: StoreApi<number>;
  onCancel: () => void;
}

function DownloadSheet({ file, progressStore, onCancel }: DownloadSheetProps) {
  const progress = useStore(progressStore);
  return (
    <SheetBody title={file.name} isPadded>
      <ProgressBar progress={progress} label={`Downloading ${file.name}`} />
      <Text color="muted">Downloading · {formatTransfer(progress, file.sizeBytes)}</Text>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </SheetBody>
  );
}

/** Resolves to true once `download` has settled, or to false if the user cancels first. */
async function waitWithProgress(
  download: Promise<unknown>,
  props: Omit<DownloadSheetProps, "onCancel">,
): Promise<boolean> {
  const settlement = Promise.allSettled([download]).then(() => true);
  const delay = new Promise((resolve) => setTimeout(resolve, PROGRESS_DELAY_MS, false));
  if (await Promise.race([settlement, delay])) return true;

  const hasSettled = await presentOverlay<boolean>({ label: "Downloading" }, (close) => {
    void settlement.then(close);
    return <DownloadSheet {...props} onCancel={() => close(false)} />;
  });
  return hasSettled ?? false;
}

/** Downloads a file, then passes it to the OS. Unless `hasViewer`, opening is sharing. */
export function useFileDownload() {
  const { serverUrl, token, userId } = useClient();
  const { downloads } = useServices();
  const isDownloadingRef = useRef(false);

  async function downloadAndPresent(
    file: FileItem,
    presentFile: (localFile: LocalFile) => Promise<void>,
  ) {
    if (isDownloadingRef.current) return;
    isDownloadingRef.current = true;
    const request = new AbortController();
    const progressStore = createStore(() => 0);
    const download = downloads.downloadFile({
      userId,
      token,
      sessionId: file.sessionId,
      fileId: file.id,
      url: `${serverUrl}/files/${file.id}`,
      name: file.name,
      mime: file.mime,
      signal: request.signal,
      onProgress: (progress) => progressStore.setState(progress),
    });
    const hasSettled = await waitWithProgress(download, { file, progressStore });
    isDownloadingRef.current = false;
    if (!hasSettled) return request.abort();

    try {
      await presentFile(await download);
    } catch {
      const message = `Couldn't open “${file.name}”. Check your connection and try again.`;
      showToast({ tone: "danger", message });
    }
  }

  return {
    hasViewer: downloads.viewFile !== undefined,
    openFile: (file: FileItem) =>
      downloadAndPresent(file, downloads.viewFile ?? downloads.shareFile),
    shareFile: (file: FileItem) => downloadAndPresent(file, downloads.shareFile),
  };
}
