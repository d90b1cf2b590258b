import cors from "@fastify/cors";
import multipart from "@fastify/multipart";
import type { TypeBoxTypeProvider } from "@fastify/type-provider-typebox";
import websocket from "@fastify/websocket";
import Fastify, { type FastifyBaseLogger, LogController } from "fastify";

import type { Config } from "./config.js";
import { registerPages } from "./gateways/pages/register-pages.js";
import { type Api, API_PREFIX } from "./gateways/rest/api.js";
import { handleError, handleUnknownRoute } from "./gateways/rest/plugins/error-handler.js";
import { registerLoadShedding } from "./gateways/rest/plugins/load-shedding.js";
import { registerOpenApi } from "./gateways/rest/plugins/openapi.js";
import { paceReads } from "./gateways/rest/plugins/read-pacing.js";
import { logRequests } from "./gateways/rest/plugins/request-log.js";
import { setSecurityHeaders } from "./gateways/rest/plugins/security-headers.js";
import { configureValidation } from "./gateways/rest/plugins/validation.js";
import { registerApi } from "./gateways/rest/register-api.js";
import type { Context } from "./usecases/context.js";

const MAX_JSON_BODY_BYTES = 64 * 1024;
const MAX_WEBSOCKET_FRAME_BYTES = 1024;
const REQUEST_TIMEOUT_MS = 300_000;
const SERVER_TIME_HEADER = "x-server-time";

/** Builds the HTTP and WebSocket application without listening. */
export async function buildApp(config: Config, context: Context): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: handleError,
  }).withTypeProvider<TypeBoxTypeProvider>();

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  configureValidation(app);
  logRequests(app);
  app.addHook("onSend", (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, context.clock.getTime().getTime());
    done();
  });

  const allowsBrowsers = config.corsOrigins.length > 0;
  setSecurityHeaders(app, { allowsBrowsers });
  if (allowsBrowsers) {
    await app.register(cors, {
      origin: config.corsOrigins.includes("*") ? "*" : config.corsOrigins,
      methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
      exposedHeaders: [SERVER_TIME_HEADER, "retry-after"],
      maxAge: 600,
    });
  }
  await app.register(multipart);
  await app.register(websocket, {
    options: { maxPayload: MAX_WEBSOCKET_FRAME_BYTES },
    // A client's invalid or oversized frame is no error of the server.
    errorHandler: (error, socket, request) => {
      request.log.info({ reason: error.message }, "A WebSocket failed");
      socket.terminate();
    },
  });
  await registerLoadShedding(app, config.maxEventLoopDelayMs);
  paceReads(app);
  await registerOpenApi(app);
  await app.register(
    (api: Api, _options, done) => {
      registerApi(api, context);
      done();
    },
    { prefix: API_PREFIX },
  );
  await registerPages(app, context);
  return app;
}
