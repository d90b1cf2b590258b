import { once } from "node:events";

import { describe, expect, onTestFinished, test } from "vitest";
import { WebSocket } from "ws";

import type { DisplayMessage } from "../../src/gateways/pages/display/protocol.js";
import {
  createHunt,
  createLaunchedHunt,
  createTask,
  type LaunchedHunt,
} from "../support/fixtures.js";
import { uploadImage } from "../support/images.js";
import { createHuntWithPhoto, postPhoto } from "../support/photos.js";
import { getOutcomesByRole } from "../support/roles.js";
import { setUpTestServer, startTestServer } from "../support/test-server.js";
import { createUser, getOutcome } from "../support/test-user.js";

const server = await setUpTestServer({ PUBLIC_URL: "https://waypost.example" });

interface OpenPage {
  closeCode: Promise<number>;
  waitForState: (isMatch?: (state: DisplayMessage) => boolean) => Promise<DisplayMessage>;
}

function callDisplay(
  { organizer, hunt }: LaunchedHunt,
  method: "GET" | "PUT" | "DELETE",
): Promise<{ url: string }> {
  return organizer.fetchJson(method, `/hunts/${hunt.id}/public-display`);
}

async function createToken(launched: LaunchedHunt): Promise<string> {
  return new URL((await callDisplay(launched, "PUT")).url).hash.slice(1);
}

async function openPage(token: string, { origin } = server): Promise<OpenPage> {
  const socket = new WebSocket(`${origin.replace("http", "ws")}/display/events`);
  onTestFinished(() => socket.terminate());
  let state: DisplayMessage | undefined;
  socket.on("message", (data: Buffer) => (state = JSON.parse(data.toString()) as DisplayMessage));
  await once(socket, "open");
  socket.send(token);
  return {
    closeCode: new Promise((resolve) => socket.on("close", resolve)),
    async waitForState(isMatch = () => true) {
      while (!state || !isMatch(state)) await once(socket, "message");
      return state;
    },
  };
}

async function readState(launched: LaunchedHunt): Promise<DisplayMessage> {
  return (await openPage(await createToken(launched))).waitForState();
}

async function getMediaOutcome(token: string, key: string): Promise<string> {
  const headers = { authorization: `Bearer ${token}` };
  return getOutcome(await server.app.inject({ url: `/display/media/${key}`, headers }));
}

function updateHunt({ organizer, hunt }: LaunchedHunt, fields: object): Promise<unknown> {
  return organizer.fetchJson("PATCH", `/hunts/${hunt.id}`, fields);
}

test("a tour's page counts visitors", async () => {
  const { hunt } = await readState(await createLaunchedHunt(server, { hunt: { format: "tour" } }));

  expect(hunt.words.players).toBe("visitors");
});

