import AsyncStorage from "@react-native-async-storage/async-storage";

import { OutboxHarness } from "../../../test/support/outbox-harness";

import { SUBMIT_TIMEOUT_MS } from "./outbox";

let harness: OutboxHarness;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  harness = new OutboxHarness();
  await harness.restart();
});

afterEach(() => {
  harness.outbox.stop();
  jest.useRealTimers();
});

describe("submit", () => {
  it("resolves with the server's result and leaves no entry", async () => {
    const outcome = await harness.submitAnswer("task-1", "right");

    expect(outcome).toMatchObject({ status: "applied", result: { score: 10 } });
    expect(harness.getEntries()).toEqual([]);
  });

  it("reports queued when the network is unreachable", async () => {
    harness.defaultFault = "dropRequest";

    expect(await harness.submitAnswer("task-1", "right")).toEqual({ status: "queued" });
  });

  it("reports queued when the server does not answer in time", async () => {
    harness.faults = ["timeout"];
    const outcome = harness.submitAnswer("task-1", "right");
    await jest.advanceTimersByTimeAsync(SUBMIT_TIMEOUT_MS);

    expect(await outcome).toEqual({ status: "queued" });
  });

  it("sends nothing if the entry cannot be persisted", async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Disk full"));

    await expect(harness.submitAnswer("task-1", "right")).rejects.toThrow("Disk full");
    expect(harness.awardedClientIds).toEqual([]);
  });
});

describe("guesses", () => {
  it("leaves no entry for a wrong answer that the waiting screen shows", async () => {
    const outcome = await harness.submitAnswer("task-1", "wrong");
    await jest.advanceTimersByTimeAsync(0);

    expect(outcome).toMatchObject({ status: "refused", error: { code: "wrong_answer" } });
    expect(harness.getEntries()).toEqual([]);
  });

  it("keeps a queued guess that proves wrong", async () => {
    harness.faults = ["dropRequest"];
    await harness.submitAnswer("task-1", "wrong");
    await jest.advanceTimersByTimeAsync(3_000);

    expect(harness.getEntries()).toMatchObject([
      { status: "refused", lastError: { code: "wrong_answer" } },
    ]);
  });

  it("removes the other guesses when one is right", async () => {
    harness.defaultFault = "dropRequest";
    for (const answer of ["wrong", "right", "wrong"]) await harness.submitAnswer("task-1", answer);
    harness.defaultFault = "none";
    await jest.advanceTimersByTimeAsync(3_000);

    expect(harness.awardedClientIds).toEqual(["client-2"]);
    expect(harness.getEntries()).toEqual([]);
  });
});

describe("retries", () => {
  it.each(["dropRequest", "dropResponse", 401, 408, 429, 500] as const)(
    "applies an entry once after the fault %s",
    async (fault) => {
      harness.faults = [fault];
      await harness.submitAnswer("task-1", "right");
      await jest.advanceTimersByTimeAsync(3_000);

      expect(harness.awardedClientIds).toEqual(["client-1"]);
      expect(harness.getEntries()).toEqual([]);
    },
  );

  it("sends within 3 s of the network returning after a long time offline", async () => {
    harness.defaultFault = "dropRequest";
    await harness.submitAnswer("task-1", "right");
    await jest.advanceTimersByTimeAsync(600_000);
    harness.defaultFault = "none";
    await jest.advanceTimersByTimeAsync(3_000);

    expect(harness.awardedClientIds).toEqual(["client-1"]);
  });

  it("does not resend a refused entry by itself", async () => {
    harness.faults = [403];
    await harness.submitAnswer("task-1", "right");
    await jest.advanceTimersByTimeAsync(60_000);

    expect(harness.getEntries()).toMatchObject([{ status: "refused", attempts: 1 }]);
  });

  it("resends a refused entry on retry", async () => {
    harness.faults = [403];
    await harness.submitAnswer("task-1", "right");
    await harness.outbox.retry("client-1");
    await jest.advanceTimersByTimeAsync(0);

    expect(harness.awardedClientIds).toEqual(["client-1"]);
  });
});

describe("photos", () => {
  it("uploads a queued photo after a restart, then deletes its file", async () => {
    harness.faults = ["dropRequest"];
    await harness.submitPhoto("task-1");
    await harness.restart();
    await jest.advanceTimersByTimeAsync(0);

    expect(harness.awardedClientIds).toEqual(["client-1"]);
    expect(harness.fileNames.size).toBe(0);
  });

  it("does not upload again when only the completion's response was lost", async () => {
    harness.faults = ["none", "dropResponse"];
    await harness.submitPhoto("task-1");
    await jest.advanceTimersByTimeAsync(3_000);

    expect(harness.uploadCount).toBe(1);
    expect(harness.getEntries()).toEqual([]);
  });

  it("uploads again after media_not_found", async () => {
    harness.faults = ["none", "dropRequest"];
    await harness.submitPhoto("task-1");
    harness.mediaKeys.clear();
    await jest.advanceTimersByTimeAsync(3_000);

    expect(harness.uploadCount).toBe(2);
    expect(harness.awardedClientIds).toEqual(["client-1"]);
  });

  it("does not make an answer wait behind an upload", async () => {
    harness.faults = ["timeout"];
    void harness.submitPhoto("task-1");
    await jest.advanceTimersByTimeAsync(0);

    expect(await harness.submitAnswer("task-2", "right")).toMatchObject({ status: "applied" });
  });

  it("deletes the file of a discarded entry", async () => {
    harness.faults = [413];
    await harness.submitPhoto("task-1");
    await harness.outbox.discard("client-1");

    expect(harness.fileNames.size).toBe(0);
  });
});

describe("accounts", () => {
  it("neither shows nor sends another user's entries", async () => {
    harness.faults = ["dropRequest"];
    await harness.submitAnswer("task-1", "right");
    await harness.restart("user-2");
    await jest.advanceTimersByTimeAsync(3_000);

    expect(harness.getEntries()).toEqual([]);
    expect(harness.awardedClientIds).toEqual([]);
  });
});
