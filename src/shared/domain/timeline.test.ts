import { applyTimelineChanges, type TimelineItem } from "./timeline";

function createItem(minute: number): TimelineItem {
  return { id: `item-${minute}`, createdAt: `2030-06-01T09:${minute}:00.000Z` };
}

const PAGES = [
  { items: [createItem(50), createItem(40)], nextCursor: "first" },
  { items: [createItem(30), createItem(20)], nextCursor: "second" },
];

function getIds(items: TimelineItem[], removedIds: string[] = [], pages = PAGES): string[] {
  return applyTimelineChanges(pages, { items, removedIds }).flatMap((page) =>
    page.items.map(({ id }) => id),
  );
}

it("inserts items in their order of time", () => {
  expect(getIds([createItem(25), createItem(55)])).toEqual([
    "item-55",
    "item-50",
    "item-40",
    "item-30",
    "item-25",
    "item-20",
  ]);
});

it("leaves an item that is older than the loaded pages to a later page", () => {
  expect(getIds([createItem(10)])).toEqual(["item-50", "item-40", "item-30", "item-20"]);
});

it("does not duplicate an item that arrives again", () => {
  expect(getIds([createItem(40)])).toEqual(["item-50", "item-40", "item-30", "item-20"]);
});

it("removes items from any page", () => {
  expect(getIds([], ["item-50", "item-20"])).toEqual(["item-40", "item-30"]);
});

it("adds the first item of an empty list", () => {
  const changes = { items: [createItem(10)], removedIds: [] };
  expect(applyTimelineChanges([{ items: [], nextCursor: null }], changes)).toEqual([
    { items: [createItem(10)], nextCursor: null },
  ]);
});
