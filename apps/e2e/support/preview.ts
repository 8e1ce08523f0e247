import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import sirv from "sirv";

import { runExpo } from "../../../scripts/lib/expo.mjs";
import { PREVIEW_DIRECTORY } from "../../../scripts/lib/paths.mjs";

export const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, "dist");

export async function exportPreview(): Promise<void> {
  await runExpo(PREVIEW_DIRECTORY, ["export", "--platform", "web", "--no-minify"]);
}

/** Serves the last export on a free loopback port. */
export async function servePreview(): Promise<{ url: string; stop: () => void }> {
  const server = createServer(sirv(EXPORT_DIRECTORY, { etag: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}
