import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestClient } from "../../../test/createTestClient";
import { createTestServices } from "../../../test/createTestServices";
import { buildPage, buildSession, SESSION_ID } from "../../../test/factories";
import { buildFile, buildFolder, buildPhoto } from "../../../test/fileFactories";
import { renderInScreen } from "../../../test/renderApp";
import { AttachButton } from "./AttachButton";
import { FilesView } from "./FilesView";
import { MediaView } from "./MediaView";

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function renderFiles({
  session = buildSession(),
  folders = [],
  files = [],
  services = createTestServices(),
}) {
  const app = await createTestClient({ sessions: [session] });
  app.server.onGet(`/sessions/${SESSION_ID}/folders`).reply(200, buildPage(folders));
  app.server.onGet(`/sessions/${SESSION_ID}/files`).reply(200, buildPage(files));
  await renderInScreen(<FilesView sessionId={SESSION_ID} isActive />, { ...app, services });
  return { ...app, services };
}

test("denied access to the camera offers Settings", async () => {
  const services = createTestServices();
  services.media.requestCameraPermission.mockResolvedValue("denied");
  const { client } = await createTestClient();
  await renderInScreen(<AttachButton sessionId={SESSION_ID} />, { client, services });

  await pressButton("Attach");
  await pressButton("Camera");
  await pressButton("Open Settings");

  await waitFor(() => expect(services.links.openSettings).toHaveBeenCalled());
});

describe.each([{ level: "comment" }, { archived: true }])("a session with %j", (fields) => {
  test("has no Upload or New folder button", async () => {
    await renderFiles({ session: buildSession(fields), files: [buildFile()] });

    await screen.findByText("Report.pdf");

    expect(screen.queryByRole("button", { name: /^(Upload|New folder)$/ })).toBeNull();
  });

  test("has no editing actions in a file's menu", async () => {
    await renderFiles({ session: buildSession(fields), files: [buildFile()] });

    await pressButton("Actions for Report.pdf");

    await screen.findByRole("button", { name: "Open or share" });
    expect(screen.queryByRole("button", { name: /^(Rename|Move|Delete)$/ })).toBeNull();
  });
});

describe("on a phone with a viewer", () => {
  async function renderWithViewer() {
    const services = createTestServices();
    services.downloads.viewFile = jest.fn();
    await renderFiles({ files: [buildFile()], services });
    return services.downloads;
  }

  test("tapping a document opens the viewer", async () => {
    const { viewFile } = await renderWithViewer();

    fireEvent.press(await screen.findByText("Report.pdf"));

    await waitFor(() => expect(viewFile).toHaveBeenCalled());
  });

  test("a document can still be shared", async () => {
    const { shareFile } = await renderWithViewer();

    await pressButton("Actions for Report.pdf");
    await pressButton("Share");

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
  });
});

test("renaming “Plan v3.1” to “Final plan” appends nothing", async () => {
  const file = buildFile({ name: "Plan v3.1" });
  const { server } = await renderFiles({ files: [file] });
  server.onPatch(`/files/${file.id}`).reply(200, file);
  await pressButton("Actions for Plan v3.1");
  await pressButton("Rename");

  fireEvent.changeText(await screen.findByLabelText("Name"), "Final plan");
  await pressButton("Save");

  await waitFor(() => expect(server.history.patch).toHaveLength(1));
  expect(JSON.parse(server.history.patch[0].data).name).toBe("Final plan");
});

test("a failed download shows an error", async () => {
  const { services } = await renderFiles({ files: [buildFile()] });
  services.downloads.downloadFile.mockRejectedValue(new Error("network error"));

  fireEvent.press(await screen.findByText("Report.pdf"));

  expect(await screen.findByText(/Couldn't open “Report.pdf”/)).toBeOnTheScreen();
});

test("cancelling a slow download aborts it", async () => {
  const { services } = await renderFiles({ files: [buildFile()] });
  const { downloadFile } = services.downloads;
  downloadFile.mockReturnValue(new Promise(() => {}));

  fireEvent.press(await screen.findByText("Report.pdf"));
  await pressButton("Cancel");

  await waitFor(() => expect(downloadFile.mock.calls[0][0].signal.aborted).toBe(true));
});

test("the top level is shown when the open folder is deleted", async () => {
  const folder = buildFolder();
  const { client } = await renderFiles({ folders: [folder] });
  fireEvent.press(await screen.findByText("Press kit"));

  act(() => client.content.removeItem(folder));

  expect(screen.getByRole("heading", { name: "All files" })).toBeOnTheScreen();
});

test("the grid of 2,000 photos renders only the first rows", async () => {
  const photos = Array.from({ length: 2000 }, () => buildPhoto());
  const { client, server } = await createTestClient();
  server.onGet(`/sessions/${SESSION_ID}/media`).reply(200, buildPage(photos));

  await renderInScreen(<MediaView sessionId={SESSION_ID} isActive />, { client });

  expect((await screen.findAllByLabelText("Photo Photo.jpg")).length).toBeLessThan(120);
});
