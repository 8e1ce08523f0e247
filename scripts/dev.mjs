// Starts the server, Metro for phones and the browser preview. With --api-only, the server alone.
import { createRequire } from "node:module";
import { parseArgs } from "node:util";

import { runCommand } from "./lib/command.mjs";
import { checkPostgres, prepareDatabase } from "./lib/database.mjs";
import { runExpo } from "./lib/expo.mjs";
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from "./lib/paths.mjs";
import { getConfiguredPort } from "./lib/ports.mjs";
import { createPythonRunner } from "./lib/python.mjs";
import { getServerArguments, waitForServer } from "./lib/server.mjs";

/** @type {typeof import("lan-network")} The package has a CommonJS entry point only. */
const { lanNetwork } = createRequire(import.meta.url)("lan-network");

const shutdown = new AbortController();

/**
 * Aborting `shutdown` stops every process that was started with these options.
 * @type {import("execa").Options}
 */
const PROCESS_OPTIONS = {
  cancelSignal: shutdown.signal,
  stdio: ["ignore", "inherit", "inherit"],
  reject: false,
};

/**
 * Aborts `shutdown` when `subprocess` exits, and sets exit code 1 if it failed before the abort.
 * @param {import("execa").ResultPromise} subprocess
 */
function superviseProcess(subprocess) {
  void subprocess.then(({ failed }) => {
    if (failed && !shutdown.signal.aborted) process.exitCode = 1;
    shutdown.abort();
  });
}

/** @param {number} port */
async function startServer(port) {
  const runPython = await createPythonRunner();
  await checkPostgres(runPython);
  await prepareDatabase(runPython);

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => shutdown.abort());
  // Phones connect over the LAN. The server answers its /dev routes on loopback only.
  const server = runPython([...getServerArguments("0.0.0.0", port), "--reload"], PROCESS_OPTIONS);
  superviseProcess(server);
  await waitForServer(`http://127.0.0.1:${port}`, server);
  console.log(`\nServer: http://localhost:${port} (sign-in codes are printed here)`);
}

/**
 * @param {number} port
 * @param {number} apiPort
 */
function startPreview(port, apiPort) {
  superviseProcess(
    runExpo(PREVIEW_DIRECTORY, ["start", "--localhost", "--port", String(port)], {
      ...PROCESS_OPTIONS,
      // stdout is ignored so that the QR code of the phone's Metro server stays visible.
      stdio: ["ignore", "ignore", "inherit"],
      env: { EXPO_PUBLIC_SERVER_URL: `http://localhost:${apiPort}` },
    }),
  );
  console.log(`Browser preview: http://localhost:${port}`);
}

/**
 * @param {number} port
 * @param {number} apiPort
 */
async function startPhoneMetro(port, apiPort) {
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    (await lanNetwork({ noProbe: true, noDhcp: true })).address;
  const serverUrl = `http://${host}:${apiPort}`;
  console.log(`Phone: open exp://${host}:${port} in Expo Go; it connects to ${serverUrl}\n`);
  superviseProcess(
    runExpo(MOBILE_DIRECTORY, ["start", "--port", String(port)], {
      ...PROCESS_OPTIONS,
      stdio: "inherit",
      env: { EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    }),
  );
}

const { values: options } = parseArgs({ options: { "api-only": { type: "boolean" } } });

await runCommand(async () => {
  const apiPort = await getConfiguredPort("API_PORT", 8000);
  if (options["api-only"]) return startServer(apiPort);

  const metroPort = await getConfiguredPort("METRO_PORT", 8081);
  const previewPort = await getConfiguredPort("PREVIEW_PORT", 8082);
  await startServer(apiPort);
  startPreview(previewPort, apiPort);
  await startPhoneMetro(metroPort, apiPort);
});
if (process.exitCode) shutdown.abort();
