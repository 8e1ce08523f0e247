import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildImport, IMPORT_ID } from "../../../test/buildImport";
import { createTestClient } from "../../../test/createTestClient";
import { buildLocalFile, createTestServices } from "../../../test/createTestServices";
import { SESSION_ID } from "../../../test/factories";
import { renderInScreen, renderRoute } from "../../../test/renderApp";
import { waitForTapGuard } from "../../../test/waitForTapGuard";
import { LIMITS } from "../../api/generated/limits";
import { recordImportState } from "../../client/recentImports";
import { useToastStore } from "../../ui/overlays/showToast";
import { useImportUpdates } from "./import/useImportUpdates";

const ROUTE = `/imports/${IMPORT_ID}`;
const QUESTION = {
  id: "date_order",
  kind: "date_order",
  text: "Is 03/04/2027 in March or April?",
  options: [
    { value: "month_first", label: "4 March" },
    { value: "day_first", label: "3 April" },
  ],
  answer: null,
};
const BLOCKED_FIELDS = { questions: [QUESTION], blocker: "Answer the question." };

async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function chooseFile(fields = {}) {
  const testClient = await createTestClient();
  const services = createTestServices();
  services.media.pickDocuments.mockResolvedValue([buildLocalFile({ name: "plan.csv", ...fields })]);
  await renderRoute("Import", { sessionId: SESSION_ID }, { ...testClient, services });
  await press("Choose a file");
  return testClient.uploadFiles.requests;
}

async function openImport(fields = {}) {
  const testClient = await createTestClient();
  testClient.server.onGet(ROUTE).reply(200, buildImport(fields));
  const { navigation } = await renderRoute("Import", { importId: IMPORT_ID }, testClient);
  await screen.findByText("Summit plan.xlsx");
  await waitForTapGuard();
  return { ...testClient, navigation };
}

beforeEach(() => useToastStore.setState({ toast: null, deferredToast: null }));

describe("the upload", () => {
  test("rejects an oversized file without a request", async () => {
    const requests = await chooseFile({ sizeBytes: LIMITS.importBytes * 2 });

    expect(screen.getByText(/is 100 MB\. The limit is 50 MB/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test("shows why the server rejected the file, and offers another", async () => {
    const [request] = await chooseFile();
    const body = JSON.stringify({ code: "invalid", message: "This file has a password." });

    await act(async () => request.resolve({ status: 422, body }));

    expect(screen.getByText("This file has a password.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Choose another file" })).toBeEnabled();
  });

  test("shows its progress", async () => {
    const [request] = await chooseFile();

    await act(async () => request.onProgress(0.4));

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 40 });
  });

  test("is aborted by Cancel", async () => {
    const [request] = await chooseFile();

    await press("Cancel");

    expect(request.signal.aborted).toBe(true);
    expect(screen.getByRole("button", { name: "Choose a file" })).toBeOnTheScreen();
  });

  test("repeats its id in a retry", async () => {
    const requests = await chooseFile();
    await act(async () => requests[0].reject(new Error("The connection was lost")));

    await press("Retry");

    expect(requests[1].fields.id).toBe(requests[0].fields.id);
  });
});

describe("the preview", () => {
  test("disables Import until the question is answered", async () => {
    const { server } = await openImport(BLOCKED_FIELDS);
    const questions = [{ ...QUESTION, answer: "day_first" }];
    server.onPatch(ROUTE).reply(200, buildImport({ questions }));
    const getImportButton = () => screen.getByRole("button", { name: "Import 48 tasks" });
    expect(getImportButton()).toBeDisabled();

    await press("3 April", "radio");

    await waitFor(() => expect(getImportButton()).toBeEnabled());
  });

  test("disables Import while a correction is in flight", async () => {
    const { server } = await openImport({ questions: [{ ...QUESTION, answer: "month_first" }] });
    server.onPatch(ROUTE).reply(() => new Promise(() => undefined));

    await press("3 April", "radio");

    expect(await screen.findByRole("radio", { name: "3 April", checked: true })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Import 48 tasks" })).toBeDisabled();
  });

  test("reverts a correction that failed", async () => {
    const { server } = await openImport(BLOCKED_FIELDS);
    server.onPatch(ROUTE).reply(500);

    await press("3 April", "radio");

    await screen.findByText("Something went wrong. Please try again.");
    await waitFor(() => expect(screen.getByRole("radio", { name: "3 April" })).not.toBeChecked());
  });

  test("says how to assign the tasks of a person without a match", async () => {
    await openImport({ people: [{ name: "Priya", taskCount: 6, userId: null }] });

    expect(screen.getByText(/Have them join this session before you import/)).toBeOnTheScreen();
  });

  test("is deleted when its screen closes", async () => {
    const { server, navigation } = await openImport();

    await act(async () => navigation.goBack());

    expect(server.history.delete.map(({ url }) => url)).toEqual([ROUTE]);
  });

  test("offers to start again once it has expired", async () => {
    const { server } = await openImport();
    server.onPost(`${ROUTE}/confirm`).reply(404, { code: "not_found", message: "Not found" });
    server.onGet(ROUTE).reply(404, { code: "not_found", message: "Not found" });

    await press("Import 48 tasks");

    expect(await screen.findByRole("button", { name: "Start again" })).toBeOnTheScreen();
  });
});

describe("the job", () => {
  function ImportUpdates() {
    useImportUpdates();
    return null;
  }

  async function followRunningImport() {
    const testClient = await createTestClient();
    testClient.server.onGet(ROUTE).reply(200, buildImport({ state: "running" }));
    await recordImportState(testClient.client, { id: IMPORT_ID, state: "running" });
    await renderInScreen(<ImportUpdates />, testClient);
    await act(() => jest.advanceTimersByTimeAsync(100));
    return testClient.server;
  }

  test("shows its progress without an error when the confirmation's response is lost", async () => {
    const { server } = await openImport();
    server.onPost(`${ROUTE}/confirm`).networkError();
    server.onGet(ROUTE).reply(200, buildImport({ state: "running", progress: 30 }));

    await press("Import 48 tasks");

    expect(await screen.findByRole("progressbar")).toHaveAccessibilityValue({ now: 30 });
    expect(useToastStore.getState().toast).toBeNull();
  });

  test("announces its end on another screen", async () => {
    const server = await followRunningImport();

    server.onGet(ROUTE).reply(200, buildImport({ state: "done" }));

    expect(await screen.findByText("Imported 48 tasks", {}, { timeout: 3000 })).toBeOnTheScreen();
  });

  test("is not polled after its end", async () => {
    const server = await followRunningImport();
    server.onGet(ROUTE).reply(200, buildImport({ state: "done" }));
    await screen.findByText("Imported 48 tasks", {}, { timeout: 3000 });
    server.resetHistory();

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(server.history.get.filter(({ url }) => url === ROUTE)).toEqual([]);
  });

  test("shows why its Undo did not finish", async () => {
    await openImport({ state: "done", error: "This session is archived." });

    expect(screen.getByText("Undo didn't finish. This session is archived.")).toBeOnTheScreen();
  });
});
