import { setTimeout as sleep } from "node:timers/promises";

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
