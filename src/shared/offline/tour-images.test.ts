import { createTestDevice } from "../../../test/doubles/test-device";
import { deleteTourImages, type TourImageFiles, TourImages } from "./tour-images";

interface Fixture {
  files: TourImageFiles;
  downloadImage: jest.Mock<Promise<string>, [mediaKey: string]>;
  tourImages: TourImages;
}

async function createTourImages(): Promise<Fixture> {
  const { files } = createTestDevice();
  const downloadImage = jest.fn((mediaKey: string) => Promise.resolve(`file:///cache/${mediaKey}`));
  const tourImages = new TourImages("user-1", files, downloadImage);
  await tourImages.start();
  return { files, downloadImage, tourImages };
}

it("finds its images again after a restart", async () => {
  const { files, downloadImage, tourImages } = await createTourImages();
  await tourImages.storeImages("tour-1", ["vase"]);

  const restartedImages = new TourImages("user-1", files, downloadImage);
  await restartedImages.start();

  expect(restartedImages.store.getState().images).toMatchObject([
    { mediaKey: "vase", uri: "file:///documents/tour.user-1.tour-1.vase.jpg" },
  ]);
});

it("downloads only the missing images on a retry", async () => {
  const { downloadImage, tourImages } = await createTourImages();
  downloadImage
    .mockResolvedValueOnce("file:///cache/vase")
    .mockRejectedValueOnce(new Error("Lost"));
  await expect(tourImages.storeImages("tour-1", ["vase", "mask"])).rejects.toThrow("Lost");

  await tourImages.storeImages("tour-1", ["vase", "mask"]);

  expect(downloadImage.mock.calls.map(([mediaKey]) => mediaKey)).toEqual(["vase", "mask", "mask"]);
});

it("downloads nothing while under 100 MB of the disk is free", async () => {
  const { files, downloadImage, tourImages } = await createTourImages();
  jest.spyOn(files, "getFreeByteCount").mockReturnValue(99_999_999);

  await expect(tourImages.storeImages("tour-1", ["vase"])).rejects.toThrow("free bytes");

  expect(downloadImage).not.toHaveBeenCalled();
});

it("deletes a replaced image of that tour only", async () => {
  const { files, tourImages } = await createTourImages();
  await tourImages.storeImages("tour-1", ["vase"]);
  await tourImages.storeImages("tour-2", ["vase"]);

  await tourImages.storeImages("tour-1", ["mask"]);

  expect(await files.listPersistedFileNames()).toEqual([
    "tour.user-1.tour-2.vase.jpg",
    "tour.user-1.tour-1.mask.jpg",
  ]);
});

it("drops a download that finishes after the session has ended", async () => {
  const { files, downloadImage, tourImages } = await createTourImages();
  downloadImage.mockImplementation(() => {
    tourImages.stop();
    return Promise.resolve("file:///cache/vase");
  });

  await expect(tourImages.storeImages("tour-1", ["vase"])).rejects.toThrow("has ended");

  expect(await files.listPersistedFileNames()).toEqual([]);
});

it("deletes a removed account's images and no other file", async () => {
  const { files, tourImages } = await createTourImages();
  await tourImages.storeImages("tour-1", ["vase"]);
  await files.persistFile("file:///cache/photo", "outbox.user-2.photo.jpg");

  await deleteTourImages("user-1", files);

  expect(await files.listPersistedFileNames()).toEqual(["outbox.user-2.photo.jpg"]);
});
