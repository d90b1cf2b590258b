import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Hunt } from "@/shared/api/types";
import type { Photo } from "@/shared/domain/photos";

import { createHunt, createPage, createUser } from "../../../../test/fixtures/entities";
import { createPhoto } from "../../../../test/fixtures/photos";
import { createErrorResponse } from "../../../../test/support/fake-server";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../test/support/render-app";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function renderPhoto(
  fields: { hunt?: Partial<Hunt>; photo?: Partial<Photo> } = {},
): Promise<void> {
  context.server
    .on("GET /hunts/hunt-1", () => createHunt(fields.hunt))
    .on("GET /photos/photo-1", () => createPhoto(fields.photo))
    .on("GET /photos/photo-1/comments", () => createPage([]))
    .on("GET /media/media-1", () => new Response("image"));
  await renderApp(context, { path: "hunts/hunt-1/photos/photo-1" });
  await screen.findByText(/^No comments/);
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole("button", { name }));
}

it("counts one like after three rapid taps", async () => {
  context.server
    .on("PUT /photos/photo-1/like", () => ({ isLiked: true, likeCount: 8 }))
    .on("DELETE /photos/photo-1/like", () => ({ isLiked: false, likeCount: 7 }));
  await renderPhoto();

  pressButton("Like, 2 likes");
  pressButton("Unlike, 3 likes");
  pressButton("Like, 2 likes");

  expect(await screen.findByRole("button", { name: "Unlike, 8 likes" })).toBeOnTheScreen();
});

it("takes back a refused like and says why", async () => {
  context.server.on("PUT /photos/photo-1/like", () => createErrorResponse(409, "hunt_ended"));
  await renderPhoto();

  pressButton("Like, 2 likes");

  expect(await screen.findByText(/has ended/)).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Like, 2 likes" })).toBeOnTheScreen();
});

it("keeps the text of a refused comment", async () => {
  context.server.on("POST /photos/photo-1/comments", () => createErrorResponse(409, "hunt_ended"));
  await renderPhoto();

  fireEvent.changeText(screen.getByLabelText("Comment"), "Nice shot");
  pressButton("Send comment");

  expect(await screen.findByText(/^Not sent/)).toBeOnTheScreen();
  expect(screen.getByText("Nice shot")).toBeOnTheScreen();
});

it("refuses a comment of 501 characters inline", async () => {
  await renderPhoto();

  fireEvent.changeText(screen.getByLabelText("Comment"), "a".repeat(501));

  expect(screen.getByText("Use at most 500 characters")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send comment" })).toBeDisabled();
});

it("is read-only after the end", async () => {
  await renderPhoto({ hunt: { endsAt: new Date(Date.now() - 60_000).toISOString() } });

  expect(screen.getByRole("button", { name: "Like, 2 likes" })).toBeDisabled();
  expect(screen.queryByLabelText("Comment")).toBeNull();
});

it("deletes the user's own photo after a confirmation", async () => {
  context.server.on("DELETE /photos/photo-1", () => undefined);
  await renderPhoto({ photo: { author: createUser() } });

  pressButton("Photo options");
  pressButton("Delete photo");
  fireEvent.press(await screen.findByRole("button", { name: "Delete" }));

  expect(await screen.findByText("Photo deleted")).toBeOnTheScreen();
  expect(context.server.getRequests("DELETE /photos/photo-1")).toHaveLength(1);
});

it("shares the image with its caption and the hunt's title", async () => {
  await renderPhoto();

  pressButton("Share");

  await waitFor(() =>
    expect(context.device.controls.getState().sharedItems).toMatchObject([
      { kind: "image", mimeType: "image/jpeg", caption: "Found it · Old Town Dash" },
    ]),
  );
});

it("offers the caption for copying where the share sheet takes no text", async () => {
  context.device.controls.setCanShareImageCaption(false);
  await renderPhoto();

  pressButton("Share");
  fireEvent.press(await screen.findByRole("button", { name: "Copy caption" }));

  await screen.findByRole("button", { name: "Caption copied" });
  expect(context.device.controls.getState().clipboardText).toBe("Found it · Old Town Dash");
});
