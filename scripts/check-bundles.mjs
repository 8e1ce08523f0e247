// Exports the iOS and Android bundles, and fails if either contains dev or test code.
import { readFile } from "node:fs/promises";
import path from "node:path";

import { CommandError, runCommand } from "./lib/command.mjs";
import { runExpo } from "./lib/expo.mjs";
import { MOBILE_DIRECTORY } from "./lib/paths.mjs";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, "dist");
const ENTRY_MODULE = "/apps/mobile/index.ts";
const FORBIDDEN_MODULE = /^\/apps\/mobile\/((dev|test)\/|src\/.*(\/test\/|\.test\.))/;

/** @param {string} relativePath */
async function readOutputJson(relativePath) {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

/** @param {string} platform */
async function checkBundle(platform) {
  const { fileMetadata } = await readOutputJson("metadata.json");
  /** @type {{ sources: string[] }} */
  const { sources } = await readOutputJson(`${fileMetadata[platform].bundle}.map`);
  // Proves that the source map spells paths the way FORBIDDEN_MODULE expects.
  if (!sources.includes(ENTRY_MODULE)) {
    throw new CommandError(`The ${platform} source map does not list ${ENTRY_MODULE}.`);
  }
  const forbiddenModules = sources.filter((source) => FORBIDDEN_MODULE.test(source));
  if (forbiddenModules.length > 0) {
    throw new CommandError(`The ${platform} bundle contains ${forbiddenModules.join(", ")}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

await runCommand(async () => {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // The Hermes compiler has no build for Linux on Arm.
  await runExpo(MOBILE_DIRECTORY, [
    "export",
    ...platformArguments,
    "--no-bytecode",
    "--source-maps",
  ]);
  for (const platform of PLATFORMS) await checkBundle(platform);
});
