import { ITEM_PRESENTATIONS } from "../items/itemPresentations";
import type { AppLink, Destination } from "./appLink";

interface Route {
  name: string;
  key?: string;
  params?: object;
}

/** The screen that shows `destination`, with its parameters. */
export function getDestinationRoute({ sessionId, view, item }: Destination): Route {
  if (!item) return { name: "Session", params: { sessionId, ...(view && { view }) } };
  switch (item.kind) {
    case "message":
      return { name: "Session", params: { sessionId, view: "chat", messageId: item.id } };
    case "request":
      return { name: "Sharing", params: { sessionId } };
    case "event": {
      const { id: eventId, occurrenceDate } = item;
      return { name: "Event", params: { sessionId, eventId, occurrenceDate } };
    }
    default:
      return ITEM_PRESENTATIONS[item.kind].getRoute(sessionId, item.id);
  }
}

export function getInvitationRoute(
  invitation: NonNullable<AppLink["invitation"]>,
): Required<Omit<Route, "key">> {
  return { name: "invitationId" in invitation ? "Invitation" : "Join", params: invitation };
}

function matchesRoute(openRoute: Route, { name, params = {} }: Route): boolean {
  const openParams: Record<string, unknown> = { ...openRoute.params };
  return (
    openRoute.name === name &&
    Object.entries(params).every(([paramName, value]) => openParams[paramName] === value)
  );
}

/** The stack for `destination`: the tabs, its session, then its item. Open screens are reused. */
export function buildLinkRoutes(openRoutes: Route[], destination: Destination): Route[] {
  const reuseRoute = (route: Route) =>
    openRoutes.find((open) => matchesRoute(open, route)) ?? route;
  const tabsRoute = reuseRoute({ name: "Home" });
  const sessionRoute = reuseRoute(getDestinationRoute({ sessionId: destination.sessionId }));
  if (!destination.item && !destination.view) return [tabsRoute, sessionRoute];
  const itemRoute = getDestinationRoute(destination);
  return itemRoute.name === "Session"
    ? [tabsRoute, { ...sessionRoute, params: itemRoute.params }]
    : [tabsRoute, sessionRoute, reuseRoute(itemRoute)];
}
