import { Type } from "typebox";

import { isJoinCode, normalizeCode } from "../../domain/codes.js";
import type { StoreLinks } from "../../domain/operator-links.js";
import type { Context } from "../../usecases/context.js";
import type { Api } from "../rest/api.js";
import { type Html, html } from "./html.js";
import { sendPage } from "./send-page.js";

const InvitationParams = Type.Object({ joinCode: Type.String() });

function renderLayout(heading: string, illustration: string, content: Html): Html {
  return html`<main>
    <header class="contours" data-gradient="violet">
      <p class="brand"><img src="/assets/images/icon.png" alt="" />Waypost</p>
      <img class="illustration" src="/assets/images/${illustration}" alt="" />
      <h1>${heading}</h1>
    </header>
    ${content}
  </main>`;
}

function renderInstallStep({ appStoreUrl, playStoreUrl }: StoreLinks): Html {
  if (!appStoreUrl && !playStoreUrl) return html`<p>Install Waypost on your phone.</p>`;
  return html`<p>Install Waypost on your phone.</p>
    <div class="stores">
      ${appStoreUrl && html`<a class="button" href="${appStoreUrl}">App Store</a>`}
      ${playStoreUrl && html`<a class="button" href="${playStoreUrl}">Google Play</a>`}
    </div>`;
}

function renderInvitation(joinCode: string, storeLinks: StoreLinks): Html {
  return renderLayout(
    "You’re invited",
    "compass.webp",
    html`<section class="panel">
        <p>Your join code</p>
        <strong class="code" translate="no">${joinCode}</strong>
        <a class="button primary" href="waypost://join/${joinCode}">Open in Waypost</a>
      </section>
      <section class="help">
        <h2>New to Waypost?</h2>
        <ol>
          <li>${renderInstallStep(storeLinks)}</li>
          <li><p>Come back here and tap Open in Waypost.</p></li>
          <li><p>Nothing opens? In the app, tap Join Hunt and type the code.</p></li>
        </ol>
      </section>`,
  );
}

const INCOMPLETE_LINK_BODY = renderLayout(
  "This link is incomplete",
  "lock.webp",
  html`<section class="panel">
    <p>Ask your organizer for the link again, or type their code in the app.</p>
    <a class="button primary" href="waypost://join">Open Waypost</a>
  </section>`,
);

/** The page never looks its code up, so it reveals neither a hunt nor whether one exists. */
export function addInvitationPageRoute(app: Api, { storeLinks }: Context): void {
  app.get(
    "/join/:joinCode",
    { schema: { hide: true, params: InvitationParams } },
    (request, reply) => {
      const joinCode = normalizeCode(request.params.joinCode);
      const isWellFormed = isJoinCode(joinCode);
      return sendPage(reply.status(isWellFormed ? 200 : 404), {
        title: "Join in on Waypost",
        stylesheet: "invitation.css",
        body: isWellFormed ? renderInvitation(joinCode, storeLinks) : INCOMPLETE_LINK_BODY,
      });
    },
  );
}
