import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { mkdir, rm, symlink } from "node:fs/promises";
import path from "node:path";
import { after, before, describe, test } from "node:test";

import { execa } from "execa";

import { getDatabaseUrl } from "../../../scripts/lib/database.mjs";
import { copyServer, readShellBlocks } from "./documentation";
import {
  createSessionOwners,
  fetchJson,
  runWhileReading,
  sendRequest,
  uploadFile,
} from "./requests";
import { startCluster } from "./setup";

const FILE_COUNT = 20;

/** Prints each file's id and stored content, and the count of tokens. Fails on a missing file. */
const READ_STATE_SCRIPT = `
import json
from django.core.files.storage import default_storage
from knox.models import AuthToken
from threadwork.files.models import FileItem
contents = {str(file.id): default_storage.open(file.storage_path).read().decode() for file in FileItem.with_trash.all()}
print(json.dumps({"contents": contents, "tokenCount": AuthToken.objects.count()}))
`;

describe("the documented backup and restore, with the default MEDIA_ROOT", () => {
  const restoredUrl = getDatabaseUrl(`threadwork_restored_${randomBytes(6).toString("hex")}`);
  const uploadedContents = new Map();
  let cluster;
  let directory;
  let keptFileId;
  let restored;

  function runCommands(source, environment = {}) {
    const env = { ...cluster.settings, MEDIA_ROOT: undefined, ...environment };
    return execa("sh", ["-e", "-c", source], { cwd: directory, env });
  }

  async function uploadRandomFile(owner) {
    const content = randomBytes(1000).toString("hex");
    const { id } = await uploadFile(owner, content);
    uploadedContents.set(id, content);
    return id;
  }

  /** Replaces the oldest of `fileIds` with a new file, repeatedly, until `task` settles. */
  async function replaceFilesDuring(task, owner, fileIds) {
    let isRunning = true;
    const result = task.finally(() => (isRunning = false));
    async function replaceFiles() {
      while (isRunning) {
        const fileId = fileIds.shift();
        await fetchJson(owner, "DELETE", `/files/${fileId}`);
        assert.ok((await sendRequest(owner, "DELETE", `/trash/${fileId}`)).ok);
        fileIds.push(await uploadRandomFile(owner));
      }
    }
    await Promise.all([result, replaceFiles()]);
  }

  before(async () => {
    cluster = await startCluster();
    directory = await copyServer(cluster);
    const defaultMediaRoot = path.join(directory, "var", "media");
    await mkdir(path.dirname(defaultMediaRoot));
    await symlink(cluster.settings.MEDIA_ROOT, defaultMediaRoot);
    const [backupCommands, restoreCommands] = await readShellBlocks("Backup and restore");
    const [writer, reader] = await createSessionOwners(cluster, 2);
    keptFileId = await uploadRandomFile(writer);
    const fileIds = await Promise.all(
      Array.from({ length: FILE_COUNT }, () => uploadRandomFile(writer)),
    );

    await runWhileReading(reader, () =>
      replaceFilesDuring(runCommands(backupCommands), writer, fileIds),
    );

    await rm(defaultMediaRoot);
    await runCommands(
      `psql "$DATABASE_URL" --command "CREATE DATABASE ${new URL(restoredUrl).pathname.slice(1)}"`,
    );
    await runCommands(restoreCommands, { DATABASE_URL: restoredUrl });
    const environment = { DATABASE_URL: restoredUrl, MEDIA_ROOT: defaultMediaRoot };
    restored = JSON.parse(await cluster.runScript(READ_STATE_SCRIPT, environment));
  });

  after(async () => {
    await cluster.runPython(["manage.py", "prepare_database", "--drop"], {
      env: { DATABASE_URL: restoredUrl },
    });
    await cluster.destroy();
    await rm(directory, { recursive: true });
  });

  test("restore a file that was stored before the backup", () => {
    assert.equal(restored.contents[keptFileId], uploadedContents.get(keptFileId));
  });

  test("restore the content of every file in the dump, despite uploads and deletions", () => {
    const fileIds = Object.keys(restored.contents);

    assert.ok(fileIds.length >= FILE_COUNT);
    assert.deepEqual(
      Object.values(restored.contents),
      fileIds.map((id) => uploadedContents.get(id)),
    );
  });

  test("sign everyone out", () => {
    assert.equal(restored.tokenCount, 0);
  });
});
