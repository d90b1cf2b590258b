import { once } from "node:events";
import { buffer } from "node:stream/consumers";

import { parse } from "csv-parse/sync";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { fromBufferPromise } from "yauzl";

import { createZipStream } from "../../src/gateways/exports/zip.js";
import type { AlbumFile } from "../../src/usecases/exports/read-exports.js";
import {
  completeTask,
  createLaunchedHunt,
  createPlayer,
  createTask,
  type LaunchedHunt,
} from "../support/fixtures.js";
import { createHuntWithPhoto, postPhoto } from "../support/photos.js";
import { getOutcomesByRole } from "../support/roles.js";
import { setUpTestServer } from "../support/test-server.js";
import { getOutcome } from "../support/test-user.js";

const server = await setUpTestServer();

async function downloadExport({ organizer, hunt }: LaunchedHunt, kind: string): Promise<Buffer> {
  const response = await organizer.sendRequest("GET", `/hunts/${hunt.id}/exports/${kind}`);
  if (response.statusCode !== 200) throw new Error(`The export failed: ${response.body}`);
  return response.rawPayload;
}

async function downloadRows(
  launched: LaunchedHunt,
  kind: string,
): Promise<Record<string, string>[]> {
  return parse<Record<string, string>>(await downloadExport(launched, kind), {
    bom: true,
    columns: true,
  });
}

/** Returns the content of each file by its path. */
async function downloadAlbum(launched: LaunchedHunt): Promise<Map<string, Buffer>> {
  const zipFile = await fromBufferPromise(await downloadExport(launched, "photos"));
  const files = new Map<string, Buffer>();
  for await (const entry of zipFile.eachEntry()) {
    files.set(entry.fileName, await buffer(await zipFile.openReadStreamPromise(entry)));
  }
  return files;
}

async function listAlbumPaths(launched: LaunchedHunt): Promise<string[]> {
  return [...(await downloadAlbum(launched)).keys()].sort();
}

/** Creates a team hunt in which Zoë has posted a photo for `teamName`. */
async function createTeamHunt(teamName: string): Promise<LaunchedHunt> {
  const launched = await createLaunchedHunt(server, {
    hunt: { teamMode: true },
    task: { type: "photo", title: "Fountain" },
  });
  await postPhoto(
    await createPlayer(server, launched.hunt, { name: "Zoë", teamName }),
    launched.task,
  );
  return launched;
}

describe("CSV", () => {
  test("results list the ranked competitors, then those without points", async () => {
    const launched = await createLaunchedHunt(server, { hunt: { teamMode: true } });
    const { hunt, task } = launched;
    await createPlayer(server, hunt, { name: "Cleo", teamName: "Snails" });
    await createPlayer(server, hunt, { name: "Ben", teamName: "Foxes" });
    await completeTask(await createPlayer(server, hunt, { name: "Ana", teamName: "Foxes" }), task);

    expect((await downloadRows(launched, "results")).map(Object.values)).toEqual([
      ["1", "Foxes", "Ana, Ben", "100", "1", "2030-06-01T09:30:00.000Z", "no"],
      ["", "Snails", "Cleo", "0", "0", "", "no"],
    ]);
  });

  test("a file without rows has a byte-order mark and the header", async () => {
    const content = await downloadExport(await createLaunchedHunt(server), "results");

    expect(content.toString()).toMatch(/^\uFEFF"Rank","Team",.*\r\n$/);
  });

  test("a completion lists its task, player and UTC times", async () => {
    const rows = await downloadRows(await createTeamHunt("東京"), "completions");

    expect(rows).toMatchObject([
      {
        "Task number": "1",
        Task: "Fountain",
        Team: "東京",
        Player: "Zoë",
        Status: "accepted",
        Points: "100",
        "Completed at (UTC)": "2030-06-01T09:30:00.000Z",
      },
    ]);
  });

  test("a penalty stays a negative number", async () => {
    const launched = await createLaunchedHunt(server);
    const { completion } = await completeTask(
      await createPlayer(server, launched.hunt),
      launched.task,
    );
    await launched.organizer.fetchJson("PATCH", `/completions/${completion.id}`, {
      adjustment: -30,
      reason: "Late",
    });

    expect((await downloadExport(launched, "completions")).toString()).toContain(",70,-30,");
  });

  test("a list of names that starts with a formula is escaped", async () => {
    const launched = await createLaunchedHunt(server);
    await createPlayer(server, launched.hunt, { name: "-2+3" });

    expect(await downloadRows(launched, "results")).toMatchObject([{ Players: "'-2+3" }]);
  });
});

test.each([
  ["=1+1", "'=1+1", "01 Fountain/=1+1 - Zoë.jpg"],
  ["../x", "../x", "01 Fountain/_x - Zoë.jpg"],
  ["<b>x</b>", "<b>x</b>", "01 Fountain/_b_x__b_ - Zoë.jpg"],
])("the team name %s stays text", async (teamName, expectedCell, expectedPath) => {
  const launched = await createTeamHunt(teamName);

  expect(await downloadRows(launched, "results")).toMatchObject([{ Team: expectedCell }]);
  expect(await downloadRows(launched, "completions")).toMatchObject([{ Team: expectedCell }]);
  expect(await listAlbumPaths(launched)).toEqual([expectedPath]);
});

