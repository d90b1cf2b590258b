import { act, screen } from "@testing-library/react-native";

import type { Photo } from "@/shared/domain/photos";

import { createHunt, createPage } from "../../../../test/fixtures/entities";
import { createPhoto } from "../../../../test/fixtures/photos";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../test/support/render-app";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function renderStream(photos: Photo[]): Promise<void> {
  context.server
    .on("GET /hunts/hunt-1", () => createHunt())
    .on("GET /hunts/hunt-1/photos", () => createPage(photos));
  await renderApp(context, { path: "hunts/hunt-1/photos" });
}

it("mounts fewer than 60 tiles of 2,000 photos", async () => {
  await renderStream(
    Array.from({ length: 2000 }, (_, index) => createPhoto({ id: `photo-${index}` })),
  );

  expect((await screen.findAllByRole("button", { name: /^Photo by/ })).length).toBeLessThan(60);
});

it("adds a pushed photo", async () => {
  await renderStream([]);
  await screen.findByText("No photos yet");

  act(() =>
    context.server.emit({
      type: "photo",
      huntId: "hunt-1",
      items: [createPhoto()],
      removedIds: [],
    }),
  );

  expect(
    await screen.findByRole("button", { name: "Photo by Ana, Find the fountain, 2 likes" }),
  ).toBeOnTheScreen();
});
