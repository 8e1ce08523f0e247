import axios from "axios";
import MockAdapter from "axios-mock-adapter";

import { createClient } from "../src/client/createClient";
import { createMemoryStorage } from "./createMemoryStorage";
import { createMemoryUploadFiles } from "./createMemoryUploadFiles";
import { buildMe, buildPage, buildSession, buildUser } from "./factories";
import { FakeSocket } from "./FakeSocket";
import { serveSessions } from "./serveSessions";

const startedClients = [];

afterEach(() => startedClients.splice(0).forEach((client) => client.dispose()));

/**
 * Starts the real client on an in-memory server. `server` is an axios-mock-adapter that already
 * has handlers for `sessions` and `users`; a later handler for the same route replaces one.
 */
export async function createTestClient({
  user = buildMe(),
  sessions = [buildSession()],
  users = [user, buildUser()],
  storage = createMemoryStorage(),
  uploadFiles = createMemoryUploadFiles(),
  isOffline = false,
} = {}) {
  const server = new MockAdapter(axios.create());
  const socket = new FakeSocket();
  const onUnauthorized = jest.fn();

  if (isOffline) {
    socket.isServerReachable = false;
    server.onAny().networkError();
  } else {
    const people = users.map((person) => ({ ...person, level: "edit" }));
    server.onGet("/me").reply(200, user);
    server.onGet("/users").reply(200, buildPage(users));
    serveSessions(server, sessions, { users });
    for (const session of sessions) {
      server.onGet(`/sessions/${session.id}`).reply(200, session);
      server.onGet(`/sessions/${session.id}/people`).reply(200, buildPage(people));
      server.onPost(`/sessions/${session.id}/read`).reply(204);
      server.onPost(`/sessions/${session.id}/unread`).reply(204);
    }
  }

  const client = createClient({
    credentials: { serverUrl: "https://threadwork.test", token: "test-token", user },
    storage,
    uploadFiles,
    socket,
    adapter: server.adapter(),
    onUnauthorized,
  });
  startedClients.push(client);
  await client.restoreState();
  client.startSync();
  await client.sync.syncAll();
  return { client, server, socket, storage, uploadFiles, onUnauthorized };
}
