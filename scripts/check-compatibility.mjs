// Fails if openapi.yaml breaks the latest release's API in a way that CHANGELOG.md does not name.
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { parse as parseYaml } from "yaml";

import { findUndocumentedChanges } from "./lib/apiDiff.mjs";
import { CommandError, runCommand } from "./lib/command.mjs";
import { ROOT_DIRECTORY } from "./lib/paths.mjs";

/** @param {string} relativePath From the repository root. */
function readText(relativePath) {
  return readFile(path.join(ROOT_DIRECTORY, relativePath), "utf8");
}

async function findLatestRelease() {
  const names = await readdir(path.join(ROOT_DIRECTORY, "releases"));
  const versions = names.filter((name) => /^v\d+$/.test(name)).map((name) => Number(name.slice(1)));
  return `v${Math.max(...versions)}`;
}

await runCommand(async () => {
  const release = await findLatestRelease();
  const changes = findUndocumentedChanges(
    parseYaml(await readText(`releases/${release}/openapi.yaml`)),
    parseYaml(await readText("apps/api/openapi.yaml")),
    await readText("CHANGELOG.md"),
  );
  if (changes.length === 0) return;
  const lines = new Set(
    changes.map(({ subject, description }) => `  \`${subject}\` ${description}`),
  );
  throw new CommandError(
    [
      `apps/api/openapi.yaml breaks clients of release ${release}:`,
      ...lines,
      'Revert each change, or name it in backticks under "Unreleased", "Breaking changes" in CHANGELOG.md.',
    ].join("\n"),
  );
});
