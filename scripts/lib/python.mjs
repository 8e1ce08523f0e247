import path from "node:path";

import { execa } from "execa";

import { CommandError } from "./command.mjs";
import { API_DIRECTORY } from "./paths.mjs";

/**
 * Returns a function that runs the server's Python interpreter in apps/api with the dev settings.
 * @param {NodeJS.ProcessEnv} [environment] Additional environment variables.
 */
export async function createPythonRunner(environment = {}) {
  const executable = await findPythonExecutable();
  /**
   * @param {string[]} pythonArguments
   * @param {import("execa").Options} [options]
   */
  return (pythonArguments, options = {}) =>
    execa(executable, pythonArguments, {
      cwd: API_DIRECTORY,
      ...options,
      env: {
        DJANGO_SETTINGS_MODULE: "dev.settings",
        PYTHONUNBUFFERED: "1",
        ...environment,
        ...options.env,
      },
    });
}

/** @typedef {Awaited<ReturnType<typeof createPythonRunner>>} PythonRunner */

async function findPythonExecutable() {
  const execute = execa({ cwd: API_DIRECTORY, reject: false });
  const poetry = await execute("poetry", ["env", "info", "--executable"]);
  if (poetry.code === "ENOENT") {
    throw new CommandError(
      "Poetry is not on PATH: install it (https://python-poetry.org/docs/), then run `poetry -C apps/api install`.",
    );
  }
  const executable = path.resolve(API_DIRECTORY, poetry.stdout);
  if (poetry.failed || (await execute(executable, ["-c", "import django, uvicorn"])).failed) {
    throw new CommandError(
      "The server's packages are not installed: run `poetry -C apps/api install`.",
    );
  }
  return executable;
}
