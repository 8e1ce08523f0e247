import type { FullConfig } from "@playwright/test";

import { CommandError } from "../../../scripts/lib/command.mjs";
import { findChromium } from "./chromium";
import { setRunEnvironment } from "./environment";
import { exportPreview, servePreview } from "./preview";
import { startTestServer } from "./testServer";

/** Starts the preview and the real server, and returns the function that removes them. */
export default async function setUpRun(config: FullConfig): Promise<() => Promise<void>> {
  if (!findChromium()) {
    throw new CommandError("Chromium was not found: add it to PATH, or set CHROMIUM_PATH.");
  }
  if (!process.env.REUSE_EXPORT) await exportPreview();

  const preview = await servePreview();
  const server = await startTestServer({ isSeeded: config.metadata.isSeeded === true });
  setRunEnvironment({
    serverUrl: server.url,
    previewUrl: preview.url,
    databaseUrl: server.databaseUrl,
    mediaDirectory: server.mediaDirectory,
    mailDirectory: server.mailDirectory,
  });

  return async () => {
    preview.stop();
    await server.stop();
  };
}
