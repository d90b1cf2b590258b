import { randomInt } from "node:crypto";

export interface User {
  id: string;
  displayName: string;
  avatarKey: string | null;
  hasRecoveryCode: boolean;
  createdAt: Date;
}

/** 24 characters of Crockford base32 hold 120 bits. */
export const RECOVERY_CODE_LENGTH = 24;

const ADJECTIVES =
  "Bold Brave Bright Clever Curious Daring Eager Jolly Keen Lucky Merry Nimble Plucky Quick Sunny Swift";
const ANIMALS =
  "Badger Beaver Falcon Fox Gecko Heron Ibex Koala Lynx Marten Otter Owl Panda Puffin Robin Wombat";

function pickWord(wordList: string): string {
  const words = wordList.split(" ");
  return words[randomInt(words.length)] ?? "";
}

export function generateDisplayName(): string {
  return `${pickWord(ADJECTIVES)} ${pickWord(ANIMALS)} ${randomInt(10, 100)}`;
}
