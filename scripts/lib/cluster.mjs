import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { execa } from "execa";
import getPort from "get-port";
import which from "which";

import { CommandError } from "./command.mjs";
import { getDatabaseUrl } from "./database.mjs";
import { createPythonRunner } from "./python.mjs";
import { waitForServer } from "./server.mjs";

/** @import { ResultPromise } from "execa" */

const HOST = "127.0.0.1";
const POLL_INTERVAL_MS = 100;

/**
 * A process that can be killed and started again.
 * @param {() => ResultPromise} spawn
 * @param {(subprocess: ResultPromise) => Promise<unknown>} [waitUntilReady]
 */
function createService(spawn, waitUntilReady) {
  /** @type {ResultPromise | undefined} */
  let subprocess;
  return {
    getPid: () => subprocess?.pid,
    /** @param {NodeJS.Signals} signal */
    sendSignal: (signal) => subprocess?.kill(signal),
    waitForExit: async () => await subprocess,
    async start() {
      subprocess = spawn();
      await waitUntilReady?.(subprocess);
    },
    async kill() {
      subprocess?.kill("SIGKILL");
      await subprocess;
    },
  };
}

/**
 * Prepares a production-settings deployment on loopback: its own Redis, `workerCount` servers on
 * ports of their own, and a Celery worker. The caller creates the database, then calls `start`.
 * @param {object} options
 * @param {string} options.databaseName
 * @param {number} options.workerCount
 * @param {"inherit" | "ignore"} [options.serverLogs]
 * @param {string} [options.application] The ASGI application that the servers run.
 * @param {NodeJS.ProcessEnv} [options.environment] Additional or replaced settings.
 * @param {NodeJS.ProcessEnv[]} [options.workerEnvironments] The same, for the server at each index.
 */
export async function createCluster({
  databaseName,
  workerCount,
  serverLogs = "inherit",
  application = "config.asgi:application",
  environment = {},
  workerEnvironments = [],
}) {
  if (!(await which("redis-server", { nothrow: true }))) {
    throw new CommandError("redis-server is not on PATH: install Redis.");
  }
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "threadwork-cluster-"));
  const redisPort = String(await getPort({ host: HOST }));
  const settings = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    REDIS_URL: `redis://${HOST}:${redisPort}`,
    SECRET_KEY: randomBytes(32).toString("hex"),
    PUBLIC_URL: `http://${HOST}`,
    EMAIL_URL: "dummymail://",
    MEDIA_ROOT: path.join(dataDirectory, "media"),
    ...environment,
  };
  const runPython = await createPythonRunner(settings);

  /**
   * @param {string[]} moduleArguments
   * @param {NodeJS.ProcessEnv} [processEnvironment]
   */
  function runInProduction(moduleArguments, processEnvironment) {
    return runPython(["-m", ...moduleArguments], {
      env: { DJANGO_SETTINGS_MODULE: "config.settings", ...processEnvironment },
      stdio: ["ignore", "ignore", serverLogs],
      reject: false,
    });
  }

  /** @param {string[]} command */
  async function queryRedis(command) {
    return (await execa("redis-cli", ["-p", redisPort, ...command], { reject: false })).stdout;
  }

  const redisArguments = ["--bind", HOST, "--port", redisPort, "--save", ""];
  const redis = createService(
    () => execa("redis-server", redisArguments, { cwd: dataDirectory, reject: false }),
    async (subprocess) => {
      while ((await queryRedis(["ping"])) !== "PONG") {
        if (subprocess.exitCode !== null) throw new CommandError("redis-server did not start.");
        await sleep(POLL_INTERVAL_MS);
      }
    },
  );

  /** @param {number} index */
  async function createWorker(index) {
    const port = String(await getPort({ host: HOST }));
    const url = `http://${HOST}:${port}`;
    const serverArguments = ["--host", HOST, "--port", port, "--log-level", "warning"];
    const service = createService(
      () =>
        runInProduction(
          ["config.server", application, ...serverArguments],
          workerEnvironments[index],
        ),
      (subprocess) => waitForServer(url, subprocess),
    );
    return { url, ...service };
  }

  const workers = await Promise.all(
    Array.from({ length: workerCount }, (_, index) => createWorker(index)),
  );
  const celeryCommand = ["celery", "--app", "config"];
  const jobWorker = createService(() =>
    runInProduction([...celeryCommand, "worker", "--concurrency", "2"]),
  );
  const scheduler = createService(() =>
    runInProduction([...celeryCommand, "beat", "--schedule", path.join(dataDirectory, "schedule")]),
  );

  return {
    redis,
    workers,
    jobWorker,
    /** Celery beat, which `start` does not start. */
    scheduler,
    settings,
    runPython,
    /** Counts the workers that currently receive events. A worker subscribes at its first socket. */
    async countSubscribers() {
      const reply = await queryRedis(["pubsub", "numsub", `events:${databaseName}`]);
      return Number(reply.split("\n").at(-1));
    },
    async start() {
      await redis.start();
      await Promise.all([...workers, jobWorker].map((service) => service.start()));
    },
    async stop() {
      await Promise.all([...workers, jobWorker, scheduler, redis].map((service) => service.kill()));
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
