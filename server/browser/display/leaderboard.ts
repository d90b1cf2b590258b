import type { DisplayedEntry } from "../../src/gateways/pages/display/protocol.js";
import { createElement, getElement, setVisible } from "./dom.js";

const PODIUM_LABELS = ["1st", "2nd", "3rd"];
const MOVE_TIMING = { duration: 600, easing: "ease-in-out" };

let renderedJson = "";

function getInitials(name: string): string {
  const initials = name.match(/(?<=^|\s)[\p{L}\p{N}\p{Extended_Pictographic}]\p{M}*/gu) ?? ["?"];
  return [initials[0], ...initials.slice(1).slice(-1)].join("").toUpperCase();
}

function createEntry(entry: DisplayedEntry): HTMLElement {
  const { id, rank, name, gradient, isOrganizer, score } = entry;
  const avatar = createElement("span", "avatar", getInitials(name));
  avatar.dataset.gradient = gradient;
  avatar.ariaHidden = "true";
  const label = createElement("span", "label", createElement("bdi", "name", name));
  if (isOrganizer) label.append(createElement("small", "badge", "Organizer"));

  const podiumLabel = PODIUM_LABELS[rank - 1];
  const rankText = createElement("span", "rank", podiumLabel ?? String(rank));
  const scoreText = createElement("strong", "score", score.toLocaleString("en"));
  const item = podiumLabel
    ? createElement("li", "podium", avatar, label, createElement("p", "step", scoreText, rankText))
    : createElement("li", "row", rankText, avatar, label, scoreText);
  Object.assign(item.dataset, { id, rank });
  return item;
}

function measureAvatars(list: HTMLElement): Map<string | undefined, DOMRect> {
  const avatars = [...list.querySelectorAll(".avatar")];
  return new Map(
    avatars.map((avatar) => [avatar.parentElement?.dataset.id, avatar.getBoundingClientRect()]),
  );
}

/** Slides each entry from the position that it had before. */
function animateMoves(list: HTMLElement, previousBoxes: Map<string | undefined, DOMRect>): void {
  const boxes = measureAvatars(list);
  for (const item of list.querySelectorAll("li")) {
    const [from, to] = [previousBoxes.get(item.dataset.id), boxes.get(item.dataset.id)];
    const keyframes =
      from && to
        ? { translate: [`${from.x - to.x}px ${from.y - to.y}px`, "0 0"] }
        : { opacity: [0, 1] };
    item.animate(keyframes, MOVE_TIMING);
  }
}

export function renderLeaderboard(entries: DisplayedEntry[] | null): void {
  const json = JSON.stringify(entries);
  if (json === renderedJson) return;
  renderedJson = json;

  setVisible("leaderboard", entries !== null);
  setVisible("no-entries", entries?.length === 0);
  const list = getElement("entries");
  const previousBoxes = measureAvatars(list);
  list.replaceChildren(...(entries ?? []).map(createEntry));
  if (!matchMedia("(prefers-reduced-motion: reduce)").matches) animateMoves(list, previousBoxes);
}
