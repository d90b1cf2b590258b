import type { Template } from "./template.js";

export const kidsParty: Template = {
  id: "kids-party",
  title: "Kids’ Party",
  summary: "Silly poses and easy riddles, indoors or out. One phone a team.",
  description:
    "Calling all explorers! Get into teams with a grown-up to hold the phone, then search, pose and solve your way to the treasure.",
  durationHours: 2,
  teamMode: true,
  tasks: [
    {
      type: "info",
      title: "The explorer’s promise",
      instructions:
        "Hands on hearts, and say it together: “We stay with our grown-up. We take turns. We put things back.” Grown-ups: check that parents are happy with photos first.",
      points: 10,
    },
    {
      type: "photo",
      title: "Superhero squad",
      instructions: "Choose a superpower each and show us your mightiest pose.",
      points: 50,
    },
    {
      type: "photo",
      title: "Make a rainbow",
      instructions: "Collect something red, yellow, green and blue, and line them up.",
      points: 80,
    },
    {
      type: "question",
      title: "Tick, tock",
      instructions: "Put your heads together.",
      points: 50,
      question: "I have a face and two hands, but no arms or legs. What am I?",
      answers: ["A clock"],
      choices: ["A teddy bear", "A clock", "A spoon", "A fish"],
      revealText: "A clock! Now everyone tick like one.",
    },
    {
      type: "photo",
      title: "Dinosaur stampede",
      instructions: "You have all turned into dinosaurs. Roar so loudly that we can see it.",
      points: 50,
    },
    {
      type: "photo",
      title: "Tiny treasure",
      instructions:
        "Find the smallest interesting thing that you can, and show it on the palm of a hand.",
      points: 60,
    },
    {
      type: "question",
      title: "Bath time",
      instructions: "Think carefully before you choose.",
      points: 50,
      question: "What gets wetter the more it dries?",
      answers: ["A towel"],
      choices: ["The sun", "A rubber duck", "A towel", "A biscuit"],
      revealText: "A towel! It gets wet while it dries you.",
    },
    {
      type: "photo",
      title: "The wobbly tower",
      instructions:
        "Build a tower from things that can’t break. Quick, take the picture before it falls!",
      points: 80,
    },
    {
      type: "photo",
      title: "Monster maker",
      instructions:
        "Make a monster’s face on the ground from things you find. Give it a name in the caption.",
      points: 100,
    },
    {
      type: "question",
      title: "Count the legs",
      instructions: "Fingers and toes are allowed.",
      points: 60,
      question: "Two dogs and a duck come to the party. How many legs do they have altogether?",
      answers: ["10", "ten", "10 legs", "ten legs"],
      hint: "Each dog has four legs, and the duck has two.",
      revealText: "Ten legs, and all of them dancing!",
    },
    {
      type: "photo",
      title: "Human letter",
      instructions: "Lie on the ground and make one giant letter together.",
      points: 80,
    },
    {
      type: "photo",
      title: "Sleeping lions",
      instructions:
        "Exploring is tiring. Everybody pretend to be fast asleep. Grown-ups, enjoy the moment.",
      points: 50,
    },
  ],
  rewards: [
    {
      name: "Brave explorer",
      description: "You’ve earned a great big cheer.",
      thresholdPoints: 300,
    },
    {
      name: "Treasure master",
      description: "Lead the victory parade!",
      thresholdPoints: 600,
    },
  ],
};
