import { randomBytes } from "node:crypto";

import { createCluster } from "../../../scripts/lib/cluster.mjs";
import { checkPostgres, dropDatabase, prepareDatabase } from "../../../scripts/lib/database.mjs";

/**
 * Starts a cluster with an empty database of its own, so test files can run concurrently. Takes
 * the options of `createCluster`. Call `destroy` in an `after` hook.
 */
export async function startCluster(options = {}) {
  const cluster = await createCluster({
    databaseName: `threadwork_cluster_${randomBytes(6).toString("hex")}`,
    workerCount: 1,
    // The faults fill the logs with expected errors.
    serverLogs: process.env.SHOW_SERVER_LOGS ? "inherit" : "ignore",
    ...options,
  });

  /** Runs Python source in `manage.py shell`, and returns its standard output. */
  async function runScript(source, environment = {}) {
    const shellArguments = ["manage.py", "shell", "--verbosity", "0", "--command", source];
    return (await cluster.runPython(shellArguments, { env: environment })).stdout;
  }

  async function destroy() {
    await cluster.stop();
    await dropDatabase(cluster.runPython);
  }

  await checkPostgres(cluster.runPython);
  try {
    await prepareDatabase(cluster.runPython, { isSeeded: false, isQuiet: true });
    await cluster.start();
  } catch (error) {
    await destroy();
    throw error;
  }
  return { ...cluster, runScript, destroy };
}
