import { type DisplayedHunt, QR_CODE_PATH } from "../../src/gateways/pages/display/protocol.js";
import { getElement, setText, setVisible } from "./dom.js";
import { getMediaPath, showImage } from "./images.js";

type Phase = "draft" | "upcoming" | "live" | "ended";

const PHASE_LABELS: Record<Phase, string> = {
  draft: "Getting ready",
  upcoming: "Upcoming",
  live: "Live",
  ended: "Ended",
};

/** What replaces the join code when nobody can join. */
function getSummary(phase: Phase, { words }: DisplayedHunt): { title: string; text: string } {
  const summaries = {
    draft: { title: "Almost ready", text: "The organizer is adding the last touches." },
    upcoming: { title: "Everyone’s in", text: "Joining is closed. Get ready!" },
    live: { title: "Game on!", text: "Joining is closed. Good luck out there." },
    ended: { title: "That’s a wrap!", text: `${words.farewell}, everyone.` },
  };
  return summaries[phase];
}

function getPhase({ isDraft, startsAtMs, endsAtMs }: DisplayedHunt, nowMs: number): Phase {
  if (isDraft) return "draft";
  if (nowMs < startsAtMs) return "upcoming";
  return nowMs < endsAtMs ? "live" : "ended";
}

/** `3 days`, `1:12:08` or `04:59` */
function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  const hours = Math.floor(seconds / 3600);
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  const parts = [Math.floor(seconds / 60) % 60, seconds % 60];
  const minutesAndSeconds = parts.map((part) => String(part).padStart(2, "0")).join(":");
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

export function renderBranding(token: string, hunt: DisplayedHunt): void {
  const { title, gradient, logoKey, backgroundKey, joinCode } = hunt;
  document.title = `${title} · Waypost`;
  setText("title", title);
  getElement("title").classList.toggle("is-long", title.length > 32);
  getElement("cover").dataset.gradient = gradient;
  setText("join-code", joinCode ?? "");
  void showImage(token, "logo", logoKey && getMediaPath(logoKey));
  void showImage(token, "background", backgroundKey && getMediaPath(backgroundKey));

  // The fragment is not sent. It makes a replaced code a new path, which loads again.
  void showImage(token, "qr-code", joinCode && `${QR_CODE_PATH}#${joinCode}`);
}

/** Renders everything that depends on the time. */
export function renderPhase(hunt: DisplayedHunt, nowMs: number, isConnected: boolean): void {
  const phase = getPhase(hunt, nowMs);
  const { playerCount, words } = hunt;
  const players = `${playerCount.toLocaleString("en")} ${playerCount === 1 ? words.player : words.players}`;
  setText("status", isConnected ? `${PHASE_LABELS[phase]} · ${players}` : "Reconnecting…");
  getElement("status").dataset.state = isConnected ? phase : "reconnecting";

  const isUpcoming = phase === "upcoming";
  setVisible("clock", isUpcoming || phase === "live");
  setText("clock-label", isUpcoming ? "Starts in" : "Time left");
  const targetMs = isUpcoming ? hunt.startsAtMs : hunt.endsAtMs;
  setText("clock-value", formatCountdown(Math.max(0, targetMs - nowMs)));

  const isJoinable = hunt.joinCode !== null && phase !== "ended";
  setVisible("join", isJoinable);
  setVisible("summary", !isJoinable);
  const summary = getSummary(phase, hunt);
  setText("summary-title", summary.title);
  setText("summary-text", summary.text);
}
