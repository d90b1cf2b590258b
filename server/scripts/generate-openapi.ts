import { writeFile } from "node:fs/promises";

import { buildApp } from "../src/app.js";
import { parseConfig } from "../src/config.js";
import { createContext } from "../src/context.js";
import { buildOpenApiDocument } from "../src/gateways/rest/plugins/openapi.js";

// Building the app opens no connection, so the address is never used.
const config = parseConfig({ DATABASE_URL: "postgres://", LOG_LEVEL: "silent" });
const app = await buildApp(config, await createContext(config));
await app.ready();
const document = JSON.stringify(buildOpenApiDocument(app), null, 2);
await writeFile(new URL("../openapi.json", import.meta.url), `${document}\n`);
await app.close();