describe("the link", () => {
  test("does not exist until an organizer creates it", async () => {
    expect(await callDisplay(await createLaunchedHunt(server), "GET")).toEqual({ url: null });
  });

  test("holds its token in the fragment", async () => {
    const { url } = await callDisplay(await createLaunchedHunt(server), "PUT");

    expect(url).toMatch(/^https:\/\/waypost\.example\/display#[0-9A-Z]{24}$/);
  });

  test("stays the same when it is created twice", async () => {
    const launched = await createLaunchedHunt(server);

    expect(await createToken(launched)).toBe(await createToken(launched));
  });

  test("cannot be created for a draft", async () => {
    const organizer = await createUser(server);
    const { id } = await createHunt(organizer);

    const response = await organizer.sendRequest("PUT", `/hunts/${id}/public-display`);

    expect(getOutcome(response)).toBe("409 hunt_not_launched");
  });

  test("is audited when it is created and revoked", async () => {
    const launched = await createLaunchedHunt(server);
    for (const method of ["PUT", "PUT", "DELETE", "DELETE"] as const)
      await callDisplay(launched, method);

    expect(
      await launched.organizer.fetchJson("GET", `/hunts/${launched.hunt.id}/audit-log`),
    ).toMatchObject({
      items: [{ action: "display_revoked" }, { action: "display_created" }],
    });
  });

  test("is no session token", async () => {
    const launched = await createLaunchedHunt(server);
    const headers = { authorization: `Bearer ${await createToken(launched)}` };

    const response = await server.app.inject({
      url: `/api/v1/hunts/${launched.hunt.id}/tasks`,
      headers,
    });

    expect(getOutcome(response)).toBe("401 unauthenticated");
  });
});

test("the page allows no inline script and sends no referrer", async () => {
  const { headers } = await server.app.inject({ url: "/display" });

  expect(headers["content-security-policy"]).toContain("default-src 'none'; script-src 'self';");
  expect(headers["referrer-policy"]).toBe("no-referrer");
});

describe("an open page", () => {
  test("receives new scores and photos", async () => {
    const launched = await createHuntWithPhoto(server);
    const page = await openPage(await createToken(launched));
    await page.waitForState();
    server.clock.setTime("2030-06-01T09:31:00Z");

    await postPhoto(launched.ben, launched.task);

    expect(
      await page.waitForState(
        ({ entries, photos }) => entries?.length === 2 && photos?.length === 2,
      ),
    ).toMatchObject({
      entries: [{ name: "Ana" }, { name: "Ben" }],
      photos: [{ playerName: "Ben" }, { playerName: "Ana" }],
    });
  });

  test("receives no task content", async () => {
    const state = await readState(await createHuntWithPhoto(server));

    expect(JSON.stringify(state)).not.toContain("Fountain");
  });

  test("receives no hidden photo", async () => {
    const launched = await createHuntWithPhoto(server);
    await launched.organizer.fetchJson("PATCH", `/photos/${launched.photo.id}`, { hidden: true });

    expect((await readState(launched)).photos).toEqual([]);
  });

  test.each([
    ["hasLeaderboard", "entries"],
    ["hasPhotoStream", "photos"],
  ] as const)("without %s receives no %s", async (field, part) => {
    const launched = await createHuntWithPhoto(server);
    await updateHunt(launched, { [field]: false });

    expect((await readState(launched))[part]).toBeNull();
  });

  test("receives no join code after the end", async () => {
    const launched = await createLaunchedHunt(server);
    server.clock.setTime("2030-06-01T11:00:00Z");

    expect((await readState(launched)).hunt.joinCode).toBeNull();
  });

  test("receives no join code while joining is closed", async () => {
    const launched = await createLaunchedHunt(server);
    await launched.organizer.fetchJson("PATCH", `/hunts/${launched.hunt.id}/joining-rules`, {
      isJoiningClosed: true,
    });

    expect((await readState(launched)).hunt.joinCode).toBeNull();
  });

  test("on another process closes when the link is revoked", async () => {
    const otherServer = await startTestServer(server.config, server.clock);
    onTestFinished(() => otherServer.close());
    const launched = await createLaunchedHunt(server);
    const page = await openPage(await createToken(launched), otherServer);
    await page.waitForState();

    await callDisplay(launched, "DELETE");

    expect(await page.closeCode).toBe(4404);
  });

  test("closes when the hunt is deleted", async () => {
    const launched = await createLaunchedHunt(server);
    const page = await openPage(await createToken(launched));
    await page.waitForState();

    await launched.organizer.fetchJson("DELETE", `/hunts/${launched.hunt.id}`);

    expect(await page.closeCode).toBe(4404);
  });

  test.each(["", "\u0000", "0".repeat(24)])("with the token %j is closed", async (token) => {
    expect(await (await openPage(token)).closeCode).toBe(4404);
  });
});

describe("a token", () => {
  test("reads its hunt's visible photo and branding", async () => {
    const launched = await createHuntWithPhoto(server);
    const logoKey = await uploadImage(launched.organizer);
    await updateHunt(launched, { logoKey });
    const token = await createToken(launched);

    expect(await getMediaOutcome(token, launched.photo.storageKey)).toBe("200");
    expect(await getMediaOutcome(token, logoKey)).toBe("200");
  });

  test("does not read a hidden photo", async () => {
    const launched = await createHuntWithPhoto(server);
    await launched.organizer.fetchJson("PATCH", `/photos/${launched.photo.id}`, { hidden: true });

    expect(await getMediaOutcome(await createToken(launched), launched.photo.storageKey)).toBe(
      "404 media_not_found",
    );
  });

  test("does not read a photo without the photo stream", async () => {
    const launched = await createHuntWithPhoto(server);
    await updateHunt(launched, { hasPhotoStream: false });

    expect(await getMediaOutcome(await createToken(launched), launched.photo.storageKey)).toBe(
      "404 media_not_found",
    );
  });

  test("does not read another hunt's photo", async () => {
    const { photo } = await createHuntWithPhoto(server);
    const token = await createToken(await createLaunchedHunt(server));

    expect(await getMediaOutcome(token, photo.storageKey)).toBe("404 media_not_found");
  });

  test("does not read a task's image", async () => {
    const launched = await createLaunchedHunt(server);
    const imageKey = await uploadImage(launched.organizer);
    await createTask(launched.organizer, launched.hunt, { imageKey });

    expect(await getMediaOutcome(await createToken(launched), imageKey)).toBe(
      "404 media_not_found",
    );
  });

  test("stays revoked when a new link is created", async () => {
    const launched = await createHuntWithPhoto(server);
    const token = await createToken(launched);
    await callDisplay(launched, "DELETE");
    await createToken(launched);

    expect(await getMediaOutcome(token, launched.photo.storageKey)).toBe("404 not_found");
  });
});

test.each([
  ["GET", "200"],
  ["PUT", "200"],
  ["DELETE", "204"],
] as const)("only organizers %s the link", async (method, expectedStatus) => {
  const outcomes = await getOutcomesByRole(
    () => createLaunchedHunt(server),
    (user, { hunt }) => user.sendRequest(method, `/hunts/${hunt.id}/public-display`),
  );

  expect(outcomes).toEqual([expectedStatus, expectedStatus, "403 forbidden", "404 not_found"]);
});
