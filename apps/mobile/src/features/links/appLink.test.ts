import { buildAppUrl, isSameServer, parseAppLink } from "./appLink";

const sessionId = "3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f";
const id = "7c9e6679-7425-40de-944b-e07fc1f90ae7";
const serverUrl = "https://threadwork.test";

describe("parseAppLink", () => {
  test.each(["message", "task", "event", "checklist", "file", "request"])(
    "reads a built link to a %s",
    (kind) => {
      const destination = { sessionId, item: { kind, id } };

      expect(parseAppLink(buildAppUrl(serverUrl, destination))).toEqual({ destination, serverUrl });
    },
  );

  test("reads a built link to a session's tasks", () => {
    const destination = { sessionId, view: "tasks" };

    expect(parseAppLink(buildAppUrl(serverUrl, destination))).toEqual({ destination, serverUrl });
  });

  test.each([
    `${serverUrl}/s/${sessionId}`,
    ` ${serverUrl}/s/${sessionId}/ `,
    `${serverUrl}/s/${sessionId}?utm_source=mail#top`,
    `${serverUrl}/s/${sessionId}?server=https://other.test`,
    `${serverUrl}/s/${sessionId}`.toUpperCase(),
    `threadwork://s/${sessionId}?server=${serverUrl}/`,
    `threadwork:///s/${sessionId}?server=threadwork.test`,
  ])("reads the session and the server of %s", (url) => {
    expect(parseAppLink(url)).toEqual({ destination: { sessionId }, serverUrl });
  });

  test.each([
    [`${serverUrl}/i/${id}`, { invitationId: id }],
    [`threadwork://i/${id}?server=${serverUrl}`, { invitationId: id }],
    [`${serverUrl}/join?code=ABCD2345`, { inviteCode: "ABCD2345" }],
    [`threadwork://join/?code=ABCD2345&server=${serverUrl}`, { inviteCode: "ABCD2345" }],
  ])("reads the invitation and the server of %s", (url, invitation) => {
    expect(parseAppLink(url)).toEqual({ destination: null, invitation, serverUrl });
  });

  test.each(["threadwork://i/3f2b8c1e", "threadwork://join", "threadwork://join?code=ABCD"])(
    "finds no invitation in the malformed %s",
    (url) => {
      expect(parseAppLink(url)).toEqual({ destination: null });
    },
  );

  test("leaves the server undefined when the link names none", () => {
    expect(parseAppLink(`threadwork://s/${sessionId}`)).toEqual({ destination: { sessionId } });
  });

  test.each([
    "threadwork://s/",
    "threadwork://s/3f2b8c1e",
    "threadwork://s/../me",
    `threadwork://s/${sessionId}?task=`,
    `threadwork://s/${sessionId}?task=%E0%A4%A`,
    `threadwork://s/${sessionId}?server=ftp://threadwork.test`,
  ])("finds no destination in the malformed %s", (url) => {
    expect(parseAppLink(url)).toMatchObject({ destination: null });
  });

  test.each([
    "threadwork://",
    "threadwork://expo-development-client/?url=http://192.168.1.5:8081",
    "exp://192.168.1.5:8081",
    `${serverUrl}/docs`,
    `${serverUrl}/joined`,
  ])("ignores %s", (url) => {
    expect(parseAppLink(url)).toBeUndefined();
  });
});

test.each([
  ["https://threadwork.test", "https://threadwork.test:443", true],
  ["http://localhost:8000", "http://192.168.1.5:8000", true],
  ["http://localhost:8000", "http://127.0.0.1:8001", false],
  ["http://localhost", "https://threadwork.test", false],
  ["https://threadwork.test", "https://threadwork.test.other.test", false],
])("isSameServer(%s, %s) is %s", (firstUrl, secondUrl, expected) => {
  expect(isSameServer(firstUrl, secondUrl)).toBe(expected);
});

test("a link to one occurrence of an event keeps its date", () => {
  const id = "00000000-0000-4000-8000-00000000000e";
  const item = { kind: "event", id, occurrenceDate: "2027-03-15" };

  const url = buildAppUrl("https://example.com", { sessionId: id, item });

  expect(parseAppLink(url).destination.item).toEqual(item);
});
