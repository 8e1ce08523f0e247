import { isAxiosError } from "axios";

import type { EditConflict, Schemas } from "./types";

const UNREACHABLE_MESSAGE = "Can't reach the server. Check your connection and try again.";
const UNEXPECTED_MESSAGE = "Something went wrong. Please try again.";

/** A failed request. `message` is text for the user; `status` is 0 when no response arrived. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string[]>;
  /** Empty unless `code` is "edit_conflict". */
  readonly conflicts: EditConflict[];

  constructor(status: number, body: Partial<Schemas["Error"]> = {}) {
    super(body.message ?? (status === 0 ? UNREACHABLE_MESSAGE : UNEXPECTED_MESSAGE));
    this.name = "ApiError";
    this.status = status;
    this.code = body.code ?? "unknown";
    this.fieldErrors = body.fieldErrors ?? {};
    this.conflicts = body.conflicts ?? [];
  }
}

/** Converts an axios failure. A body without `code` (a proxy's error page) is not shown. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas["Error"]> | null>(error)) return error;
  const body = error.response?.data;
  return new ApiError(error.response?.status ?? 0, body?.code ? body : {});
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function isUnreachable(error: unknown): boolean {
  return hasStatus(error, 0);
}

/** Whether the same request may succeed later without any change to it. */
export function isRetryableStatus(status: number): boolean {
  return status === 0 || status === 429 || status >= 500;
}

export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && isRetryableStatus(error.status);
}

/** Whether the server answered and changed nothing. */
export function isPermanentError(error: unknown): boolean {
  return error instanceof ApiError && !isRetryableStatus(error.status);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
}
