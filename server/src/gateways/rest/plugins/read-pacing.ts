import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import pLimit from "p-limit";

import type { Api } from "../api.js";

/**
 * Starts one GET request per turn of the event loop. Node accepts only one connection per turn, so
 * the long turns of a burst of reads would keep reconnecting clients waiting. Writes and WebSocket
 * upgrades skip the queue.
 */
export function paceReads(api: Api): void {
  const runInSequence = pLimit(1);
  api.addHook("onRequest", (request, reply, done) => {
    if (request.method !== "GET" || request.ws) {
      done();
      return;
    }
    void runInSequence(async () => {
      await yieldToEventLoop();
      // A client that timed out in the queue retries, so its first request would be wasted work.
      if (request.socket.destroyed) reply.hijack();
    }).then(() => done());
  });
}
