import { type Html, html } from "../html.js";

function renderMessage(id: string, image: string, title: string, text: string): Html {
  return html`<div id="${id}" class="message" hidden>
    <img src="/assets/images/${image}.webp" alt="" />
    <h2>${title}</h2>
    <p>${text}</p>
  </div>`;
}

/** The same for every hunt. `browser/display` fills it in. */
export const DISPLAY_BODY = html`
  <div id="connecting" class="message" role="status">
    <img src="/assets/images/compass.webp" alt="" />
    <h2>Connecting…</h2>
    <p>If this takes long, check this computer’s internet connection.</p>
  </div>
  ${renderMessage(
    "revoked",
    "lock",
    "This big screen is off",
    "The link was turned off, or is incomplete. Ask the organizer for a new one.",
  )}
  <div id="display" hidden>
    <div id="cover" class="contours"><img id="background" alt="" hidden /></div>
    <header>
      <img id="logo" alt="" hidden />
      <div class="heading">
        <h1 id="title" dir="auto"></h1>
        <p id="status" role="status"></p>
      </div>
      <p id="clock" role="timer">
        <span id="clock-label"></span>
        <strong id="clock-value"></strong>
      </p>
    </header>
    <main>
      <section id="join" aria-label="Join">
        <h2>Join in</h2>
        <p>Scan this, or enter the code in the Waypost app.</p>
        <div class="qr-frame"><img id="qr-code" alt="QR code to join" hidden /></div>
        <strong id="join-code"></strong>
        <p class="wordmark"><img src="/assets/images/icon.png" alt="" />Waypost</p>
      </section>
      <section id="summary" class="contours" data-gradient="indigo" aria-label="Summary">
        <img src="/assets/images/party-popper.webp" alt="" />
        <h2 id="summary-title"></h2>
        <p id="summary-text"></p>
        <p class="wordmark"><img src="/assets/images/icon.png" alt="" />Waypost</p>
      </section>
      <section id="leaderboard" aria-label="Leaderboard">
        <ol id="entries"></ol>
        ${renderMessage("no-entries", "trophy", "No points yet", "The first to score takes the lead.")}
      </section>
      <section id="slideshow" aria-label="Photos">
        ${renderMessage("no-photos", "camera", "No photos yet", "Everyone’s photos appear here.")}
        ${renderMessage("photos-paused", "camera", "Photos are paused", "They return with the connection.")}
        <div id="slides"></div>
      </section>
    </main>
  </div>
`;
