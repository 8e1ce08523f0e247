import { randomBytes } from "node:crypto";
import { mkdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import type { ResultPromise } from "execa";
import getPort from "get-port";

import {
  checkPostgres,
  dropDatabase,
  getDatabaseUrl,
  prepareDatabase,
} from "../../../scripts/lib/database.mjs";
import { createPythonRunner } from "../../../scripts/lib/python.mjs";
import { getServerArguments, waitForServer } from "../../../scripts/lib/server.mjs";

const HOST = "127.0.0.1";

interface TestServer {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  mailDirectory: string;
  /** Stops the server, and removes its database, uploads and mail. */
  stop: () => Promise<void>;
}

/** Starts the real server on a free port, with a database and directories of its own. */
export async function startTestServer({ isSeeded }: { isSeeded: boolean }): Promise<TestServer> {
  const port = await getPort({ host: HOST });
  const url = `http://${HOST}:${port}`;
  const databaseName = `threadwork_e2e_${randomBytes(6).toString("hex")}`;
  const dataDirectory = path.join(tmpdir(), databaseName);
  const databaseUrl = getDatabaseUrl(databaseName);
  const mediaDirectory = path.join(dataDirectory, "media");
  const mailDirectory = path.join(dataDirectory, "mail");
  const runPython = await createPythonRunner({
    DATABASE_URL: databaseUrl,
    EMAIL_URL: `filemail:///${mailDirectory}`,
    MEDIA_ROOT: mediaDirectory,
    PUBLIC_URL: url,
    REDIS_URL: "",
  });
  await checkPostgres(runPython);

  let serverProcess: ResultPromise | undefined;
  async function stop(): Promise<void> {
    serverProcess?.kill();
    await serverProcess;
    await dropDatabase(runPython);
    await rm(dataDirectory, { recursive: true, force: true });
  }

  try {
    await mkdir(mailDirectory, { recursive: true });
    await prepareDatabase(runPython, { isSeeded, isQuiet: true });
    serverProcess = runPython([...getServerArguments(HOST, port), "--log-level", "error"], {
      stdio: ["ignore", "inherit", "inherit"],
      reject: false,
    });
    await waitForServer(url, serverProcess);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, databaseUrl, mediaDirectory, mailDirectory, stop };
}
