import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { buildChanges, buildPage, buildSession, SESSION_ID } from "../../../test/factories";
import { buildFile, buildFolder } from "../../../test/fileFactories";
import { renderInScreen } from "../../../test/renderApp";
import { FilesView } from "./FilesView";

const FOLDER_CHANGED = { code: "folder_changed", message: "Something was added to this folder." };

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function renderFiles({ folders = [], files = [] }) {
  const app = await createTestClient();
  app.server.onGet(`/sessions/${SESSION_ID}/folders`).reply(200, buildPage(folders));
  app.server.onGet(`/sessions/${SESSION_ID}/files`).reply(200, buildPage(files));
  await renderInScreen(<FilesView sessionId={SESSION_ID} isActive />, app);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return app;
}

function serveChanges(server, changes) {
  server.onGet(`/sessions/${SESSION_ID}`).reply(200, buildSession({ revision: changes.revision }));
  server.onGet(`/sessions/${SESSION_ID}/changes`).reply(200, buildChanges(changes));
}

function buildDeletion(kind, { id }) {
  return { id, kind, sessionId: SESSION_ID, revision: 100 };
}

async function deleteFromMenu({ name }) {
  await pressButton(`Actions for ${name}`);
  await pressButton("Delete");
}

test("a file is deleted without a confirmation, and Undo brings it back", async () => {
  const file = buildFile();
  const { server } = await renderFiles({ files: [file] });
  server.onDelete(`/files/${file.id}`).reply(200, buildDeletion("file", file));
  await deleteFromMenu(file);
  await screen.findByText("No files yet");
  server.onPost(`/trash/${file.id}/restore`).reply(200, { id: file.id, sessionId: SESSION_ID });
  serveChanges(server, { revision: 101, files: [{ ...file, revision: 101 }] });

  await pressButton("Undo");

  expect(await screen.findByText(file.name)).toBeOnTheScreen();
});

test("Undo is offered again when the server is unreachable", async () => {
  const file = buildFile();
  const { server } = await renderFiles({ files: [file] });
  server.onDelete(`/files/${file.id}`).reply(200, buildDeletion("file", file));
  server.onPost(`/trash/${file.id}/restore`).networkError();
  await deleteFromMenu(file);

  await pressButton("Undo");

  await screen.findByText(/^Can't reach the server/);
  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});

test("an empty folder is deleted without a confirmation", async () => {
  const folder = buildFolder();
  const { server } = await renderFiles({ folders: [folder] });
  server.onDelete(`/folders/${folder.id}`).reply(200, buildDeletion("folder", folder));

  await deleteFromMenu(folder);

  expect(await screen.findByText(`Deleted “${folder.name}”`)).toBeOnTheScreen();
});

test("a folder that received a file meanwhile asks again, with the new count", async () => {
  const folder = buildFolder();
  const { server } = await renderFiles({ folders: [folder] });
  server.onDelete(`/folders/${folder.id}`).replyOnce(409, FOLDER_CHANGED);
  server.onDelete(`/folders/${folder.id}`).replyOnce(200, buildDeletion("folder", folder));
  serveChanges(server, { revision: 99, files: [buildFile({ folderId: folder.id, revision: 99 })] });

  await deleteFromMenu(folder);
  await screen.findByText(/^Something was just added to this folder. The item in it/);
  await pressButton("Delete");

  await waitFor(() => expect(server.history.delete).toHaveLength(2));
  expect(server.history.delete.map(({ params }) => params.maxItemCount)).toEqual([0, 1]);
});

test("an error that no sync explains is shown, not retried", async () => {
  const folder = buildFolder();
  const { server } = await renderFiles({ folders: [folder] });
  server.onDelete(`/folders/${folder.id}`).reply(409, FOLDER_CHANGED);

  await deleteFromMenu(folder);

  expect(await screen.findByText(FOLDER_CHANGED.message)).toBeOnTheScreen();
  expect(server.history.delete).toHaveLength(1);
});
