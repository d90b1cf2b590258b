import type { TaskFields } from "../api/hunts";

export const LISBON_TASKS: TaskFields[] = [
  {
    title: "Ride the yellow tram",
    question: "Which numbered tram climbs through Alfama to Graça?",
    answers: ["28", "28E", "Tram 28"],
    points: 50,
  },
  {
    title: "Look across the river",
    question: "Which river does Praça do Comércio face?",
    answers: ["Tagus", "Tejo"],
    points: 80,
  },
  {
    title: "Follow the music",
    question: "Which style of song was born in these streets?",
    answers: ["Fado"],
    points: 100,
  },
  {
    title: "The church without a roof",
    question: "In which year did an earthquake bring down the Carmo Convent?",
    answers: ["1755"],
    points: 120,
  },
  {
    title: "The poet at the café",
    question: "Who sits in bronze outside A Brasileira?",
    answers: ["Fernando Pessoa", "Pessoa"],
    points: 150,
  },
];

export const MUSEUM_TASKS: TaskFields[] = [
  {
    title: "Blue and white",
    question: "What are Portugal's painted tiles called?",
    answers: ["Azulejos", "Azulejo"],
  },
];

export const OTHER_PLAYER_NAMES = [
  "Priya Nair",
  "Jonas Weber",
  "Sofia Costa",
  "Kenji Sato",
  "Amara Diallo",
  "Tom Ellis",
];
