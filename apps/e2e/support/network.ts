import path from "node:path";

import type { BrowserContext, Page, Request, Route } from "@playwright/test";

import { getRunEnvironment } from "./environment";
import { EXPORT_DIRECTORY } from "./preview";

const OFFLINE_STORAGE_KEY = "e2e:offline";

/**
 * Prepares `context` for goOffline. Chromium's offline mode alone does not close open
 * WebSockets, and reports navigator.onLine as true again after a reload.
 */
export async function installNetworkControl(context: BrowserContext): Promise<void> {
  await context.addInitScript((key) => {
    Object.defineProperty(navigator, "onLine", { get: () => !sessionStorage.getItem(key) });
    window.WebSocket = class extends WebSocket {
      constructor(url: string | URL, protocols?: string | string[]) {
        super(url, protocols);
        // Closing before the handshake completes raises an error event, like a failed connection.
        if (!navigator.onLine) this.close();
        window.addEventListener("offline", () => this.abortConnection(), { once: true });
      }

      abortConnection() {
        this.close();
        // The closing handshake cannot complete offline, so report the lost connection at once.
        this.dispatchEvent(new CloseEvent("close", { code: 1006 }));
      }
    };
  }, OFFLINE_STORAGE_KEY);
}

async function fulfillFromExport(route: Route): Promise<void> {
  const { pathname } = new URL(route.request().url());
  const relativePath = pathname === "/" ? "index.html" : decodeURIComponent(pathname);
  await route.fulfill({ path: path.join(EXPORT_DIRECTORY, relativePath) });
}

/** Blocks HTTP and closes the socket. The export stays available, so the page can reload. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${getRunEnvironment().previewUrl}/**`, fulfillFromExport);
  await page.evaluate((key) => {
    sessionStorage.setItem(key, "true");
    window.dispatchEvent(new Event("offline"));
  }, OFFLINE_STORAGE_KEY);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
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
