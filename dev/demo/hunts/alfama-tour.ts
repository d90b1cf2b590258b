import { gradients } from "../../../src/shared/theme/tokens";
import { TEST_LOGINS } from "../../test-logins";
import type { DemoHunt } from "../demo-hunt";

export const ALFAMA_TOUR: DemoHunt = {
  title: "Alfama on Foot",
  description: "Ninety minutes through Lisbon’s oldest quarter. Expect steps, tiles and a song.",
  format: "tour",
  hasLeaderboard: false,
  state: "launched",
  startsInHours: -72,
  durationHours: 180 * 24,
  teamMode: false,
  branding: { logo: "🚋", background: "⛪", gradient: gradients.teal },
  tasks: [
    {
      type: "gps",
      title: "The House of Spikes",
      emoji: "💎",
      points: 10,
      instructions: "Begin at Casa dos Bicos, the house whose front is studded with stone points.",
      hint: "It faces the river, behind a lone olive tree.",
      revealText:
        "The facade was cut in 1523, after the diamond palaces of Italy. The ashes of the novelist José Saramago lie under the olive tree beside you.",
      lat: 38.709,
      lng: -9.1327,
      radiusM: 30,
    },
    {
      type: "gps",
      title: "A cathedral built like a fort",
      emoji: "⛪",
      points: 10,
      instructions: "Climb to the tram lines and stand before the two towers of the Sé.",
      revealText:
        "Work began in 1147, the year that the city was taken by siege. The battlements show how little its builders trusted the peace.",
      lat: 38.7098,
      lng: -9.1338,
      radiusM: 40,
    },
    {
      type: "info",
      title: "Rome under your feet",
      emoji: "🎭",
      points: 10,
      instructions:
        "Follow the tram lines uphill and turn left into Rua da Saudade. Below the street lie the stone seats of a Roman theatre.\n\nThe town of Olisipo watched plays here two thousand years ago. Then houses covered the stage, and it was forgotten until 1798, when workers rebuilding after the great earthquake struck its columns.",
    },
    {
      type: "gps",
      title: "The terrace of tiles",
      emoji: "🌺",
      points: 10,
      instructions:
        "Rest under the pergola of Santa Luzia, then look at the church wall behind you.",
      hint: "Keep to the tram lines. The terrace opens on your right.",
      revealText:
        "One blue panel shows the riverside square as it stood before the earthquake of 1755. The royal palace in it was gone within a day.",
      lat: 38.7116,
      lng: -9.1303,
      radiusM: 30,
    },
    {
      type: "photo",
      title: "Wait for the 28",
      emoji: "🚋",
      points: 20,
      instructions: "Stay on the pavement and catch the yellow tram as it rounds the bend.",
      revealText:
        "These cars date from the 1930s. No modern tram can take the route’s tight curves.",
    },
    {
      type: "question",
      title: "The saint and his birds",
      emoji: "⛵",
      points: 20,
      instructions: "At Portas do Sol, a statue of Saint Vincent holds a small ship.",
      question: "Which birds ride on it?",
      choices: ["Doves", "Ravens", "Gulls"],
      answers: ["Ravens"],
      hint: "They are black, and you’ll find them on the city’s lamp posts too.",
      revealText:
        "Legend says that two ravens guarded the saint’s body on its voyage to Lisbon. Ship and birds became the city’s coat of arms.",
    },
    {
      type: "gps",
      title: "Down into the lanes",
      emoji: "🐟",
      points: 10,
      instructions:
        "Take the stairs from the viewpoint and keep going down to the church of São Miguel.",
      revealText:
        "Every June these lanes fill with paper garlands and the smoke of grilled sardines, for the feast of Saint Anthony.",
      lat: 38.7111,
      lng: -9.1291,
      radiusM: 30,
    },
    {
      type: "gps",
      title: "Where fado lives",
      emoji: "🎸",
      points: 10,
      instructions: "Finish in the square of the Fado Museum, at the foot of the hill.",
      revealText:
        "Fado grew up in the taverns around you, sung to a twelve-string guitar. Come back after dark and follow the sound.",
      lat: 38.7113,
      lng: -9.1277,
      radiusM: 40,
    },
  ],
  rewards: [
    {
      emoji: "🍮",
      name: "Custard tart",
      description: "From the café by the museum",
      thresholdPoints: 80,
    },
  ],
  players: [
    { name: TEST_LOGINS[1].displayName, taskIndexes: [0, 1, 2] },
    { name: TEST_LOGINS[0].displayName, taskIndexes: [0] },
    {
      name: "Inês Duarte",
      taskIndexes: [0, 1, 2, 3],
      photos: [{ taskIndex: 4, emoji: "🚋", caption: "Worth the wait", likeCount: 1 }],
    },
  ],
};
