import { setTimeout as sleep } from "node:timers/promises";

import { execa } from "execa";

const OUTAGE_MS = 1_500;

const TERMINATE_CONNECTIONS_SCRIPT = `
import os, psycopg
psycopg.connect(os.environ["DATABASE_URL"]).execute("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
""")
`;

export async function restartService(service) {
  await service.kill();
  await sleep(OUTAGE_MS);
  await service.start();
}

export async function terminateDatabaseConnections(cluster) {
  await cluster.runPython(["-c", TERMINATE_CONNECTIONS_SCRIPT]);
}

/** Closes the connection right after every `interval`-th send, so its acknowledgement is lost. */
export function dropAcknowledgements(client, interval) {
  let sendCount = 0;
  client.socket.onAnyOutgoing(() => {
    sendCount += 1;
    if (sendCount % interval === 0) setImmediate(() => client.socket.io.engine.close());
  });
}

/**
 * Sets a soft resource limit, named as in prlimit(1), on a service's process and its children.
 * Later children inherit it. Returns a function that removes it.
 */
export async function limitResource(service, resource, byteCount) {
  async function setLimit(value) {
    const pid = String(service.getPid());
    const children = await execa("ps", ["-o", "pid=", "--ppid", pid], { reject: false });
    for (const targetPid of [pid, ...(children.stdout.match(/\d+/g) ?? [])]) {
      await execa("prlimit", ["--pid", targetPid, `--${resource}=${value}:`]);
    }
  }
  await setLimit(byteCount);
  return () => setLimit("unlimited");
}
