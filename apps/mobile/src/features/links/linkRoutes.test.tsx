import { buildLinkRoutes } from "./linkRoutes";

const sessionId = "launch";
const tabsRoute = { key: "tabs", name: "Home" };
const sessionRoute = { key: "session", name: "Session", params: { sessionId, view: "tasks" } };

test.each([
  ["task", { name: "Task", params: { sessionId, taskId: "item" } }],
  ["event", { name: "Event", params: { sessionId, eventId: "item" } }],
  ["checklist", { name: "Checklist", params: { sessionId, checklistId: "item" } }],
  ["file", { name: "File", params: { sessionId, fileId: "item" } }],
  ["request", { name: "Sharing", params: { sessionId } }],
])("a %s opens above its session and the tabs", (kind, expectedRoute) => {
  const routes = buildLinkRoutes([tabsRoute], { sessionId, item: { kind, id: "item" } });

  expect(routes).toEqual([tabsRoute, { name: "Session", params: { sessionId } }, expectedRoute]);
});

test("another session's screens are closed", () => {
  const routes = buildLinkRoutes([tabsRoute, sessionRoute], { sessionId: "website" });

  expect(routes).toEqual([tabsRoute, { name: "Session", params: { sessionId: "website" } }]);
});

test("a link to the open task keeps its screens", () => {
  const taskRoute = { key: "task", name: "Task", params: { sessionId, taskId: "item" } };
  const openRoutes = [tabsRoute, sessionRoute, taskRoute];

  const routes = buildLinkRoutes(openRoutes, { sessionId, item: { kind: "task", id: "item" } });

  expect(routes).toEqual(openRoutes);
});

test("a message switches the open session to its chat", () => {
  const item = { kind: "message", id: "item" };

  const routes = buildLinkRoutes([tabsRoute, sessionRoute], { sessionId, item });

  const params = { sessionId, view: "chat", messageId: "item" };
  expect(routes).toEqual([tabsRoute, { ...sessionRoute, params }]);
});

test("a link with a view switches the open session to it", () => {
  const chatRoute = { ...sessionRoute, params: { sessionId, view: "chat" } };

  const routes = buildLinkRoutes([tabsRoute, chatRoute], { sessionId, view: "tasks" });

  expect(routes).toEqual([tabsRoute, sessionRoute]);
});
