import type { Destination } from "../../lib/appLink";

interface Route {
  name: string;
  key?: string;
  params?: object;
}

/** The screen that shows `destination`, with its parameters. */
export function getDestinationRoute({ sessionId, item }: Destination): Route {
  switch (item?.kind) {
    case undefined:
      return { name: "Session", params: { sessionId } };
    case "message":
      return { name: "Session", params: { sessionId, view: "chat", messageId: item.id } };
    case "task":
      return { name: "Task", params: { sessionId, taskId: item.id } };
    case "event":
      return { name: "Event", params: { sessionId, eventId: item.id } };
    case "checklist":
      return { name: "Checklist", params: { sessionId, checklistId: item.id } };
    case "file":
      return { name: "File", params: { sessionId, fileId: item.id } };
    case "request":
      return { name: "Sharing", params: { sessionId } };
  }
}

function showsRoute(openRoute: Route, { name, params = {} }: Route): boolean {
  const openParams: Record<string, unknown> = { ...openRoute.params };
  return (
    openRoute.name === name &&
    Object.entries(params).every(([paramName, value]) => openParams[paramName] === value)
  );
}

/** The stack for `destination`: the tabs, its session, then its item. Open screens are reused. */
export function buildLinkRoutes(openRoutes: Route[], destination: Destination): Route[] {
  const reuseRoute = (route: Route) => openRoutes.find((open) => showsRoute(open, route)) ?? route;
  const tabsRoute = reuseRoute({ name: "Home" });
  const sessionRoute = reuseRoute(getDestinationRoute({ sessionId: destination.sessionId }));
  if (!destination.item) return [tabsRoute, sessionRoute];
  const itemRoute = getDestinationRoute(destination);
  return destination.item.kind === "message"
    ? [tabsRoute, { ...sessionRoute, params: itemRoute.params }]
    : [tabsRoute, sessionRoute, reuseRoute(itemRoute)];
}
