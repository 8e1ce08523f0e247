import assert from "node:assert/strict";
import { once } from "node:events";
import { connect } from "node:net";
import { after, before, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { execa } from "execa";
import getPort from "get-port";

import { API_DIRECTORY } from "../../../scripts/lib/paths.mjs";
import { waitForServer } from "../../../scripts/lib/server.mjs";
import { waitUntil } from "./clients";
import { readProcessCommand } from "./documentation";
import { limitResource } from "./faults";
import {
  createSessionOwners,
  createUploadBody,
  fetchJson,
  runWhileReading,
  sendRequest,
  uploadFile,
} from "./requests";
import { startCluster } from "./setup";

const MEBIBYTE = 2 ** 20;
const MEMORY_LIMIT_BYTES = 768 * MEBIBYTE;
const SHUTDOWN_TIMEOUT_MS = 60_000;

/** Prints a PNG of 200 KB that takes 200 MB to decode. */
const CREATE_IMAGE_SCRIPT = `
import sys
from PIL import Image
Image.new("RGBA", (7200, 7200)).save(sys.stdout.buffer, "PNG")
`;

let cluster;
let reader;
let writers;
let largeImage;

before(async () => {
  cluster = await startCluster();
  [reader, ...writers] = await createSessionOwners(cluster, 5);
  const options = { encoding: "buffer", stripFinalNewline: false };
  largeImage = (await cluster.runPython(["-c", CREATE_IMAGE_SCRIPT], options)).stdout;
});

after(() => cluster.destroy());

test("four concurrent 52-megapixel avatars are stored under a memory limit", async (context) => {
  context.after(await limitResource(cluster.workers[0], "data", MEMORY_LIMIT_BYTES));

  const users = await runWhileReading(reader, () =>
    Promise.all(
      writers.map((user) => fetchJson(user, "PUT", "/me/avatar", createUploadBody(largeImage))),
    ),
  );

  assert.equal(users.filter(({ avatarUrl }) => avatarUrl).length, 4);
});

test("four 52-megapixel images get thumbnails under a memory limit", async (context) => {
  context.after(await limitResource(cluster.jobWorker, "data", MEMORY_LIMIT_BYTES));

  const files = await Promise.all(writers.map((user) => uploadFile(user, largeImage)));

  await runWhileReading(reader, () =>
    waitUntil("every image has a thumbnail", async () => {
      const currentFiles = await Promise.all(
        files.map(({ id }, index) => fetchJson(writers[index], "GET", `/files/${id}/metadata`)),
      );
      return currentFiles.every(({ hasThumbnail }) => hasThumbnail);
    }),
  );
});

test("an upload that the temporary directory cannot hold gets a clear error", async (context) => {
  context.after(await limitResource(cluster.workers[0], "fsize", 4 * MEBIBYTE));
  const [user] = writers;
  const body = createUploadBody(new Uint8Array(8 * MEBIBYTE));

  const response = await runWhileReading(reader, () =>
    sendRequest(user, "POST", `/sessions/${user.sessionId}/files`, body),
  );

  assert.deepEqual([response.status, (await response.json()).code], [507, "storage_unavailable"]);
});

test("the documented web command exits on SIGTERM with a half-sent request", async (context) => {
  const port = await getPort({ host: "127.0.0.1" });
  const server = execa("sh", ["-c", `exec ${await readProcessCommand("Web")} --port ${port}`], {
    cwd: API_DIRECTORY,
    // The request's own timeout must not be what ends it.
    env: { ...cluster.settings, CLIENT_TIMEOUT_SECONDS: "3600" },
    forceKillAfterDelay: false,
    reject: false,
  });
  context.after(() => server.kill("SIGTERM"));
  await waitForServer(`http://127.0.0.1:${port}`, server);
  const connection = connect(port, "127.0.0.1").on("error", () => {});
  context.after(() => connection.destroy());
  connection.write(
    "PATCH /me HTTP/1.1\r\nHost: 127.0.0.1\r\nContent-Length: 9\r\nExpect: 100-continue\r\n\r\n",
  );
  await once(connection, "data");

  server.kill("SIGTERM");

  const result = await runWhileReading(reader, () =>
    Promise.race([server, sleep(SHUTDOWN_TIMEOUT_MS, null, { ref: false })]),
  );
  assert.equal(result?.exitCode, 0);
});
