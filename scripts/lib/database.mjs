import { CommandError } from "./command.mjs";

/** @import { PythonRunner } from "./python.mjs" */

// The default is the one in apps/api/dev/settings.py.
const DATABASE_URL = process.env.DATABASE_URL || "postgres://127.0.0.1/threadwork";

/** Connects to the maintenance database, with the driver that the server uses. */
const CONNECT_SCRIPT = `
import os, sys, psycopg
try:
    psycopg.connect(os.environ["DATABASE_URL"], dbname="postgres", connect_timeout=5).close()
except psycopg.Error as error:
    sys.exit(str(error).splitlines()[0])
`;

/**
 * Returns DATABASE_URL with its database name replaced.
 * @param {string} databaseName
 */
export function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** @param {PythonRunner} runPython */
export async function checkPostgres(runPython) {
  const options = { env: { DATABASE_URL }, reject: false };
  const { failed, stderr } = await runPython(["-c", CONNECT_SCRIPT], options);
  if (failed) {
    throw new CommandError(
      `PostgreSQL is unreachable: start it, or set DATABASE_URL to its address (${stderr}).`,
    );
  }
}

/**
 * Creates the runner's database if it is missing, migrates it, and seeds it if it is empty.
 * @param {PythonRunner} runPython
 * @param {{ isSeeded?: boolean, isQuiet?: boolean }} [options]
 */
export async function prepareDatabase(runPython, { isSeeded = true, isQuiet = false } = {}) {
  await runPython(["manage.py", "prepare_database", ...(isSeeded ? [] : ["--no-seed"])], {
    stdout: isQuiet ? "ignore" : "inherit",
  });
}

/** @param {PythonRunner} runPython */
export async function dropDatabase(runPython) {
  await runPython(["manage.py", "prepare_database", "--drop"]);
}
