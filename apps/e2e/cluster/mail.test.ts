import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { joinSession, waitUntil } from "./clients";
import { postAnonymously, uploadPhoto } from "./requests";
import { startCluster } from "./setup";
import { createSmtpServer } from "./smtpServer";

const DIGEST_JOB = "threadwork.notifications.jobs.email_unread_notifications";
const REMINDER_JOB = "threadwork.tasks.jobs.send_due_reminders";

/** Gives each of EMAILS a mention that has been unread for long enough to be emailed. */
const CREATE_MENTIONS_SCRIPT = `
import os
from datetime import timedelta
from django.db.models import F
from testing.factories import SessionFactory, create_participant
from threadwork.notifications.tests.helpers import send_mention
for email in os.environ["EMAILS"].split():
    session = SessionFactory(owner__email=f"author-{email}")
    user = create_participant(session, email=email)
    send_mention(session, user)
    user.notifications.update(created_at=F("created_at") - timedelta(minutes=11))
`;

const COUNT_PENDING_SCRIPT = `
import os
from threadwork.notifications.models import Notification
print(Notification.objects.filter(user__email=os.environ["EMAIL"], emailed_at=None).count())
`;

let smtp;
let cluster;
let reader;

before(async () => {
  smtp = await createSmtpServer();
  await smtp.start();
  // With so few connections, requests that held theirs during a hang would block every read.
  cluster = await startCluster({ environment: { EMAIL_URL: smtp.url, DATABASE_POOL_SIZE: "4" } });
  await cluster.scheduler.start();
  const { clients, ...group } = await joinSession(cluster, 1);
  reader = { client: clients[0], ...group };
});

after(async () => {
  reader?.stop();
  await smtp.kill();
  await cluster?.destroy();
});

async function assertReadsSucceed() {
  const { results } = await reader.client.api.get("/sessions");
  assert.equal(results[0].id, reader.sessionId);
}

function postAuth(path, body, clientAddress?) {
  return postAnonymously(cluster.workers[0].url + path, body, clientAddress);
}

async function requestCode(email) {
  const emailCount = smtp.listEmails(email).length;
  assert.equal(await postAuth("/auth/code", { email }), 204);
  await waitUntil("the code arrives", () => smtp.listEmails(email).length > emailCount);
  return smtp.listEmails(email).at(-1).subject.split(" ")[0];
}

function createMentions(emails) {
  return cluster.runScript(CREATE_MENTIONS_SCRIPT, { EMAILS: emails.join(" ") });
}

/** Queues the jobs for the Celery worker now, as beat does every minute. */
function enqueueJobs(...names) {
  const source = `from config import celery_app\nfor name in ${JSON.stringify(names)}: celery_app.send_task(name)`;
  return cluster.runScript(source);
}

async function runDigestsUntil(description, isDone) {
  await waitUntil(description, async () => {
    if (!isDone()) await enqueueJobs(DIGEST_JOB);
    return isDone();
  });
}

