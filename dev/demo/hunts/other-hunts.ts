import { gradients } from "../../../src/shared/theme/tokens";
import { TEST_LOGINS } from "../../test-logins";
import type { DemoHunt } from "../demo-hunt";

export const GARDEN_HUNT: DemoHunt = {
  title: "Estrela Garden Trail",
  description: "A slow walk under old trees. Go at your own pace, any day this month.",
  state: "launched",
  startsInHours: -48,
  durationHours: 30 * 24,
  teamMode: false,
  branding: { logo: "🌳", background: "🦆", gradient: gradients.teal },
  tasks: [
    {
      type: "question",
      title: "The white dome",
      points: 30,
      instructions: "Look back through the main gate.",
      question: "What kind of church stands across the street?",
      answers: ["Basilica", "A basilica", "Estrela Basilica"],
    },
    {
      type: "gps",
      title: "Find the bandstand",
      points: 50,
      instructions: "It is green, made of iron, and hides in the middle of the garden.",
      lat: 38.7149,
      lng: -9.1594,
      radiusM: 80,
    },
    {
      type: "photo",
      title: "Meet a resident",
      points: 70,
      instructions: "Photograph anything that lives here, without disturbing it.",
    },
    {
      type: "qr",
      title: "The smallest library",
      points: 60,
      instructions: "Look on the door of the book kiosk.",
    },
  ],
  rewards: [
    {
      emoji: "🌻",
      name: "Packet of seeds",
      description: "From the gardeners’ hut",
      thresholdPoints: 80,
    },
    {
      emoji: "🍋",
      name: "Fresh lemonade",
      description: "At the café by the pond",
      thresholdPoints: 210,
    },
  ],
  players: [
    {
      name: "Elin Berg",
      taskIndexes: [0, 1, 3],
      photos: [{ taskIndex: 2, emoji: "🦆", caption: "He asked for bread", likeCount: 4 }],
    },
    {
      name: "Ana Ribeiro",
      taskIndexes: [0, 1],
      photos: [{ taskIndex: 2, emoji: "🦜", caption: "Heard long before seen", likeCount: 6 }],
    },
    { name: "Kofi Mensah", taskIndexes: [0, 1, 3] },
    { name: "Leo Martin", taskIndexes: [0, 1] },
    { name: "Mei Lin", taskIndexes: [1] },
    { name: "Maya Chen", taskIndexes: [0] },
    { name: "Sam Okafor" },
  ],
};

export const MUSEUM_HUNT: DemoHunt = {
  title: "Night at the Tile Museum",
  description: "Five centuries of blue and white, after the doors have closed.",
  state: "launched",
  startsInHours: 48,
  durationHours: 4,
  teamMode: false,
  branding: { logo: "🏺", background: "🦉", gradient: gradients.blue },
  tasks: [
    {
      type: "question",
      title: "Blue and white",
      points: 50,
      question: "What are Portugal’s painted tiles called?",
      answers: ["Azulejos", "Azulejo"],
    },
    {
      type: "photo",
      title: "Strike the pose",
      points: 80,
      instructions: "Copy a figure from any panel, and stand beside it.",
    },
    {
      type: "qr",
      title: "The lost city",
      points: 120,
      instructions:
        "Find the panorama of Lisbon before the earthquake. The code is at its far end.",
    },
  ],
  rewards: [
    {
      emoji: "🎨",
      name: "Tile workshop",
      description: "Paint your own, and take it home.",
      topRank: 1,
    },
  ],
  players: TEST_LOGINS.map(({ displayName }) => ({ name: displayName })),
};

export const RIVERSIDE_HUNT: DemoHunt = {
  title: "Belém Riverside Rally",
  description: "From the monastery to the tower, with a stop for custard tarts.",
  state: "ended",
  startsInHours: -3,
  durationHours: 4,
  teamMode: false,
  branding: { logo: "⛵", background: "🚲", gradient: gradients.amber },
  tasks: [
    {
      type: "gps",
      title: "The tower in the river",
      points: 100,
      instructions: "Check in at the wooden footbridge.",
      lat: 38.6916,
      lng: -9.216,
      radiusM: 80,
    },
    {
      type: "question",
      title: "The navigator’s tomb",
      points: 60,
      question: "Which explorer rests in the Jerónimos Monastery?",
      answers: ["Vasco da Gama"],
    },
    {
      type: "photo",
      title: "The finish line",
      points: 40,
      instructions: "Show us how you celebrate.",
    },
  ],
  rewards: [
    {
      emoji: "🏅",
      name: "Podium medal",
      description: "Cast in Lisbon, for the top three",
      topRank: 3,
    },
    { emoji: "🥧", name: "Box of tarts", description: "Six, still warm", thresholdPoints: 200 },
  ],
  players: [
    {
      name: "Leo Martin",
      taskIndexes: [0, 1],
      photos: [{ taskIndex: 2, emoji: "🎉", caption: "Done, and hungry", likeCount: 3 }],
    },
    { name: "Maya Chen", taskIndexes: [0, 1] },
    {
      name: "Ana Ribeiro",
      taskIndexes: [0],
      photos: [
        { taskIndex: 2, emoji: "🚲", caption: "Two wheels were the right call", likeCount: 2 },
      ],
    },
    { name: "Tom Ellis", taskIndexes: [0] },
    { name: "Sam Okafor", taskIndexes: [1] },
  ],
};

export const OFFSITE_HUNT: DemoHunt = {
  title: "Spring Team Offsite",
  description: "An afternoon out of the office, in teams of four.",
  state: "draft",
  startsInHours: 14 * 24,
  durationHours: 4,
  teamMode: true,
  tasks: [
    {
      type: "photo",
      title: "Album cover",
      points: 100,
      instructions: "Your team is a band. Shoot the cover of your first record.",
    },
  ],
  rewards: [],
  players: [],
};
