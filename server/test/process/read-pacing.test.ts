import Fastify from "fastify";
import { expect, onTestFinished, test } from "vitest";

import { paceReads } from "../../src/gateways/rest/plugins/read-pacing.js";

test("a read whose client has disconnected is not served", async () => {
  const servedPaths: string[] = [];
  const app = Fastify();
  onTestFinished(() => app.close());
  app.addHook("onRequest", (request, _reply, done) => {
    if (request.url === "/abandoned") request.socket.destroy();
    done();
  });
  paceReads(app);
  app.get("/*", ({ url }) => servedPaths.push(url));
  const origin = await app.listen({ host: "127.0.0.1", port: 0 });

  await expect(fetch(`${origin}/abandoned`)).rejects.toThrow();
  await fetch(`${origin}/awaited`);

  expect(servedPaths).toEqual(["/awaited"]);
});
