import { randomBytes } from "node:crypto";

import type { InjectOptions, LightMyRequestResponse } from "fastify";
import type { Static, TSchema } from "typebox";

import type { Session } from "../../src/gateways/schemas/users.js";
import type { TestServer } from "./test-server.js";

type WithDatesAsText<Value> = Value extends Date
  ? string
  : Value extends object
    ? { [Key in keyof Value]: WithDatesAsText<Value[Key]> }
    : Value;

/** The JSON that a response schema produces. */
export type Json<Schema extends TSchema> = WithDatesAsText<Static<Schema>>;

export interface JsonPage<Schema extends TSchema> {
  items: Json<Schema>[];
  nextCursor: string | null;
}

export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

/** A signed-in API client. Paths are relative to the API prefix. */
export class TestUser {
  constructor(
    readonly server: TestServer,
    readonly id: string,
    readonly token: string,
    readonly deviceCredential: string,
  ) {}

  /** Returns the raw response, whatever its status. */
  sendRequest(
    method: Method,
    path: string,
    payload?: InjectOptions["payload"],
  ): Promise<LightMyRequestResponse> {
    const headers = { authorization: `Bearer ${this.token}` };
    return this.server.app.inject({ method, url: `/api/v1${path}`, headers, payload });
  }

  /** Returns the body of a successful response, and throws for any other. */
  async fetchJson<Body = unknown>(
    method: Method,
    path: string,
    payload?: InjectOptions["payload"],
  ): Promise<Body> {
    const response = await this.sendRequest(method, path, payload);
    if (response.statusCode >= 300) throw new Error(`${method} ${path} failed: ${response.body}`);
    return (response.body === "" ? undefined : response.json()) as Body;
  }
}

export function generateCredential(): string {
  return randomBytes(32).toString("hex");
}

export async function createUser(server: TestServer, displayName?: string): Promise<TestUser> {
  const deviceCredential = generateCredential();
  const response = await server.app.inject({
    method: "POST",
    url: "/api/v1/sessions",
    payload: { deviceCredential },
  });
  const session = response.json<Json<typeof Session>>();
  const user = new TestUser(server, session.user.id, session.token, deviceCredential);
  if (displayName !== undefined) await user.fetchJson("PATCH", "/me", { displayName });
  return user;
}

/** Returns a response's status and error code, such as `"409 hunt_ended"`, or its status alone. */
export function getOutcome(response: LightMyRequestResponse): string {
  if (response.statusCode < 400) return String(response.statusCode);
  return `${response.statusCode} ${response.json<{ code: string }>().code}`;
}
