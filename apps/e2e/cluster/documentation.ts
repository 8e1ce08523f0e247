import { cp, mkdtemp, readFile, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { API_DIRECTORY } from "../../../scripts/lib/paths.mjs";

const DEPLOYMENT_GUIDE_URL = new URL("../../../docs/deployment.md", import.meta.url);
const SERVER_FILES = ["config", "threadwork", "manage.py", "pyproject.toml", "poetry.toml"];

/** The command of the row `processName` in the deployment guide's table of processes. */
export async function readProcessCommand(processName) {
  const guide = await readFile(DEPLOYMENT_GUIDE_URL, "utf8");
  return `poetry run ${new RegExp(`^\\| ${processName} +\\| \`(.+?)\``, "m").exec(guide)[1]}`;
}

/** The shell code blocks under a heading of the deployment guide. */
export async function readShellBlocks(heading) {
  const guide = await readFile(DEPLOYMENT_GUIDE_URL, "utf8");
  const section = guide.split(/^## /m).find((text) => text.startsWith(heading));
  return [...section.matchAll(/```sh\n(.*?)```/gs)].map((match) => match[1]);
}

/**
 * Copies the server to a temporary directory, where commands can use the default MEDIA_ROOT without
 * touching the developer's files. Returns that directory.
 */
export async function copyServer(cluster) {
  const directory = await mkdtemp(path.join(tmpdir(), "threadwork-server-"));
  for (const name of SERVER_FILES) {
    await cp(path.join(API_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  const { stdout } = await cluster.runPython(["-c", "import sys; print(sys.prefix)"]);
  await symlink(stdout, path.join(directory, ".venv"));
  return directory;
}
