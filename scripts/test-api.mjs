// Runs the server's tests after checking their prerequisites. Arguments go to pytest.
import { availableParallelism } from "node:os";

import { runCommand } from "./lib/command.mjs";
import { checkPostgres } from "./lib/database.mjs";
import { createPythonRunner } from "./lib/python.mjs";

// Half the cores, because `npm test` runs Jest on the other half. Each worker may open 16 of
// PostgreSQL's default 100 connections, hence the maximum.
const MAX_WORKER_COUNT = 4;
const workerCount = Math.min(Math.floor(availableParallelism() / 2), MAX_WORKER_COUNT);

function getPytestArguments() {
  const commandArguments = process.argv.slice(2);
  // Each worker migrates its own database, which costs more than it saves on part of the suite.
  const isParallel = commandArguments.length === 0 && workerCount > 1;
  return isParallel ? [`--numprocesses=${workerCount}`] : commandArguments;
}

await runCommand(async () => {
  const runPython = await createPythonRunner();
  await checkPostgres(runPython);
  const pytestArguments = ["-m", "pytest", ...getPytestArguments()];
  const { exitCode } = await runPython(pytestArguments, { stdio: "inherit", reject: false });
  process.exitCode = exitCode ?? 1;
});
