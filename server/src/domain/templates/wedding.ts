import type { Template } from "./template.js";

export const wedding: Template = {
  id: "wedding",
  title: "Wedding",
  summary: "Guests catch the moments that the photographer can’t.",
  description:
    "Help us see the day through your eyes. Catch these moments as they happen, in any order, and keep your phone away during the ceremony.",
  durationHours: 12,
  teamMode: false,
  tasks: [
    {
      type: "info",
      title: "A note from the couple",
      instructions:
        "Thank you for being here. Please keep your phone away during the ceremony and give the photographer room. After that, snap away: we can’t be everywhere, and we want to see it all.",
      points: 10,
    },
    {
      type: "photo",
      title: "While we still look this good",
      instructions: "A portrait of you and whoever you came with, before the dancing starts.",
      points: 50,
    },
    {
      type: "photo",
      title: "The other side of the story",
      instructions:
        "Find a guest you have never met. Take a photo together, and tell us in the caption how they know the couple.",
      points: 100,
    },
    {
      type: "question",
      title: "No beginning, no end",
      instructions: "A riddle for between courses.",
      points: 50,
      question:
        "I have no beginning and no end, and I mean the most when I’m given away. What am I?",
      answers: [
        "ring",
        "a ring",
        "the ring",
        "wedding ring",
        "a wedding ring",
        "the wedding ring",
        "rings",
        "wedding rings",
        "wedding band",
        "a wedding band",
      ],
      hint: "Look at the couple’s hands.",
      hintCost: 10,
    },
    {
      type: "photo",
      title: "That look",
      instructions:
        "Catch the couple looking at each other when they think that nobody is watching.",
      points: 150,
    },
    {
      type: "photo",
      title: "A detail someone fussed over",
      instructions: "A flower, a fold, a name card. Find a small thing that took somebody hours.",
      points: 60,
    },
    {
      type: "photo",
      title: "Happy tears",
      instructions: "Catch someone laughing or crying with joy. Show them before you send it.",
      points: 100,
    },
    {
      type: "question",
      title: "Cheers!",
      instructions: "You may test this at your table. A wrong choice costs points.",
      points: 60,
      question:
        "Eight guests each clink glasses once with each of the others. How many clinks is that?",
      answers: ["28"],
      choices: ["16", "28", "56", "64"],
      revealText: "28 clinks. Now raise one more to the couple.",
    },
    {
      type: "photo",
      title: "The experts",
      instructions:
        "Find a couple who have been together for years. Take their portrait, and put their best advice in the caption.",
      points: 120,
    },
    {
      type: "photo",
      title: "Best-dressed feet",
      instructions: "Find the finest shoes in the room, or the first pair to be abandoned.",
      points: 60,
    },
    {
      type: "photo",
      title: "Move of the night",
      instructions: "Capture a dance move that deserves a name. Give it one in the caption.",
      points: 100,
    },
    {
      type: "photo",
      title: "Open in ten years",
      instructions:
        "Write the couple a wish for their tenth anniversary, and hold it up for the camera.",
      points: 120,
    },
  ],
  rewards: [
    {
      name: "Friend of the album",
      description: "Your photos are part of the story now.",
      thresholdPoints: 500,
    },
    {
      name: "Guest of honour",
      description: "With the couple’s love and thanks.",
      topRank: 1,
    },
  ],
};