describe("ZIP", () => {
  test("a file holds the full photo", async () => {
    const launched = await createHuntWithPhoto(server);
    const image = await launched.ana.sendRequest("GET", `/media/${launched.photo.storageKey}`);

    expect(await downloadAlbum(launched)).toEqual(
      new Map([["01 Fountain/Ana.jpg", image.rawPayload]]),
    );
  });

  test("names that differ only in case get different paths", async () => {
    const launched = await createHuntWithPhoto(server);
    server.clock.setTime("2030-06-01T09:31:00Z");
    await postPhoto(await createPlayer(server, launched.hunt, { name: "ANA" }), launched.task);

    expect(await listAlbumPaths(launched)).toEqual([
      "01 Fountain/ANA (2).jpg",
      "01 Fountain/Ana.jpg",
    ]);
  });

  test("a hidden photo is left out", async () => {
    const launched = await createHuntWithPhoto(server);
    await launched.organizer.fetchJson("PATCH", `/photos/${launched.photo.id}`, { hidden: true });

    expect(await listAlbumPaths(launched)).toEqual([]);
  });

  test("a missing file is listed, and the other photos are exported", async () => {
    const launched = await createHuntWithPhoto(server);
    await postPhoto(launched.ben, launched.task);
    await server.context.mediaStorage.remove(launched.photo.storageKey);

    const files = await downloadAlbum(launched);

    expect([...files.keys()]).toEqual(["01 Fountain/Ben.jpg", "Missing photos.txt"]);
    expect(files.get("Missing photos.txt")?.toString()).toBe("01 Fountain/Ana.jpg");
  });

  test("a storage failure fails the download instead of completing a partial archive", async () => {
    const launched = await createHuntWithPhoto(server);
    const read = vi.spyOn(server.context.mediaStorage, "read").mockRejectedValue(new Error("EIO"));
    onTestFinished(() => read.mockRestore());

    const response = await launched.organizer.sendRequest(
      "GET",
      `/hunts/${launched.hunt.id}/exports/photos`,
    );

    expect(getOutcome(response)).toBe("500 internal_error");
  });

  test("a client that disconnects ends the reading of files", async () => {
    let isSourceClosed = false;
    async function* generateFiles(): AsyncGenerator<AlbumFile> {
      try {
        for (;;) {
          yield await Promise.resolve({
            path: "a.jpg",
            content: Buffer.alloc(100_000),
            modifiedAt: new Date(),
          });
        }
      } finally {
        isSourceClosed = true;
      }
    }
    const stream = createZipStream(generateFiles());
    await once(stream, "readable");

    stream.destroy();

    await expect.poll(() => isSourceClosed, { timeout: 30_000 }).toBe(true);
  });
});

test("sizes count the rows and the bytes of the photos", async () => {
  const { organizer, hunt, photo } = await createHuntWithPhoto(server);
  const image = await organizer.sendRequest("GET", `/media/${photo.storageKey}`);

  expect(await organizer.fetchJson("GET", `/hunts/${hunt.id}/exports`)).toMatchObject({
    results: { itemCount: 2 },
    completions: { itemCount: 1 },
    photos: { itemCount: 1, estimatedBytes: image.rawPayload.length },
  });
});

test("an ended and archived hunt can be exported", async () => {
  const launched = await createHuntWithPhoto(server);
  server.clock.setTime("2030-06-03T00:00:00Z");
  await launched.organizer.fetchJson("POST", `/hunts/${launched.hunt.id}/archive`);

  expect(await downloadRows(launched, "completions")).toHaveLength(1);
  expect(await listAlbumPaths(launched)).toEqual(["01 Fountain/Ana.jpg"]);
});

describe("a tour", () => {
  async function createTourWithPhoto(): Promise<LaunchedHunt> {
    const tour = await createLaunchedHunt(server, {
      hunt: { format: "tour" },
      task: { type: "photo" },
    });
    await postPhoto(await createPlayer(server, tour.hunt, { name: "Ana" }), tour.task);
    return tour;
  }

  test.each([
    ["results", { Visitors: "Ana", "Stops completed": "1" }],
    ["completions", { "Stop number": "1", Stop: "A task", Visitor: "Ana" }],
  ])("has stops and visitors in its %s", async (kind, expectedCells) => {
    expect(await downloadRows(await createTourWithPhoto(), kind)).toMatchObject([expectedCells]);
  });

  test("keeps the photos of a deleted stop under Deleted stops", async () => {
    const tour = await createTourWithPhoto();
    await createTask(tour.organizer, tour.hunt);
    await tour.organizer.fetchJson("DELETE", `/tasks/${tour.task.id}`);
    expect(await listAlbumPaths(tour)).toEqual(["Deleted stops/Ana.jpg"]);
  });
});

test.each(["", "/results", "/completions", "/photos"])(
  "only organizers read /exports%s",
  async (path) => {
    const outcomes = await getOutcomesByRole(
      () => createLaunchedHunt(server),
      (user, { hunt }) => user.sendRequest("GET", `/hunts/${hunt.id}/exports${path}`),
    );

    expect(outcomes).toEqual(["200", "200", "403 forbidden", "404 not_found"]);
  },
);
