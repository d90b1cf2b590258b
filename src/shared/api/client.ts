import createClient, { type Client } from "openapi-fetch";

import { NetworkError, parseApiError } from "./api-error";
import type { paths } from "./schema.generated";

export const API_BASE_PATH = "/api/v1";
export const REQUEST_TIMEOUT_MS = 15_000;

/** Every method rejects with an `ApiError` or a `NetworkError` unless the status is 2xx. */
export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  onResponse: (status: number, serverTime: number | null) => void;
  onNetworkError: () => void;
}

/** Reads the body too, so that the timeout also covers a response that stalls after its headers. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch (cause) {
    throw new NetworkError(controller.signal.aborted ? "timeout" : "unreachable", cause);
  } finally {
    clearTimeout(timeout);
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const response = await fetchWithTimeout(request).catch((error: unknown) => {
      options.onNetworkError();
      throw error;
    });
    options.onResponse(response.status, Number(response.headers.get("x-server-time")) || null);
    if (!response.ok) throw parseApiError(response.status, await response.text());
    return response;
  }

  return createClient<paths>({
    baseUrl: options.apiUrl + API_BASE_PATH,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
    fetch: sendRequest,
  });
}

/** Resolves with the body of a response: `getData(api.GET("/me"))`. */
export async function getData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) throw new Error("getData requires a response with a body");
  return data;
}
