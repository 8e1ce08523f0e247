import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, before, describe, test } from "node:test";

import { waitUntil } from "./clients";
import { createSessionOwners, fetchJson, runWhileReading, uploadFile } from "./requests";
import { startCluster } from "./setup";

const PHOTO_COUNT = 40;
const TEN_MINUTES_MS = 600_000;

let cluster;

before(async () => {
  cluster = await startCluster();
  await cluster.scheduler.start();
});

after(() => cluster.destroy());

describe("Redis is paused while one user writes and another keeps reading", () => {
  let writer;
  let results;

  async function sendRequests() {
    const photo = await readFile(new URL("../../mobile/assets/icon.png", import.meta.url));
    const sessionPath = `/sessions/${writer.sessionId}`;
    const [task, ...files] = await Promise.all([
      fetchJson(writer, "POST", `${sessionPath}/tasks`, {
        title: "Book the venue",
        assigneeId: writer.userId,
        dueAt: new Date(Date.now() + TEN_MINUTES_MS).toISOString(),
        dueAllDay: false,
      }),
      ...Array.from({ length: PHOTO_COUNT }, () => uploadFile(writer, photo)),
    ]);
    return { task, files, health: await fetchJson(writer, "GET", "/health") };
  }

  before(async () => {
    const owners = await createSessionOwners(cluster, 2);
    writer = owners[0];
    cluster.redis.sendSignal("SIGSTOP");
    results = await runWhileReading(owners[1], sendRequests);
    cluster.redis.sendSignal("SIGCONT");
  });

  test("every upload succeeds", () => {
    assert.equal(results.files.filter(({ isImage }) => isImage).length, PHOTO_COUNT);
  });

  test("/health reports Redis, and keeps its status", () => {
    assert.deepEqual([results.health.status, results.health.redis], ["ok", "unavailable"]);
  });

  test("once Redis resumes, beat and the job worker make every thumbnail", async () => {
    await waitUntil("every photo has a thumbnail", async () => {
      const page = await fetchJson(writer, "GET", `/sessions/${writer.sessionId}/files`);
      return page.results.filter(({ hasThumbnail }) => hasThumbnail).length === PHOTO_COUNT;
    });
  });

  test("once Redis resumes, beat and the job worker send the task's reminder", async () => {
    const listReminders = async () =>
      (await fetchJson(writer, "GET", "/notifications")).results.filter(
        ({ kind }) => kind === "due_soon",
      );

    await waitUntil("a reminder exists", async () => (await listReminders()).length > 0);

    assert.deepEqual(
      (await listReminders()).map(({ refId }) => refId),
      [results.task.id],
    );
  });
});
