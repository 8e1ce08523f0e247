import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestClient } from "../../../../test/createTestClient";
import { buildLocalFile, createTestServices } from "../../../../test/createTestServices";
import { buildSession, SESSION_ID } from "../../../../test/factories";
import { renderInScreen } from "../../../../test/renderApp";
import { ApiError } from "../../../api/errors";
import { ExportMyDataScreen } from "./ExportMyDataScreen";
import { ExportSessionScreen } from "./ExportSessionScreen";

const FILE = buildLocalFile({ name: "Summit.zip" });
const SESSION_SCREEN = <ExportSessionScreen route={{ params: { sessionId: SESSION_ID } }} />;

/** Each download stays pending in `requests`, until the test resolves or rejects it. */
async function renderExport({ element = SESSION_SCREEN, type = "full" } = {}) {
  const { client } = await createTestClient({
    sessions: [buildSession({ name: "Summit", level: "read", type })],
  });
  const services = createTestServices();
  const requests = [];
  services.downloads.downloadExport.mockImplementation(
    (request) => new Promise((resolve, reject) => requests.push({ ...request, resolve, reject })),
  );
  await renderInScreen(element, { client, services });
  return { requests, shareFile: services.downloads.shareFile };
}

async function pressControl(name, role = "button") {
  await act(async () => jest.advanceTimersByTime(1000));
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

test("the chosen format decides the request and the file's name", async () => {
  const { requests } = await renderExport();

  await pressControl(/spreadsheet/, "radio");
  await pressControl("Export");

  expect(requests[0]).toMatchObject({
    url: expect.stringContaining(`/sessions/${SESSION_ID}/export?format=csv`),
    name: expect.stringMatching(/^Summit \d{4}-\d\d-\d\d\.csv$/),
  });
});

test("a Chat session is not offered the spreadsheet of tasks", async () => {
  await renderExport({ type: "chat" });

  expect(screen.queryByRole("radio")).toBeNull();
});

test("the user's own data comes from /me/export", async () => {
  const { requests } = await renderExport({ element: <ExportMyDataScreen /> });

  await pressControl("Export");

  expect(requests[0].url).toMatch(/\/me\/export$/);
});

test("progress shows the bytes received", async () => {
  const { requests } = await renderExport();
  await pressControl("Export");

  act(() => requests[0].onBytesReceived(3 * 2 ** 20));

  expect(screen.getByText("3 MB so far…")).toBeOnTheScreen();
});

test("a finished export opens the share sheet, and can open it again", async () => {
  const { requests, shareFile } = await renderExport();
  await pressControl("Export");

  await act(async () => requests[0].resolve(FILE));
  await pressControl("Save or share");

  expect(shareFile.mock.calls).toEqual([[FILE], [FILE]]);
});

test("a cancelled export is not shared, even if it was complete", async () => {
  const { requests, shareFile } = await renderExport();
  await pressControl("Export");

  await pressControl("Cancel");
  await act(async () => requests[0].resolve(FILE));

  expect(requests[0].signal.aborted).toBe(true);
  expect(shareFile).not.toHaveBeenCalled();
});

test("the rejection of a cancelled export does not fail the next one", async () => {
  const { requests } = await renderExport();
  await pressControl("Export");
  await pressControl("Cancel");
  await pressControl("Export");

  await act(async () => requests[0].reject(new Error("Aborted")));

  expect(screen.getByText("Starting…")).toBeOnTheScreen();
});

test("leaving the screen cancels the download", async () => {
  const { requests } = await renderExport();
  await pressControl("Export");

  screen.unmount();

  expect(requests[0].signal.aborted).toBe(true);
});

test.each([
  [new Error("Connection reset"), /didn't finish/],
  [new ApiError(429), /too many exports/],
  [new ApiError(503), /server is busy/],
  [new ApiError(500), /couldn't make the export/],
])("failure %# names its cause", async (error, expectedMessage) => {
  const { requests } = await renderExport();
  await pressControl("Export");

  await act(async () => requests[0].reject(error));

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});
