import Papa from "papaparse";

import type { HuntFormat } from "../../domain/hunts.js";
import { COLUMNS, type TaskFields } from "./columns.js";

const SAMPLE_TASKS: TaskFields[] = [
  {
    type: "info",
    title: "Welcome",
    instructions: "Stay together, and have fun.",
    points: 10,
  },
  {
    type: "photo",
    title: "Team photo at the café",
    instructions: "Get everyone in the picture.",
    points: 100,
  },
  {
    type: "question",
    title: "Count the legs",
    points: 50,
    question: "How many legs does a spider have?",
    answers: ["8", "eight"],
    hint: "Two more than an insect.",
    hintCost: 10,
  },
  {
    type: "question",
    title: "The red planet",
    points: 80,
    question: "Which planet is known as the red planet?",
    answers: ["Mars"],
    choices: ["Venus", "Mars", "Jupiter"],
    revealText: "Its colour comes from rust.",
  },
  {
    type: "qr",
    title: "The hidden code",
    instructions: "Look near the library door.",
    points: 150,
  },
  {
    type: "gps",
    title: "Reach the tower",
    instructions: "Check in when you get there.",
    points: 120,
    lat: 48.85837,
    lng: 2.29448,
    radiusM: 60,
  },
];

/** Returns a CSV file with every column and task type. Its byte-order mark keeps Excel in UTF-8. */
export function createSampleFile(format: HuntFormat): Buffer {
  const columns = COLUMNS.filter(({ field }) => format === "hunt" || field !== "hintCost");
  const csv = Papa.unparse({
    fields: columns.map(({ header }) => header),
    data: SAMPLE_TASKS.map((task) => columns.map(({ field }) => [task[field]].flat().join(" | "))),
  });
  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${csv}\r\n`);
}
