import type { DisplayedPhoto } from "../../src/gateways/pages/display/protocol.js";
import { createElement, getElement } from "./dom.js";
import { downloadImage, getMediaPath } from "./images.js";

const SLIDE_DURATION_MS = 7000;
/** A photo whose aspect ratio is within this fraction of the frame's is cropped to fill it. */
const MAX_CROP_FRACTION = 0.15;

interface Slide {
  photo: DisplayedPhoto;
  url: string;
  element: HTMLElement;
}

function fitImage(image: HTMLImageElement): void {
  const ratio = image.naturalWidth / image.naturalHeight / (image.clientWidth / image.clientHeight);
  image.classList.toggle("is-cropped", Math.abs(ratio - 1) <= MAX_CROP_FRACTION);
}

function createSlide(photo: DisplayedPhoto, url: string): Slide {
  const { playerName, teamName, caption } = photo;
  const backdrop = Object.assign(createElement("img", "backdrop"), { src: url, alt: "" });
  const image = Object.assign(createElement("img", "photo"), {
    src: url,
    alt: `Photo by ${playerName}`,
  });
  image.addEventListener("load", () => fitImage(image));
  const credit = createElement("figcaption", "", createElement("bdi", "author", playerName));
  if (teamName !== null) credit.append(createElement("bdi", "team", teamName));
  if (caption !== null) credit.append(createElement("bdi", "caption", caption));
  return { photo, url, element: createElement("figure", "slide", backdrop, image, credit) };
}

/** Cycles through photos. New ones come first, then the one that has waited longest. */
export class Slideshow {
  private photos: DisplayedPhoto[] = [];
  /** The current slide, preceded by the one that it fades in over. */
  private slides: Slide[] = [];
  private readonly shownTimes = new Map<string, number>();
  private timer: number | undefined;
  private isLoading = false;

  constructor(private readonly token: string) {}

  /** A slide whose photo is no longer in `photos`, or has changed, leaves without a transition. */
  setPhotos(photos: DisplayedPhoto[]): void {
    this.photos = photos;
    this.removeSlides(this.slides.filter(({ photo }) => !this.isListed(photo)));
    if (this.slides.length === 0) void this.showNextPhoto();
  }

  private isListed(photo: DisplayedPhoto): boolean {
    const listedPhoto = this.photos.find(({ key }) => key === photo.key);
    return JSON.stringify(listedPhoto) === JSON.stringify(photo);
  }

  private removeSlides(removedSlides: Slide[]): void {
    for (const { element, url } of removedSlides) {
      element.remove();
      URL.revokeObjectURL(url);
    }
    this.slides = this.slides.filter((slide) => !removedSlides.includes(slide));
  }

  private selectNextPhoto(): DisplayedPhoto | undefined {
    const getShownTime = ({ key }: DisplayedPhoto): number => this.shownTimes.get(key) ?? 0;
    return this.photos
      .filter(({ key }) => key !== this.slides.at(-1)?.photo.key)
      .sort((first, second) => getShownTime(first) - getShownTime(second))[0];
  }

  private async showNextPhoto(): Promise<void> {
    if (this.isLoading) return;
    clearTimeout(this.timer);
    const photo = this.selectNextPhoto();
    if (photo) {
      this.isLoading = true;
      await this.showPhoto(photo);
      this.isLoading = false;
    }
    this.timer = setTimeout(() => void this.showNextPhoto(), SLIDE_DURATION_MS);
  }

  private async showPhoto(photo: DisplayedPhoto): Promise<void> {
    this.shownTimes.set(photo.key, Date.now());
    const url = await downloadImage(this.token, getMediaPath(photo.key));
    if (url === undefined) return;
    // The photo may have been hidden during its download.
    if (!this.isListed(photo)) {
      URL.revokeObjectURL(url);
      return;
    }
    const slide = createSlide(photo, url);
    this.removeSlides(this.slides.slice(0, -1));
    this.slides.push(slide);
    getElement("slides").append(slide.element);
  }
}
