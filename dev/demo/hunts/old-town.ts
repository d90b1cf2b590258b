import { gradients } from "../../../src/shared/theme/tokens";
import type { DemoHunt } from "../demo-hunt";

/** A running team hunt with all four task types, around the fake device's initial location. */
export const OLD_TOWN_HUNT: DemoHunt = {
  title: "Lisbon Old Town Dash",
  description:
    "Trams, tiles and viewpoints, from the river up to the castle. Split up or stay together: every task counts once for your team.",
  state: "launched",
  startsInHours: -1,
  durationHours: 7 * 24,
  teamMode: true,
  branding: { logo: "🚋", background: "🏰", gradient: gradients.violet },
  tasks: [
    {
      type: "question",
      title: "Look across the water",
      points: 40,
      instructions: "Walk down to the two marble columns where the square meets the water.",
      question: "Which river is in front of you?",
      answers: ["Tagus", "Tejo", "Rio Tejo"],
    },
    {
      type: "photo",
      title: "Catch a tram",
      points: 60,
      instructions: "Photograph a tram in motion, from the safety of the pavement.",
    },
    {
      type: "gps",
      title: "Meet the king",
      points: 50,
      instructions:
        "A bronze king on horseback watches over Praça do Comércio. Stand beside him and check in.",
      lat: 38.7075,
      lng: -9.1364,
      radiusM: 60,
    },
    {
      type: "qr",
      title: "Under the great arch",
      points: 80,
      instructions: "Our code is on an easel at the foot of the Rua Augusta Arch.",
    },
    {
      type: "question",
      title: "The church without a roof",
      points: 70,
      instructions: "The arches of the Carmo Convent have stood open to the sky for centuries.",
      question: "In which year did the earthquake bring the roof down?",
      choices: ["1531", "1755", "1812", "1908"],
      answers: ["1755"],
      revealText: "It struck on All Saints’ Day, while the church was full of lit candles.",
    },
    {
      type: "photo",
      title: "Taste the city",
      points: 60,
      instructions: "Find something delicious, and take its portrait before the first bite.",
    },
    {
      type: "gps",
      title: "The iron lift",
      points: 90,
      instructions: "Follow Rua Áurea uphill until you find a lift that stands in the street.",
      lat: 38.7121,
      lng: -9.1394,
      radiusM: 50,
    },
    {
      type: "photo",
      title: "Only in Lisbon",
      points: 100,
      instructions: "Show us one thing that you could not have seen anywhere else.",
    },
    {
      type: "question",
      title: "The poet at the café",
      points: 80,
      instructions: "He has kept the same table outside A Brasileira since 1988.",
      question: "Who is he?",
      answers: ["Fernando Pessoa", "Pessoa"],
      hint: "His surname is the Portuguese word for “person”.",
      hintCost: 20,
      revealText:
        "He wrote under more than seventy names. Now look up: the last clue is on the hill.",
    },
    {
      type: "qr",
      title: "The castle gate",
      points: 150,
      instructions: "Climb to São Jorge Castle. A marshal in a violet cap holds the last code.",
      prerequisiteIndex: 8,
    },
  ],
  rewards: [
    {
      emoji: "☕",
      name: "Free coffee",
      description: "At the kiosk by the river",
      thresholdPoints: 100,
    },
    {
      emoji: "👕",
      name: "Team shirt",
      description: "One for every member, from the finish tent.",
      thresholdPoints: 300,
    },
    {
      emoji: "🏆",
      name: "Sunset cruise",
      description: "Two hours on the Tagus for the three best teams.",
      topRank: 3,
    },
    {
      emoji: "🎸",
      name: "Fado night",
      description: "A front table at a fado house in Alfama.",
      thresholdPoints: 550,
    },
    {
      emoji: "🎁",
      name: "Mystery box",
      description: "For teams that finish every task. No hints.",
      thresholdPoints: 780,
    },
  ],
  players: [
    {
      name: "Maya Chen",
      teamName: "Night Owls",
      taskIndexes: [0],
      photos: [
        {
          taskIndex: 1,
          emoji: "🚋",
          caption: "The 28, right on time",
          likeCount: 7,
          comments: [
            ["Sofia Costa", "We waited twenty minutes for that one!"],
            ["Leo Martin", "Postcard material."],
          ],
        },
      ],
    },
    {
      name: "Ana Ribeiro",
      teamName: "Night Owls",
      taskIndexes: [4],
      photos: [
        {
          taskIndex: 5,
          emoji: "🥧",
          caption: "Still warm, with extra cinnamon",
          likeCount: 12,
          comments: [
            ["Kenji Sato", "Which bakery? Asking for my whole team."],
            ["Ana Ribeiro", "I’ll tell you after we win."],
          ],
        },
      ],
    },
    {
      name: "Leo Martin",
      teamName: "Red Foxes",
      taskIndexes: [0, 2, 3],
      photos: [
        {
          taskIndex: 7,
          emoji: "🦚",
          caption: "The real owner of the castle",
          likeCount: 14,
          comments: [["Maya Chen", "How are you up there already?"]],
        },
      ],
    },
    {
      name: "Priya Nair",
      teamName: "Red Foxes",
      taskIndexes: [6],
      photos: [{ taskIndex: 5, emoji: "🍦", caption: "Strictly for the points", likeCount: 5 }],
    },
    { name: "Sam Okafor", teamName: "Trail Pandas" },
    {
      name: "Jonas Weber",
      teamName: "Trail Pandas",
      taskIndexes: [0, 2, 8],
      photos: [
        {
          taskIndex: 7,
          emoji: "🎸",
          caption: "Fado from an open window",
          likeCount: 9,
          comments: [["Inês Duarte", "That’s my neighbour. She sings every day."]],
        },
        { taskIndex: 5, emoji: "🐟", caption: "Sardines, as promised", likeCount: 3 },
      ],
    },
    {
      name: "Sofia Costa",
      teamName: "Clue Crew",
      taskIndexes: [0, 3],
      photos: [{ taskIndex: 7, emoji: "🐈", caption: "Our guide through Alfama", likeCount: 11 }],
    },
    {
      name: "Kenji Sato",
      teamName: "Clue Crew",
      taskIndexes: [2],
      wrongAnswer: { taskIndex: 8, answer: "F. Pessoa" },
    },
    {
      name: "Amara Diallo",
      teamName: "Map Makers",
      taskIndexes: [0, 2],
      photos: [{ taskIndex: 7, emoji: "⛲", caption: "Cooling off at Rossio", likeCount: 4 }],
    },
    {
      name: "Tom Ellis",
      teamName: "Lost and Found",
      taskIndexes: [0, 4],
      photos: [{ taskIndex: 5, emoji: "🐙", caption: "Braver than we look", likeCount: 6 }],
    },
    {
      name: "Mei Lin",
      teamName: "Slow Snails",
      taskIndexes: [0],
      photos: [
        { taskIndex: 7, emoji: "🎨", caption: "Painting tiles on the pavement", likeCount: 8 },
      ],
    },
    {
      name: "Luca Romano",
      teamName: "Bridge Bandits",
      photos: [{ taskIndex: 7, emoji: "⛵", caption: "Sails under the red bridge", likeCount: 2 }],
    },
    { name: "Kofi Mensah", teamName: "Tram Chasers", taskIndexes: [0, 2] },
    {
      name: "Elin Berg",
      teamName: "Tram Chasers",
      wrongAnswer: { taskIndex: 8, answer: "F. Pessoa" },
    },
    { name: "Omar Haddad", teamName: "Seven Hills", taskIndexes: [2] },
    {
      name: "Inês Duarte",
      teamName: "Seven Hills",
      wrongAnswer: { taskIndex: 8, answer: "F. Pessoa" },
    },
  ],
};
