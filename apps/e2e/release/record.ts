// Writes releases/$RELEASE: what this commit's server and app store, for the upgrade tests.
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { cp, mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { execa } from "execa";

import { API_DIRECTORY, ROOT_DIRECTORY } from "../../../scripts/lib/paths.mjs";
import { expect, test } from "../support";
import { getRunEnvironment } from "../support/environment";
import { populatePhone } from "./populatePhone";
import { populateServer } from "./populateServer";
import { recordResponses } from "./recordResponses";

/** The reminder job runs once a minute. */
const REMINDER_TIMEOUT_MS = 90_000;

function formatJson(value) {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/** SQL statements only, without comments and psql commands, so that any driver can load it. */
async function dumpDatabase() {
  const options = ["--rows-per-insert=1000", "--no-owner", "--no-privileges", "--no-comments"];
  const { stdout } = await execa("pg_dump", [...options, getRunEnvironment().databaseUrl]);
  return stdout.replaceAll(/^(--|\\(un)?restrict ).*\n*/gm, "").replaceAll(/\n{3,}/g, "\n\n");
}

/** The SHA-256 of each migration file, by its path in apps/api. */
async function hashMigrations() {
  const names = await readdir(path.join(API_DIRECTORY, "threadwork"), { recursive: true });
  const checksums = {};
  for (const name of names.filter((entry) => /\/migrations\/\d\w+\.py$/.test(entry)).sort()) {
    const text = await readFile(path.join(API_DIRECTORY, "threadwork", name));
    checksums[`threadwork/${name}`] = createHash("sha256").update(text).digest("hex");
  }
  return checksums;
}

test("record the release", async ({ api, request, createPhone }) => {
  const version = process.env.RELEASE ?? "";
  expect(version, "RELEASE must be a format version, such as v2").toMatch(/^v\d+$/);
  const outputDirectory = path.join(ROOT_DIRECTORY, "releases", version);
  expect(existsSync(outputDirectory), `releases/${version} must not exist`).toBe(false);

  const page = await createPhone(null);
  const scenario = await populateServer(api, page);
  const phoneStorage = await populatePhone(page, scenario);
  const listReminders = async () =>
    (await scenario.users.ann.api.get("/notifications", { kind: "due_soon" })).results;
  await expect.poll(listReminders, { timeout: REMINDER_TIMEOUT_MS }).toHaveLength(1);
  const responses = await recordResponses(request, scenario);

  const users = Object.entries(scenario.users);
  const files = {
    "manifest.json": formatJson({
      recordedAt: new Date().toISOString(),
      tokens: Object.fromEntries(users.map(([name, { token }]) => [name, token])),
      sessionId: scenario.sessions.launch.id,
      ...scenario.deletions,
      migrations: await hashMigrations(),
    }),
    "database.sql": await dumpDatabase(),
    "responses.jsonl": responses.map((response) => `${JSON.stringify(response)}\n`).join(""),
    "phone-storage.json": formatJson(phoneStorage),
    "openapi.yaml": await readFile(path.join(API_DIRECTORY, "openapi.yaml")),
  };
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(outputDirectory, name), content);
  }
  await cp(getRunEnvironment().mediaDirectory, path.join(outputDirectory, "media"), {
    recursive: true,
  });
});
