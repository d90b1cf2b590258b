import type { ErrorCode } from "./types";

/** The server answered with a 4xx or 5xx status. `message` is for logs: see `getErrorMessage`. */
export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly status: number,
    /** Null if the body is not a coded error, such as a proxy's error page. */
    readonly code: ErrorCode | null,
    message = `Request failed with status ${status}`,
  ) {
    super(message);
  }
}

/** No response arrived. The server may or may not have applied the request. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";

  constructor(
    readonly reason: "unreachable" | "timeout",
    cause?: unknown,
  ) {
    super(`Request received no response: ${reason}`, { cause });
  }
}

export function parseApiError(status: number, body: string): ApiError {
  try {
    const { code, message } = JSON.parse(body) as { code?: ErrorCode; message?: string };
    return new ApiError(status, code ?? null, message);
  } catch {
    return new ApiError(status, null);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && error.code !== null && codes.includes(error.code);
}

/**
 * True if the server rejected the request itself, so that repeating it cannot succeed. An error
 * without a code is a proxy's, such as its 404 while the server is down. Only its 413 is final.
 */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  if (error.code === null) return error.status === 413;
  return error.status < 500 && ![401, 408, 429].includes(error.status);
}
