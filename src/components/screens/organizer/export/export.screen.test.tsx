import { act, screen, waitFor } from "@testing-library/react-native";

import type { DownloadOptions } from "@/shared/interfaces/files";

import { createHunt } from "../../../../../test/fixtures/entities";
import { pressButton } from "../../../../../test/support/press-button";
import {
  createTestContext,
  renderApp,
  type TestContext,
} from "../../../../../test/support/render-app";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  context.server
    .on("GET /hunts/hunt-1", () => createHunt({ isOrganizer: true }))
    .on("GET /hunts/hunt-1/exports", () => ({
      results: { itemCount: 2, estimatedBytes: 160 },
      completions: { itemCount: 0, estimatedBytes: 0 },
      photos: { itemCount: 96, estimatedBytes: 80_000_000 },
    }));
  await renderApp(context, { path: "organizer/hunt-1/export" });
});

/** Starts an album download that ends only when it is aborted. */
async function startAlbumDownload(): Promise<DownloadOptions | undefined> {
  const downloadFile = jest
    .spyOn(context.device.files, "downloadFile")
    .mockImplementation(
      ({ signal }) => new Promise((_resolve, reject) => signal?.addEventListener("abort", reject)),
    );
  await pressButton("Export photo album");
  await waitFor(() => expect(downloadFile).toHaveBeenCalled());
  return downloadFile.mock.lastCall?.[0];
}

it("shows the share of the estimated size that has arrived", async () => {
  const download = await startAlbumDownload();

  act(() => download?.onBytesReceived?.(20_000_000));

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 25 });
});

it("aborts a cancelled download", async () => {
  const download = await startAlbumDownload();

  await pressButton("Cancel photo album");

  expect(download?.signal?.aborted).toBe(true);
});

it("explains a download that fails midway", async () => {
  jest.spyOn(context.device.files, "downloadFile").mockRejectedValue(new Error("ENOSPC"));

  await pressButton("Export results");

  expect(await screen.findByText(/^The download stopped/)).toBeOnTheScreen();
});
