import type { ErrorCode, ServerMessage } from "@/shared/api/types";

import { FakeSocket } from "./fake-socket";

export const FAKE_API_URL = "http://127.0.0.1:1";

export interface FakeRequest {
  /** The method and the path after `/api/v1`: `GET /hunts/hunt-1`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  token: string | undefined;
}

type Handler = (request: FakeRequest, signal?: AbortSignal | null) => unknown;

export function createErrorResponse(status: number, code: ErrorCode): Response {
  return new Response(JSON.stringify({ code, message: code }), { status });
}

/** Replaces the global `fetch` and `WebSocket`. A route without a handler answers 404. */
export class FakeServer {
  readonly requests: FakeRequest[] = [];
  isReachable = true;
  /** The server's time minus the phone's. */
  clockOffsetMs = 0;
  private readonly handlers = new Map<string, Handler>();
  private socket: FakeSocket | undefined;

  constructor() {
    const createSocket = (): FakeSocket => (this.socket = new FakeSocket());
    Object.assign(globalThis, {
      fetch: (input: Request | string, init?: RequestInit) =>
        this.handleRequest(new Request(input, init), init?.signal),
      WebSocket: jest.fn(createSocket),
    });
  }

  /** `handler` returns a JSON body, a `Response`, or nothing for a 204. */
  on(route: string, handler: Handler): this {
    this.handlers.set(route, handler);
    return this;
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  /** Pushes a WebSocket message to the app. Call it inside `act`. */
  emit(message: ServerMessage): void {
    this.socket?.emitMessage(message);
  }

  private async handleRequest(request: Request, signal?: AbortSignal | null): Promise<Response> {
    if (!this.isReachable) throw new TypeError("Network request failed");
    const url = new URL(request.url);
    const isJson = request.headers.get("content-type") === "application/json";
    const fakeRequest: FakeRequest = {
      route: `${request.method} ${url.pathname.replace("/api/v1", "")}`,
      query: Object.fromEntries(url.searchParams),
      body: isJson ? await request.json() : undefined,
      token: request.headers.get("authorization")?.replace("Bearer ", ""),
    };
    this.requests.push(fakeRequest);

    const handler = this.handlers.get(fakeRequest.route);
    if (!handler) return createErrorResponse(404, "not_found");
    const result = await handler(fakeRequest, signal);
    if (result instanceof Response) return result;
    return new Response(result === undefined ? null : JSON.stringify(result), {
      status: result === undefined ? 204 : 200,
      headers: { "x-server-time": String(Date.now() + this.clockOffsetMs) },
    });
  }
}
