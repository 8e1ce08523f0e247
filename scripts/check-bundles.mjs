// Exports the iOS and Android bundles, and fails if either is too large or has dev or test code.
import { readFile, stat } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";

import { CommandError, runCommand } from "./lib/command.mjs";
import { runExpo } from "./lib/expo.mjs";
import { HAS_HERMES_COMPILER } from "./lib/hermes.mjs";
import { MOBILE_DIRECTORY } from "./lib/paths.mjs";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, "dist");
const ENTRY_MODULE = "/apps/mobile/index.ts";
const FORBIDDEN_MODULE = /^\/apps\/mobile\/((dev|test)\/|src\/.*(\/test\/|\.test\.))/;
/** Without the Hermes compiler, the limit applies to the JavaScript. */
const MAX_BUNDLE_BYTES = 7_000_000;

/** @param {string} filePath */
async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, "utf8"));
}

/** @param {number} byteCount */
function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/**
 * @param {string} platform
 * @param {string} bundlePath
 */
async function checkModules(platform, bundlePath) {
  /** @type {{ sources: string[] }} */
  const { sources } = await readJson(`${bundlePath}.map`);
  // Verifies that `sources` has the path format that FORBIDDEN_MODULE matches.
  if (!sources.includes(ENTRY_MODULE)) {
    throw new CommandError(`The ${platform} source map does not list ${ENTRY_MODULE}.`);
  }
  const forbiddenModules = sources.filter((source) => FORBIDDEN_MODULE.test(source));
  if (forbiddenModules.length > 0) {
    throw new CommandError(`The ${platform} bundle contains ${forbiddenModules.join(", ")}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

/**
 * @param {string} platform
 * @param {string} bundlePath
 */
async function checkSize(platform, bundlePath) {
  const { size } = await stat(bundlePath);
  const format = HAS_HERMES_COMPILER ? "Hermes bytecode" : "JavaScript";
  console.log(`${platform}: ${formatMegabytes(size)} of ${format}`);
  if (size > MAX_BUNDLE_BYTES) {
    throw new CommandError(`The ${platform} bundle exceeds ${formatMegabytes(MAX_BUNDLE_BYTES)}.`);
  }
}

await runCommand(async () => {
  await runExpo(MOBILE_DIRECTORY, [
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
    "--source-maps",
    // Metro's default is a single worker on two cores.
    ...["--max-workers", String(availableParallelism())],
  ]);
  const { fileMetadata } = await readJson(path.join(OUTPUT_DIRECTORY, "metadata.json"));
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    await checkModules(platform, bundlePath);
    await checkSize(platform, bundlePath);
  }
});
