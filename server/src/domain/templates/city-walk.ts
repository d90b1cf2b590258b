import type { Template } from "./template.js";

export const cityWalk: Template = {
  id: "city-walk",
  title: "City Walk",
  summary: "Turns any town into a trail of details that most people miss.",
  description:
    "Any street will do. Wander, look up, and see how much of the city you usually walk past. Do the tasks in any order.",
  durationHours: 4,
  teamMode: false,
  tasks: [
    {
      type: "info",
      title: "Before you set off",
      instructions:
        "There is no route: follow whatever looks interesting. Stop walking before you look at your phone, stay in public places, and ask before you photograph anyone.",
      points: 10,
    },
    {
      type: "photo",
      title: "Look up",
      instructions: "Find something above the shop windows that everyone else is walking past.",
      points: 60,
    },
    {
      type: "photo",
      title: "The best door in town",
      instructions:
        "Find a door that you would love to have the key to. Say in the caption who lives behind it.",
      points: 80,
    },
    {
      type: "photo",
      title: "A face in the wall",
      instructions:
        "Two windows and a letterbox will do. Find a building or an object that is looking back at you.",
      points: 100,
    },
    {
      type: "question",
      title: "Pocket city",
      instructions: "A riddle for the next red light.",
      points: 60,
      question:
        "I have streets but no traffic, parks but no trees, and rivers but no water. What am I?",
      answers: ["map", "a map", "the map", "city map", "a city map", "street map", "a street map"],
      hint: "Harder to fold than to unfold.",
      hintCost: 20,
    },
    {
      type: "photo",
      title: "Older than you",
      instructions: "Find a year carved, cast or painted on something. The older the better.",
      points: 100,
    },
    {
      type: "photo",
      title: "The city, twice",
      instructions:
        "Catch the street reflected in a puddle, a window or anything else that shines.",
      points: 80,
    },
    {
      type: "question",
      title: "Lost yet?",
      instructions: "Try it on the spot if that helps. A wrong choice costs points.",
      points: 60,
      question:
        "You are walking north. You turn left, left again, then right. Which way are you heading?",
      answers: ["West"],
      choices: ["North", "East", "South", "West"],
      revealText: "West, then south, then west again. You may lead the way.",
    },
    {
      type: "photo",
      title: "Nature wins",
      instructions: "Find a plant growing where nobody planted it.",
      points: 60,
    },
    {
      type: "photo",
      title: "Your initial, by accident",
      instructions:
        "Find the first letter of your name in railings, shadows or cracks. Signs don’t count.",
      points: 120,
    },
    {
      type: "question",
      title: "Going nowhere",
      instructions: "You have probably passed some already.",
      points: 60,
      question: "We go up and down all day, and never move. What are we?",
      answers: [
        "stairs",
        "the stairs",
        "steps",
        "the steps",
        "staircase",
        "a staircase",
        "stairway",
        "a stairway",
        "stairways",
        "staircases",
      ],
      hint: "The lift is the easy way round us.",
      hintCost: 20,
    },
    {
      type: "photo",
      title: "Wish you were here",
      instructions:
        "Shoot the postcard that this place should be selling. Write its greeting in the caption.",
      points: 150,
    },
  ],
  rewards: [
    {
      name: "Sharp eyes",
      description: "You notice what others walk past.",
      thresholdPoints: 500,
    },
    {
      name: "Honorary local",
      description: "For the three who saw the most.",
      topRank: 3,
    },
  ],
};