describe("sign-in", () => {
  test("while SMTP hangs, 20 code requests get 503 and reads do not wait", async (context) => {
    smtp.pause();
    context.after(smtp.resume);
    let pendingCount = 20;
    const requests = Array.from({ length: pendingCount }, (_, index) =>
      postAuth("/auth/code", { email: `waiting${index}@example.com` }).finally(
        () => pendingCount--,
      ),
    );

    let readCount = 0;
    for (; pendingCount > 0; readCount += 1) {
      await assertReadsSucceed();
      await sleep(100);
    }

    // The requests wait 10 seconds. Reads that waited with them would number two or three.
    assert.ok(readCount >= 10, `readCount=${readCount}`);
    assert.deepEqual(await Promise.all(requests), Array(20).fill(503));
  });

  test("while SMTP is down, requests get 503 and spend no code or limit", async () => {
    const email = "ana@example.com";
    const code = await requestCode(email);
    await smtp.kill();

    const statuses = new Set();
    for (let index = 0; index < 12; index += 1)
      statuses.add(await postAuth("/auth/code", { email }));
    await assertReadsSucceed();
    await smtp.start();

    assert.deepEqual([...statuses], [503]);
    assert.equal(await postAuth("/auth/code", { email }), 204);
    assert.equal(await postAuth("/auth/signin", { email, code }), 200);
  });

  for (const [reply, email, expectedStatus] of [
    [450, "busy@example.com", 503],
    [550, "unknown@example.com", 422],
  ]) {
    test(`a ${reply} reply gives ${expectedStatus}`, async () => {
      assert.equal(await postAuth("/auth/code", { email }), expectedStatus);
      await assertReadsSucceed();
    });
  }

  test("10 codes and 5 wrong ones from another address do not lock a user out", async () => {
    const email = "ben@example.com";
    for (let index = 0; index < 10; index += 1)
      await postAuth("/auth/code", { email }, "203.0.113.9");
    for (let index = 0; index < 5; index += 1) {
      await postAuth("/auth/signin", { email, code: "wrong" }, "203.0.113.9");
    }

    const code = await requestCode(email);

    assert.equal(await postAuth("/auth/signin", { email, code }, "198.51.100.7"), 200);
  });
});

describe("digests", () => {
  test("beat and the worker send a digest", async () => {
    await createMentions(["cara@example.com"]);

    await waitUntil("the digest arrives", () => smtp.listEmails("cara@").length > 0);

    assert.match(smtp.listEmails("cara@")[0].subject, /mentioned you/);
  });

  test("a 450 reply is retried, and a 550 reply is not", async () => {
    await createMentions(["unknown+digest@example.com", "greylisted@example.com"]);

    await runDigestsUntil("the retry arrives", () => smtp.listEmails("greylisted@").length > 0);
    await assertReadsSucceed();

    const attemptCounts = ["greylisted@", "unknown+digest@"].map(smtp.countAttempts);
    assert.deepEqual(attemptCounts, [2, 1]);
  });

  test("a digest that is acknowledged after 12 seconds is sent once", async () => {
    await createMentions(["slow@example.com"]);
    await runDigestsUntil("the digest arrives", () => smtp.listEmails("slow@").length > 0);
    await assertReadsSucceed();

    // Only a later run can send this one, and that run would also repeat the first.
    await createMentions(["dan@example.com"]);
    await runDigestsUntil("a later run sends", () => smtp.listEmails("dan@").length > 0);

    assert.equal(smtp.listEmails("slow@").length, 1);
    assert.equal(await cluster.runScript(COUNT_PENDING_SCRIPT, { EMAIL: "slow@example.com" }), "0");
  });

  test("a thumbnail and a reminder are made while SMTP hangs for 20 recipients", async () => {
    const { client, sessionId } = reader;
    await createMentions(Array.from({ length: 20 }, (_, index) => `hanging+${index}@example.com`));
    await runDigestsUntil("a digest hangs", () => smtp.countAttempts("hanging+") > 0);
    const dueAt = new Date(Date.now() + 30 * 60_000).toISOString();
    await client.api.post("/sessions/{sessionId}/tasks", {
      path: { sessionId },
      body: { title: "Book the venue", assigneeId: client.userId, dueAt },
    });

    await enqueueJobs(DIGEST_JOB, DIGEST_JOB, REMINDER_JOB);
    const { id: fileId } = await uploadPhoto(client, sessionId);
    await waitUntil("the thumbnail exists", async () => {
      return (await client.api.get("/files/{fileId}/metadata", { path: { fileId } })).hasThumbnail;
    });
    await waitUntil("the reminder exists", async () => {
      return (await client.api.get("/notifications")).results.length > 0;
    });

    assert.equal(smtp.countAttempts("hanging+"), 1, "the first digest is still waiting");
  });
});
