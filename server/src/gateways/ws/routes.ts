import type { Context } from "../../usecases/context.js";
import type { Api } from "../rest/api.js";
import { EventHub } from "./event-hub.js";
import { serveSocket } from "./socket-session.js";

export function addEventRoutes(api: Api, context: Context): void {
  const hub = new EventHub(context);
  api.addHook("onClose", () => hub.close());

  // Browsers cannot set WebSocket headers, so the token arrives in the first message.
  api.get(
    "/events",
    { websocket: true, schema: { hide: true, security: [] } },
    (socket, request) => {
      serveSocket(context, hub, socket, request.ip);
    },
  );
}
