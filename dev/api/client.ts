import createClient, { type Client } from "openapi-fetch";

import type { components, paths } from "../../src/shared/api/schema.generated";

export type ApiClient = Client<paths>;
export type Schemas = components["schemas"];

/** Creates a client that throws on every error response, with the request and the response body. */
export function createApiClient(apiUrl: string, token?: string): ApiClient {
  const client = createClient<paths>({
    baseUrl: `${apiUrl}/api/v1`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      const body = await response.text();
      throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`);
    },
  });
  return client;
}

export async function readData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) throw new Error("The response has no body.");
  return data;
}
