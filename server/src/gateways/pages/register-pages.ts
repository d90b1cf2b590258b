import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";

import fastifyStatic from "@fastify/static";

import type { Context } from "../../usecases/context.js";
import type { Api } from "../rest/api.js";
import { addDisplayPageRoutes } from "./display/routes.js";
import { addInvitationPageRoute } from "./invitation-page.js";

const PUBLIC_DIRECTORY = fileURLToPath(new URL("../../../public", import.meta.url));
const FONT_NAMES = ["onest", "unbounded"];

async function registerAssets(app: Api): Promise<void> {
  await app.register(fastifyStatic, { root: PUBLIC_DIRECTORY, prefix: "/assets/" });
  for (const name of FONT_NAMES) {
    const stylesheetPath = createRequire(import.meta.url).resolve(`@fontsource-variable/${name}`);
    await app.register(fastifyStatic, {
      root: path.dirname(stylesheetPath),
      prefix: `/assets/fonts/${name}/`,
      maxAge: "1d",
      decorateReply: false,
    });
  }
}

/** Adds the pages for browsers, outside the API prefix. Their schemas set `hide: true`. */
export async function registerPages(app: Api, context: Context): Promise<void> {
  await registerAssets(app);
  addDisplayPageRoutes(app, context);
  addInvitationPageRoute(app, context);
}
