import path from "node:path";

import type { BrowserContext, Page, Request, Route, WebSocketRoute } from "@playwright/test";

import { getRunEnvironment } from "./environment";
import { EXPORT_DIRECTORY } from "./preview";

interface SocketState {
  isOffline: boolean;
  sockets: WebSocketRoute[];
}

const socketStates = new WeakMap<BrowserContext, SocketState>();

const OFFLINE_STORAGE_KEY = "e2e:offline";

/**
 * Prepares `context` for goOffline. Chromium's offline mode alone leaves open WebSockets
 * connected, and reports navigator.onLine as true again after a reload.
 */
export async function installNetworkControl(context: BrowserContext): Promise<void> {
  await context.addInitScript((key) => {
    Object.defineProperty(navigator, "onLine", { get: () => !sessionStorage.getItem(key) });
  }, OFFLINE_STORAGE_KEY);

  const state: SocketState = { isOffline: false, sockets: [] };
  socketStates.set(context, state);
  await context.routeWebSocket(/\/socket\.io\//, async (socket) => {
    if (state.isOffline) await socket.close();
    else state.sockets.push(socket, socket.connectToServer());
  });
}

function getSocketState(page: Page): SocketState {
  const state = socketStates.get(page.context());
  if (!state) throw new Error("page must come from openApp");
  return state;
}

async function fulfillFromExport(route: Route): Promise<void> {
  const { pathname } = new URL(route.request().url());
  const relativePath = pathname === "/" ? "index.html" : decodeURIComponent(pathname);
  await route.fulfill({ path: path.join(EXPORT_DIRECTORY, relativePath) });
}

/** Cuts HTTP and the socket. The page can still reload, as an installed app can still start. */
export async function goOffline(page: Page): Promise<void> {
  const state = getSocketState(page);
  state.isOffline = true;
  await page.route(`${getRunEnvironment().previewUrl}/**`, fulfillFromExport);
  await page.context().setOffline(true);
  await page.evaluate((key) => {
    sessionStorage.setItem(key, "true");
    window.dispatchEvent(new Event("offline"));
  }, OFFLINE_STORAGE_KEY);
  await Promise.all(state.sockets.splice(0).map((socket) => socket.close()));
}

export async function goOnline(page: Page): Promise<void> {
  getSocketState(page).isOffline = false;
  await page.context().setOffline(false);
  await page.evaluate((key) => {
    sessionStorage.removeItem(key);
    window.dispatchEvent(new Event("online"));
  }, OFFLINE_STORAGE_KEY);
  await page.unroute(`${getRunEnvironment().previewUrl}/**`, fulfillFromExport);
}

/** A server path such as "/sessions" or "/sessions/:id/tasks", with an optional "POST " prefix. */
export type Endpoint = string;

function matchesEndpoint(request: Request, endpoint: Endpoint): boolean {
  const pattern = endpoint.replace(/^\//, "\\w+ /").replaceAll(/:\w+/g, "[^/]+");
  return new RegExp(`^${pattern}$`).test(`${request.method()} ${new URL(request.url()).pathname}`);
}

async function interceptRequests(
  page: Page,
  endpoint: Endpoint,
  handleRoute: (route: Route) => Promise<void>,
): Promise<() => void> {
  let isActive = true;
  await page.route(`${getRunEnvironment().serverUrl}/**`, (route) =>
    isActive && matchesEndpoint(route.request(), endpoint) ? handleRoute(route) : route.fallback(),
  );
  return () => {
    isActive = false;
  };
}

/** Leaves requests to `endpoint` pending, until the returned function is called. */
export async function holdRequests(page: Page, endpoint: Endpoint): Promise<() => void> {
  let releaseRequests: () => void;
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await interceptRequests(page, endpoint, (route) => released.then(() => route.fallback()));
  return () => releaseRequests();
}

/** Answers requests to `endpoint` with status 500, until the returned function is called. */
export function failRequests(page: Page, endpoint: Endpoint): Promise<() => void> {
  return interceptRequests(page, endpoint, (route) => route.fulfill({ status: 500 }));
}
