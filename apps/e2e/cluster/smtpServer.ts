import { createInterface } from "node:readline";

import getPort from "get-port";

import { createPythonRunner } from "../../../scripts/lib/python.mjs";
import { waitUntil } from "./clients";

const HOST = "127.0.0.1";

/** Runs apps/api/testing/smtp_server.py, whose replies depend on the recipient's address. */
export async function createSmtpServer() {
  const port = await getPort({ host: HOST });
  const runPython = await createPythonRunner();
  const events = [];
  let subprocess;

  const listEvents = (type, prefix = "") =>
    events.filter((event) => event.type === type && (event.to ?? "").startsWith(prefix));

  return {
    url: `smtp://threadwork:correct%2Fpassword@${HOST}:${port}`,
    listEmails: (addressPrefix) => listEvents("email", addressPrefix),
    countAttempts: (addressPrefix) => listEvents("recipient", addressPrefix).length,
    /** While it is paused, the kernel accepts connections and nothing answers them. */
    pause: () => subprocess.kill("SIGSTOP"),
    resume: () => subprocess.kill("SIGCONT"),
    async start() {
      const startCount = listEvents("ready").length;
      subprocess = runPython(["-m", "testing.smtp_server", String(port)], { reject: false });
      createInterface(subprocess.stdout).on("line", (line) => events.push(JSON.parse(line)));
      await waitUntil("the SMTP server listens", () => listEvents("ready").length > startCount);
    },
    async kill() {
      subprocess?.kill("SIGKILL");
      await subprocess;
    },
  };
}
