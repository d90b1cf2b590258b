import sunglasses from "@lobehub/fluent-emoji-3d/assets/1f60e.webp";
import iceCream from "@lobehub/fluent-emoji-3d/assets/1f366.webp";
import ferrisWheel from "@lobehub/fluent-emoji-3d/assets/1f3a1.webp";
import lion from "@lobehub/fluent-emoji-3d/assets/1f981.webp";
import { Asset } from "expo-asset";

import { createCanvasContext, encodeCanvas, loadImage } from "./blobs";

const SCENES = {
  back: { emoji: iceCream, topColor: "#FFB067", bottomColor: "#F0568F" },
  front: { emoji: sunglasses, topColor: "#4FC3F7", bottomColor: "#7A4DF0" },
  gallery: { emoji: ferrisWheel, topColor: "#5FDD9D", bottomColor: "#14788C" },
  scanner: { emoji: lion, topColor: "#3B4A7A", bottomColor: "#1B1C30" },
};

export type SceneName = keyof typeof SCENES;

const WIDTH = 900;
const HEIGHT = 1200;
const EMOJI_SIZE = 440;
const LIGHT_SPOTS = [
  { x: 140, y: 180, radius: 190 },
  { x: 800, y: 380, radius: 120 },
  { x: 720, y: 1080, radius: 240 },
  { x: 110, y: 900, radius: 70 },
];

/** Draws a gradient with an emoji, and resolves with the URI of a JPEG. */
export async function renderScene(name: SceneName): Promise<string> {
  const { emoji, topColor, bottomColor } = SCENES[name];
  const context = createCanvasContext(WIDTH, HEIGHT);

  const gradient = context.createLinearGradient(0, 0, WIDTH / 2, HEIGHT);
  gradient.addColorStop(0, topColor);
  gradient.addColorStop(1, bottomColor);
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  context.fillStyle = "#FFFFFF1A";
  for (const { x, y, radius } of LIGHT_SPOTS) {
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }

  context.shadowColor = "#00000055";
  context.shadowBlur = 60;
  context.shadowOffsetY = 30;
  context.imageSmoothingQuality = "high";
  const image = await loadImage(Asset.fromModule(emoji).uri);
  context.drawImage(
    image,
    (WIDTH - EMOJI_SIZE) / 2,
    (HEIGHT - EMOJI_SIZE) / 2,
    EMOJI_SIZE,
    EMOJI_SIZE,
  );

  return URL.createObjectURL(await encodeCanvas(context.canvas, "image/jpeg", 0.92));
}
