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

async function renderFiles({ session = buildSession(), folders = [], files = [] }) {
  const app = await createTestClient({ sessions: [session] });
  app.server.onGet(`/sessions/${SESSION_ID}/folders`).reply(200, buildPage(folders));
  app.server.onGet(`/sessions/${SESSION_ID}/files`).reply(200, buildPage(files));
  const { services } = await renderInScreen(<FilesView sessionId={SESSION_ID} isActive />, app);
  return { ...app, services };
}

test.each(["Camera", "Photos"])("denied access to %s offers Settings", async (source) => {
  const services = createTestServices();
  services.media.requestCameraPermission.mockResolvedValue("denied");
  services.media.pickPhotos.mockResolvedValue({ status: "denied" });
  const { client } = await createTestClient();
  await renderInScreen(<AttachButton sessionId={SESSION_ID} />, { client, services });

  await pressButton("Attach");
  await pressButton(source);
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
