import star from "@lobehub/fluent-emoji-3d/assets/1f31f.webp";
import tree from "@lobehub/fluent-emoji-3d/assets/1f333.webp";
import gift from "@lobehub/fluent-emoji-3d/assets/1f381.webp";
import balloon from "@lobehub/fluent-emoji-3d/assets/1f388.webp";
import partyPopper from "@lobehub/fluent-emoji-3d/assets/1f389.webp";
import graduationCap from "@lobehub/fluent-emoji-3d/assets/1f393.webp";
import ticket from "@lobehub/fluent-emoji-3d/assets/1f39f-fe0f.webp";
import carousel from "@lobehub/fluent-emoji-3d/assets/1f3a0.webp";
import ferrisWheel from "@lobehub/fluent-emoji-3d/assets/1f3a1.webp";
import circus from "@lobehub/fluent-emoji-3d/assets/1f3aa.webp";
import trophy from "@lobehub/fluent-emoji-3d/assets/1f3c6.webp";
import mountain from "@lobehub/fluent-emoji-3d/assets/1f3d4-fe0f.webp";
import camping from "@lobehub/fluent-emoji-3d/assets/1f3d5-fe0f.webp";
import city from "@lobehub/fluent-emoji-3d/assets/1f3d9-fe0f.webp";
import museum from "@lobehub/fluent-emoji-3d/assets/1f3db-fe0f.webp";
import island from "@lobehub/fluent-emoji-3d/assets/1f3dd-fe0f.webp";
import castle from "@lobehub/fluent-emoji-3d/assets/1f3f0.webp";
import ring from "@lobehub/fluent-emoji-3d/assets/1f48d.webp";
import bulb from "@lobehub/fluent-emoji-3d/assets/1f4a1.webp";
import speechBalloon from "@lobehub/fluent-emoji-3d/assets/1f4ac.webp";
import briefcase from "@lobehub/fluent-emoji-3d/assets/1f4bc.webp";
import pin from "@lobehub/fluent-emoji-3d/assets/1f4cd.webp";
import memo from "@lobehub/fluent-emoji-3d/assets/1f4dd.webp";
import satellite from "@lobehub/fluent-emoji-3d/assets/1f4e1.webp";
import megaphone from "@lobehub/fluent-emoji-3d/assets/1f4e3.webp";
import parcel from "@lobehub/fluent-emoji-3d/assets/1f4e6.webp";
import camera from "@lobehub/fluent-emoji-3d/assets/1f4f8.webp";
import magnifier from "@lobehub/fluent-emoji-3d/assets/1f50d.webp";
import key from "@lobehub/fluent-emoji-3d/assets/1f511.webp";
import lock from "@lobehub/fluent-emoji-3d/assets/1f512.webp";
import bell from "@lobehub/fluent-emoji-3d/assets/1f514.webp";
import map from "@lobehub/fluent-emoji-3d/assets/1f5fa-fe0f.webp";
import tower from "@lobehub/fluent-emoji-3d/assets/1f5fc.webp";
import rocket from "@lobehub/fluent-emoji-3d/assets/1f680.webp";
import thinkingFace from "@lobehub/fluent-emoji-3d/assets/1f914.webp";
import people from "@lobehub/fluent-emoji-3d/assets/1f91d.webp";
import medal from "@lobehub/fluent-emoji-3d/assets/1f947.webp";
import compass from "@lobehub/fluent-emoji-3d/assets/1f9ed.webp";
import hourglass from "@lobehub/fluent-emoji-3d/assets/23f3.webp";
import warning from "@lobehub/fluent-emoji-3d/assets/26a0-fe0f.webp";
import fountain from "@lobehub/fluent-emoji-3d/assets/26f2.webp";
import sailboat from "@lobehub/fluent-emoji-3d/assets/26f5.webp";

import { selectBySeed } from "@/shared/theme/seed";

/** Microsoft's Fluent 3D emoji. */
export const illustrations = {
  balloon,
  bell,
  briefcase,
  bulb,
  camera,
  camping,
  carousel,
  castle,
  circus,
  city,
  compass,
  ferrisWheel,
  fountain,
  gift,
  graduationCap,
  hourglass,
  island,
  key,
  lock,
  magnifier,
  map,
  medal,
  megaphone,
  memo,
  mountain,
  museum,
  parcel,
  partyPopper,
  people,
  pin,
  ring,
  rocket,
  sailboat,
  satellite,
  speechBalloon,
  star,
  thinkingFace,
  ticket,
  tower,
  tree,
  trophy,
  warning,
};

export type IllustrationName = keyof typeof illustrations;

const landmarks: IllustrationName[] = [
  "camping",
  "carousel",
  "castle",
  "circus",
  "city",
  "ferrisWheel",
  "fountain",
  "island",
  "mountain",
  "museum",
  "sailboat",
  "tower",
  "tree",
];

export function selectLandmark(seed: string): IllustrationName {
  return selectBySeed(landmarks, seed);
}
