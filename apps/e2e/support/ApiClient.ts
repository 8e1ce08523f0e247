import type { APIRequestContext } from "@playwright/test";

import { getRunEnvironment } from "./environment";

type RequestOptions = Parameters<APIRequestContext["fetch"]>[1];

export interface UploadFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Calls the server under test. Methods return the JSON body, and throw unless the status is 2xx. */
export class ApiClient {
  constructor(
    private readonly request: APIRequestContext,
    private readonly token?: string,
  ) {}

  withToken(token: string): ApiClient {
    return new ApiClient(this.request, token);
  }

  get<Body>(path: string, params?: Record<string, string | number | boolean>): Promise<Body> {
    return this.sendRequest("GET", path, { params });
  }

  post<Body>(path: string, data: object = {}): Promise<Body> {
    return this.sendRequest("POST", path, { data });
  }

  put<Body>(path: string, data: object = {}): Promise<Body> {
    return this.sendRequest("PUT", path, { data });
  }

  patch<Body>(path: string, data: object): Promise<Body> {
    return this.sendRequest("PATCH", path, { data });
  }

  delete<Body>(path: string): Promise<Body> {
    return this.sendRequest("DELETE", path);
  }

  upload<Body>(path: string, file: UploadFile, fields: Record<string, string> = {}): Promise<Body> {
    return this.sendRequest("POST", path, { multipart: { ...fields, file } });
  }

  private async sendRequest<Body>(
    method: string,
    path: string,
    options?: RequestOptions,
  ): Promise<Body> {
    const response = await this.request.fetch(getRunEnvironment().serverUrl + path, {
      ...options,
      method,
      headers: this.token ? { Authorization: `Bearer ${this.token}` } : {},
    });
    const text = await response.text();
    if (!response.ok()) throw new Error(`${method} ${path} returned ${response.status()}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Body);
  }
}
