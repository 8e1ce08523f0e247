import axios, { type AxiosAdapter } from "axios";

import { hasStatus, toApiError } from "./errors";
import type { paths } from "./generated/schema";

export const REQUEST_TIMEOUT_MS = 15_000;

type Method = "get" | "post" | "put" | "patch" | "delete";

type RouteWith<M extends Method> = {
  [Route in keyof paths]: paths[Route][M] extends { responses: unknown } ? Route : never;
}[keyof paths];

type Json<Body> = Body extends { content: { "application/json": infer Value } } ? Value : undefined;

type ResponseOf<Operation> = Operation extends { responses: infer Responses }
  ? Json<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

interface TransportOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

type OptionsOf<Operation> = Operation extends { parameters: infer Params; requestBody?: infer Body }
  ? Pick<Params, keyof Params & ("path" | "query")> & { body?: Json<Body> } & TransportOptions
  : never;

type Requester<M extends Method> = <Route extends RouteWith<M>>(
  route: Route,
  options?: OptionsOf<paths[Route][M]>,
) => Promise<ResponseOf<paths[Route][M]>>;

/** Routes, parameters and responses are checked against the OpenAPI file. Rejects with ApiError. */
export type Api = { [M in Method]: Requester<M> };

interface RequestOptions extends TransportOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export interface ApiOptions {
  serverUrl: string;
  token?: string;
  onUnauthorized?: () => void;
  adapter?: AxiosAdapter;
}

export function createApi({ serverUrl, token, onUnauthorized, adapter }: ApiOptions): Api {
  const http = axios.create({
    baseURL: serverUrl,
    headers: token ? createAuthHeaders(token) : {},
    paramsSerializer: { indexes: null },
    adapter,
  });

  function createRequester<M extends Method>(method: M): Requester<M> {
    async function sendRequest(route: string, options: RequestOptions = {}) {
      const { path, query: params, body: data, signal } = options;
      const timeout = options.timeoutMs ?? REQUEST_TIMEOUT_MS;
      const url = route.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(path?.[name] ?? ""));
      try {
        const response = await http.request({ method, url, params, data, signal, timeout });
        return response.data;
      } catch (cause) {
        const error = toApiError(cause);
        if (hasStatus(error, 401)) onUnauthorized?.();
        throw error;
      }
    }
    return sendRequest as Requester<M>;
  }

  return {
    get: createRequester("get"),
    post: createRequester("post"),
    put: createRequester("put"),
    patch: createRequester("patch"),
    delete: createRequester("delete"),
  };
}

export function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Follows `nextCursor` to the end of a list and returns every page. */
export async function fetchAllPages<Page extends { nextCursor: string | null }>(
  fetchPage: (cursor: string | undefined) => Promise<Page>,
): Promise<Page[]> {
  const pages: Page[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    pages.push(page);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pages;
}

/** The results of every page of a list, in order. */
export async function fetchAllResults<Result>(
  fetchPage: (
    cursor: string | undefined,
  ) => Promise<{ results: Result[]; nextCursor: string | null }>,
): Promise<Result[]> {
  return (await fetchAllPages(fetchPage)).flatMap((page) => page.results);
}
