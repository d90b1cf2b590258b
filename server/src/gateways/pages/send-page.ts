import type { FastifyReply } from "fastify";

import { type Html, html } from "./html.js";

/** Allows no inline script or style, and nothing from another origin. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self' blob: data:",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");

interface Page {
  title: string;
  /** A file name in `public/styles`. It loads after `base.css`. */
  stylesheet: string;
  /** A file name in `public/scripts`, which `npm run build:pages` writes. */
  script?: string;
  body: Html;
}

/** Sends an HTML document that is neither cached nor indexed, and that sends no referrer. */
export function sendPage(
  reply: FastifyReply,
  { title, stylesheet, script, body }: Page,
): FastifyReply {
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#111111" />
        <title>${title}</title>
        <link rel="icon" href="/assets/images/icon.png" />
        <link rel="stylesheet" href="/assets/fonts/onest/index.css" />
        <link rel="stylesheet" href="/assets/fonts/unbounded/index.css" />
        <link rel="stylesheet" href="/assets/styles/base.css" />
        <link rel="stylesheet" href="/assets/styles/${stylesheet}" />
        ${script && html`<script type="module" src="/assets/scripts/${script}"></script>`}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return reply
    .type("text/html; charset=utf-8")
    .headers({
      "cache-control": "no-store",
      "content-security-policy": CONTENT_SECURITY_POLICY,
      "referrer-policy": "no-referrer",
      "x-robots-tag": "noindex",
    })
    .send(document.markup);
}
