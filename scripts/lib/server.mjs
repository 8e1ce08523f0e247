import { setTimeout as sleep } from "node:timers/promises";

import { CommandError } from "./command.mjs";

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

/**
 * Returns the Python arguments that serve the API and Socket.IO with the dev settings.
 * @param {string} host
 * @param {number} port
 */
export function getServerArguments(host, port) {
  return [
    ...["-m", "uvicorn", "dev.asgi:application"],
    ...["--host", host, "--port", String(port), "--timeout-graceful-shutdown", "2"],
    // As in config/server.py.
    ...["--timeout-keep-alive", "75"],
  ];
}

/**
 * Resolves when GET /health succeeds. Rejects when serverProcess exits first, or on timeout.
 * @param {string} serverUrl
 * @param {{ exitCode: number | null }} serverProcess
 */
export async function waitForServer(serverUrl, serverProcess) {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (serverProcess.exitCode === null && !signal.aborted) {
    const response = await fetch(`${serverUrl}/health`, { signal }).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new CommandError(`The server did not start at ${serverUrl}: its output names the cause.`);
}
