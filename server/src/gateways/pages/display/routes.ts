import type { FastifyRequest } from "fastify";
import QRCode from "qrcode";

import type { Context } from "../../../usecases/context.js";
import {
  getDisplayedJoinCode,
  readDisplayedMedia,
} from "../../../usecases/public-display/read-display.js";
import type { Api } from "../../rest/api.js";
import { readBearerToken } from "../../rest/plugins/authentication.js";
import { MediaParams } from "../../schemas/media.js";
import { buildInvitationUrl, getPublicOrigin } from "../page-urls.js";
import { sendPage } from "../send-page.js";
import { DisplayHub } from "./display-hub.js";
import { DISPLAY_BODY } from "./display-page.js";
import { EVENTS_PATH, MEDIA_PATH, QR_CODE_PATH } from "./protocol.js";

const PAGE_PATH = "/display";

/** The token is the fragment, which a browser sends to no server, proxy or access log. */
export function buildDisplayUrl(context: Context, request: FastifyRequest, token: string): string {
  return `${getPublicOrigin(context, request)}${PAGE_PATH}#${token}`;
}

export function addDisplayPageRoutes(app: Api, context: Context): void {
  const hub = new DisplayHub(context);
  app.addHook("onClose", () => hub.close());

  app.get(PAGE_PATH, { schema: { hide: true } }, (_request, reply) =>
    sendPage(reply, {
      title: "Waypost",
      stylesheet: "display.css",
      script: "display.js",
      body: DISPLAY_BODY,
    }),
  );

  app.get(EVENTS_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    hub.serveSocket(socket);
  });

  app.get(
    `${MEDIA_PATH}/:key`,
    { schema: { hide: true, params: MediaParams } },
    async (request, reply) => {
      const file = await readDisplayedMedia(context, readBearerToken(request), request.params.key);
      return reply.type(file.contentType).header("cache-control", "no-store").send(file.content);
    },
  );

  app.get(QR_CODE_PATH, { schema: { hide: true } }, async (request, reply) => {
    const joinCode = await getDisplayedJoinCode(context, readBearerToken(request));
    const url = buildInvitationUrl(getPublicOrigin(context, request), joinCode);
    const svg = await QRCode.toString(url, { type: "svg" });
    return reply.type("image/svg+xml").header("cache-control", "no-store").send(svg);
  });
}
