// Starts today's app on the storage of each release. apps/e2e/release wrote the expected values.
import { FakeSocket } from "../../test/FakeSocket";
import { buildChanges, buildMessage, buildPage } from "../../test/factories";
import { buildFile } from "../../test/fileFactories";
import { readRelease, RELEASE_NAMES } from "../../test/releases";
import { TAP_GUARD_DURATION_MS } from "../ui/TapGuard";

/** With a cold cache, loading the app transpiles every screen. */
const MODULE_LOAD_TIMEOUT_MS = 300_000;

let mockSocket;
jest.mock("socket.io-client", () => ({ io: () => mockSocket }));

describe.each(RELEASE_NAMES)("after an upgrade from %s", (releaseName) => {
  const release = readRelease(releaseName);
  const storedText = JSON.stringify(release.phoneStorage);
  const findSession = (name) => release.sessions.find((session) => session.name === name);
  const findMessage = (text) => release.messages.find(({ body }) => body.includes(text));
  const launch = findSession("Launch 🚀");
  const hiring = findSession("Hiring");
  const task = release.tasks.find(({ title }) => title === "Confirm the menu");
  let act, cleanupAsync, fireEvent, render, App, AppProviders;
  let view, server, services;

  async function loadStorage() {
    const storage = require("@react-native-async-storage/async-storage");
    await storage.clear();
    await storage.multiSet(Object.entries(release.phoneStorage));
  }

  function createServer() {
    const MockAdapter = require("axios-mock-adapter");
    const adapter = new MockAdapter(require("axios"));
    adapter.onGet("/me").reply(200, release.me);
    adapter.onGet("/me/tasks").reply(200, buildPage(release.tasks));
    adapter.onGet("/users").reply(200, buildPage(release.people));
    adapter.onGet("/sessions").reply(200, buildPage(release.sessions, { users: release.users }));
    adapter.onGet(`/tasks/${task.id}`).reply(200, task);
    adapter.onGet(`/tasks/${task.id}/discussion`).reply(200, buildPage([], buildChanges()));
    for (const session of release.sessions) {
      const { id, revision } = session;
      const isInSession = ({ sessionId }) => sessionId === id;
      const cardItems = { ...buildChanges(), tasks: release.tasks.filter(isInSession) };
      const page = buildPage(release.messages.filter(isInSession), cardItems);
      adapter.onGet(`/sessions/${id}`).reply(200, session);
      adapter.onGet(`/sessions/${id}/messages`).reply(200, page);
      adapter.onGet(`/sessions/${id}/changes`).reply(200, buildChanges({ revision }));
    }
    for (const message of release.messages) {
      adapter.onGet(`/messages/${message.id}`).reply(200, message);
    }
    // Other requests stay pending: a 404 would tell the app that something was deleted.
    adapter.onAny().reply(() => new Promise(() => {}));
    return adapter;
  }

  function createServices() {
    const testServices = require("../../test/createTestServices").createTestServices();
    testServices.uploads.sendFile.mockImplementation(async ({ id, fields }) => {
      const file = buildFile({ id, sessionId: launch.id, name: fields.name });
      return { status: 201, body: JSON.stringify(file) };
    });
    return testServices;
  }

  /** Resolves when the app has finished its startup work. `link` is a path after /s/. */
  async function launchApp({ link, isOffline = false } = {}) {
    mockSocket = new FakeSocket();
    mockSocket.isServerReachable = !isOffline;
    mockSocket.acknowledge.mockImplementation(async ({ id, sessionId, body }) => ({
      message: buildMessage({ id, sessionId, body, authorId: release.me.id, sequence: 1000 }),
    }));
    services.links.getInitialUrl.mockResolvedValue(link ? `threadwork://s/${link}` : null);
    view = render(
      <AppProviders services={services}>
        <App />
      </AppProviders>,
    );
    await view.findByRole(link ? "button" : "tab", { name: link ? "Back" : "Profile" });
    await act(async () => jest.advanceTimersByTimeAsync(1_000));
  }

  async function openChat(session) {
    await launchApp({ link: session.id });
    const layout = { x: 0, y: 0, width: 390, height: 700 };
    fireEvent(await view.findByTestId("GC_WRAPPER"), "layout", { nativeEvent: { layout } });
  }

  async function pressButton(name) {
    const button = await view.findByRole("button", { name });
    await act(async () => fireEvent.press(button));
  }

  function listSentMessages() {
    return mockSocket.sent.filter(([name]) => name === "message:send").map(([, sent]) => sent);
  }

  function listSentUploads() {
    return services.uploads.sendFile.mock.calls.map(([request]) => request);
  }

  // Some stores read storage once, when their module loads, so each release loads the app anew.
  beforeAll(async () => {
    jest.resetModules();
    await loadStorage();
    ({ act, cleanupAsync, fireEvent, render } = require("@testing-library/react-native/pure"));
    ({ App } = require("./App"));
    ({ AppProviders } = require("./AppProviders"));
  }, MODULE_LOAD_TIMEOUT_MS);

  beforeEach(async () => {
    await loadStorage();
    server = createServer();
    services = createServices();
  });

  afterEach(() => cleanupAsync());

  test("the user is still signed in to the same server", async () => {
    await launchApp();

    await view.findByText("Launch 🚀");
    const request = server.history.get.find(({ url }) => url === "/sessions");
    expect(storedText).toContain(request.headers.Authorization.replace("Bearer ", ""));
    expect(storedText).toContain(request.baseURL);
  });

  test("the pending messages are sent in order, with their mentions and replies", async () => {
    const gael = release.people.find(({ displayName }) => displayName === "Gaël Roux");

    await launchApp();

    const message = { id: expect.any(String), sessionId: launch.id, mentions: [] };
    expect(listSentMessages()).toEqual([
      {
        ...message,
        body: `First: merci <@${gael.id}>`,
        mentions: [gael.id],
        replyToId: findMessage("booked?").id,
      },
      { ...message, body: "Second: 六人分です", replyToId: task.messageId },
      { ...message, body: "Third: see you there" },
    ]);
  });

  test("messages and uploads keep their ids, so the server can detect a duplicate", async () => {
    await launchApp();

    const ids = [...listSentMessages(), ...listSentUploads()].map(({ id }) => id);
    expect(ids.filter((id) => storedText.includes(id))).toHaveLength(5);
  });

  test("the next launch sends nothing again", async () => {
    await launchApp();
    view.unmount();
    services = createServices();

    await launchApp();

    expect([...listSentMessages(), ...listSentUploads()]).toEqual([]);
  });

  test("a first launch without a connection loses no pending message", async () => {
    server.reset();
    server.onAny().networkError();
    services.uploads.sendFile.mockRejectedValue(new Error("Network request failed"));
    await launchApp({ isOffline: true });
    view.unmount();
    server = createServer();

    await launchApp();

    expect(listSentMessages()).toHaveLength(3);
  });

  test("a first launch without a connection lists the unsent work by session", async () => {
    server.reset();
    server.onAny().networkError();
    await launchApp({ isOffline: true });

    await pressButton("Review");

    expect(await view.findByText("Launch 🚀")).toBeTruthy();
    expect(view.getByText("First: merci @Gaël Roux")).toBeTruthy();
  });

  test("the rejected message shows its text and the server's reason", async () => {
    await openChat(hiring);

    expect(await view.findByText("Rejected: résumé attached")).toBeTruthy();
    expect(view.getByText("Not sent. This session is archived.")).toBeTruthy();
  });

  test("the rejected message can be sent again", async () => {
    await openChat(hiring);
    await act(() => jest.advanceTimersByTimeAsync(TAP_GUARD_DURATION_MS));

    await pressButton("Retry");

    expect(listSentMessages().at(-1)).toMatchObject({
      sessionId: hiring.id,
      body: "Rejected: résumé attached",
    });
  });

  test("the pending uploads are sent in order, to their folder and discussion", async () => {
    const folder = release.folders.find(({ name }) => name === "Press kit");

    await launchApp();

    const request = { url: expect.stringContaining(`/sessions/${launch.id}/files`) };
    expect(listSentUploads()).toMatchObject([
      { ...request, mime: "text/plain", fields: { name: "Communiqué.txt", folderId: folder.id } },
      { ...request, mime: "text/plain", fields: { name: "菜單.txt", replyToId: task.messageId } },
    ]);
  });

  test("the failed upload can be sent again", async () => {
    await openChat(launch);

    await pressButton("failed.txt");

    expect(listSentUploads().at(-1).fields.name).toBe("failed.txt");
  });

  test("the rejected upload shows the server's reason", async () => {
    await openChat(hiring);

    expect(await view.findByText("rejected.txt")).toBeTruthy();
    expect(view.getByText("This session is archived.")).toBeTruthy();
  });

  test("the chat draft keeps its text and the message that it answers", async () => {
    await openChat(launch);

    await pressButton("Send");

    expect(listSentMessages().at(-1)).toMatchObject({
      body: "Draft: I can drive 🚐",
      replyToId: findMessage("Booked for Tuesday").id,
    });
  });

  test("the unfinished edit is saved to its message", async () => {
    await openChat(hiring);

    await pressButton("Save message");

    const request = server.history.patch.at(-1);
    expect(request.url).toBe(`/messages/${findMessage("I can do Monday").id}`);
    expect(JSON.parse(request.data).body).toBe("I can do Wednesday");
  });

  test("the draft behind the unfinished edit returns when the edit is cancelled", async () => {
    await openChat(hiring);

    await pressButton(/^Cancel edit/);

    expect(await view.findByDisplayValue("Draft: kept during the edit")).toBeTruthy();
  });

  test("the task discussion keeps its draft", async () => {
    await launchApp({ link: `${launch.id}?task=${task.id}` });

    expect(await view.findByDisplayValue("Draft: add a vegan dish")).toBeTruthy();
  });

  test("quick add keeps its text", async () => {
    await launchApp();
    fireEvent.press(await view.findByRole("tab", { name: /My Tasks/ }));

    await pressButton("New task");

    expect(await view.findByDisplayValue("Call the crêperie")).toBeTruthy();
  });

  test("the appearance is still dark", async () => {
    await launchApp();

    fireEvent.press(await view.findByRole("tab", { name: "Profile" }));

    expect(await view.findByText("Dark")).toBeTruthy();
  });

  test("the answered push prompt does not return", async () => {
    services.push.getPermission.mockResolvedValue("undetermined");

    await launchApp();

    await view.findByText("Launch 🚀");
    expect(view.queryByText("Know when something needs you")).toBeNull();
  });
});
