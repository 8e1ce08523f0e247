// Generates the OpenAPI file from the server, and from it the app's types, limits and schema hash.
// With --check, writes nothing and fails if a committed file is stale.
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import openapiTypescript, { astToString } from "openapi-typescript";
import { parse as parseYaml } from "yaml";

import { CommandError, runCommand } from "./lib/command.mjs";
import { ROOT_DIRECTORY } from "./lib/paths.mjs";
import { createPythonRunner } from "./lib/python.mjs";

const HEADER =
  "// Generated from apps/api/openapi.yaml by `npm run generate:api`. Do not edit.\n\n";

/**
 * @param {string[]} spectacularArguments
 * @returns {Promise<[string, string][]>} Each file's path from the repository root, and its text.
 */
async function generateFiles(spectacularArguments) {
  const runPython = await createPythonRunner();
  const { stdout } = await runPython(["manage.py", "spectacular", ...spectacularArguments], {
    stderr: "inherit",
  });
  const openapi = `${String(stdout).trimEnd()}\n`;
  // Without defaultNonNullable: false, a request field with a default value becomes required.
  const types = await openapiTypescript(openapi, { defaultNonNullable: false });
  // Comments are left out, so that a reworded description keeps the phones' caches.
  const schemaHash = createHash("sha256")
    .update(astToString(types, { formatOptions: { removeComments: true } }))
    .digest("hex")
    .slice(0, 16);
  const limits = JSON.stringify(parseYaml(openapi)["x-limits"], null, 2);
  return [
    ["apps/api/openapi.yaml", openapi],
    ["apps/mobile/src/api/generated/schema.ts", HEADER + astToString(types)],
    [
      "apps/mobile/src/api/generated/schemaHash.ts",
      `${HEADER}export const API_SCHEMA_HASH = "${schemaHash}";\n`,
    ],
    [
      "apps/mobile/src/api/generated/limits.ts",
      `${HEADER}export const LIMITS = ${limits} as const;\n`,
    ],
  ];
}

async function writeFiles() {
  for (const [relativePath, text] of await generateFiles([])) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, text);
  }
}

async function checkFiles() {
  for (const [relativePath, text] of await generateFiles(["--validate", "--fail-on-warn"])) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!existsSync(filePath) || (await readFile(filePath, "utf8")) !== text) {
      throw new CommandError(`${relativePath} is stale: run \`npm run generate:api\`.`);
    }
  }
}

const { values: options } = parseArgs({ options: { check: { type: "boolean" } } });
await runCommand(options.check ? checkFiles : writeFiles);
