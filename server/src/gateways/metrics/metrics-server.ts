import Fastify, { type FastifyInstance } from "fastify";
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from "prom-client";

import { SECOND_MS } from "../../domain/durations.js";
import type { Context } from "../../usecases/context.js";
import type { Api } from "../rest/api.js";

function observeRequests(app: Api, registry: Registry): void {
  const durations = new Histogram({
    name: "waypost_http_request_duration_seconds",
    help: "Duration of HTTP requests.",
    labelNames: ["method", "route", "status"],
    registers: [registry],
  });
  app.addHook("onResponse", ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const labels = { method, route: routeOptions.url ?? "unknown", status: statusCode };
    durations.observe(labels, elapsedTime / SECOND_MS);
    done();
  });
}

function addGauge(registry: Registry, name: string, help: string, getValue: () => number): void {
  new Gauge({
    name,
    help,
    registers: [registry],
    collect() {
      this.set(getValue());
    },
  });
}

/** Instruments `app`, which must not be listening yet, and builds the server of `GET /metrics`. */
export function buildMetricsServer(app: Api, { database: { pool } }: Context): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  observeRequests(app, registry);
  addGauge(
    registry,
    "waypost_websocket_connections",
    "Open WebSockets.",
    () => app.websocketServer.clients.size,
  );
  addGauge(
    registry,
    "waypost_database_connections",
    "Open pool connections.",
    () => pool.totalCount,
  );
  addGauge(
    registry,
    "waypost_database_waiting_queries",
    "Queries waiting for a pool connection.",
    () => pool.waitingCount,
  );
  const checkouts = new Counter({
    name: "waypost_database_checkouts_total",
    help: "Pool checkouts: one for each transaction, and one for each query outside a transaction.",
    registers: [registry],
  });
  pool.on("acquire", () => checkouts.inc());

  return Fastify().get("/metrics", (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
