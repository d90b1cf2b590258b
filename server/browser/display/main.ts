import type { DisplayedHunt, DisplayMessage } from "../../src/gateways/pages/display/protocol.js";
import { connectDisplay } from "./connection.js";
import { getElement, setVisible } from "./dom.js";
import { renderBranding, renderPhase } from "./hunt.js";
import { renderLeaderboard } from "./leaderboard.js";
import { Slideshow } from "./slideshow.js";

const CLOCK_INTERVAL_MS = 250;

const token = location.hash.slice(1);
const slideshow = new Slideshow(token);
let hunt: DisplayedHunt | undefined;
let clockOffsetMs = 0;
let isConnected = false;

function renderTime(): void {
  if (hunt) renderPhase(hunt, Date.now() + clockOffsetMs, isConnected);
}

function showMessage(message: DisplayMessage): void {
  hunt = message.hunt;
  clockOffsetMs = message.serverTimeMs - Date.now();
  isConnected = true;
  setVisible("connecting", false);
  setVisible("display", true);
  setVisible("slideshow", message.photos !== null);
  setVisible("no-photos", message.photos?.length === 0);
  setVisible("photos-paused", false);
  renderBranding(token, hunt);
  renderTime();
  renderLeaderboard(message.entries);
  slideshow.setPhotos(message.photos ?? []);
}

/** Without a connection the page cannot learn that a photo was hidden, so it shows none. */
function showDisconnected(): void {
  isConnected = false;
  slideshow.setPhotos([]);
  setVisible("no-photos", false);
  setVisible("photos-paused", true);
  renderTime();
}

function showRevoked(): void {
  hunt = undefined;
  slideshow.setPhotos([]);
  document.title = "Waypost";
  getElement("display").remove();
  setVisible("connecting", false);
  setVisible("revoked", true);
}

/** The API exists only on HTTPS, may be refused, and releases its lock while the tab is hidden. */
function keepScreenAwake(): void {
  if ("wakeLock" in navigator && !document.hidden) {
    navigator.wakeLock.request().catch(() => undefined);
  }
}

connectDisplay(token, {
  onMessage: showMessage,
  onDisconnect: showDisconnected,
  onRevoke: showRevoked,
});
setInterval(renderTime, CLOCK_INTERVAL_MS);
keepScreenAwake();
document.addEventListener("visibilitychange", keepScreenAwake);
// Opening another link in this tab changes only the fragment, which loads no page.
addEventListener("hashchange", () => location.reload());
