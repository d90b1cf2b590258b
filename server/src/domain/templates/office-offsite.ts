import type { Template } from "./template.js";

export const officeOffsite: Template = {
  id: "office-offsite",
  title: "Office Offsite",
  summary: "Gets colleagues talking, posing and arguing over riddles.",
  description:
    "Laptops shut. Pick a team, stay together and collect as many points as you can before time runs out. Do the tasks in any order.",
  durationHours: 3,
  teamMode: true,
  tasks: [
    {
      type: "info",
      title: "The only briefing today",
      instructions:
        "Stay with your team and let everyone have a turn with the camera. Ask before you photograph anyone else. Nobody may say “let’s take this offline”.",
      points: 10,
    },
    {
      type: "photo",
      title: "The album cover",
      instructions:
        "Your team is now a band. Shoot the cover of your first album, and put its name in the caption. Nobody smiles.",
      points: 100,
    },
    {
      type: "photo",
      title: "Stock photo of the year",
      instructions:
        "Recreate “colleagues delighted by a chart”. The chart can be anything but a chart.",
      points: 100,
    },
    {
      type: "question",
      title: "A key hire",
      instructions: "One for whoever types loudest.",
      points: 60,
      question:
        "I have keys but no locks, and space but no room. You can enter, but you can’t come in. What am I?",
      answers: [
        "keyboard",
        "a keyboard",
        "the keyboard",
        "computer keyboard",
        "a computer keyboard",
      ],
      hint: "You probably spilled coffee on one.",
      hintCost: 20,
    },
    {
      type: "photo",
      title: "The human logo",
      instructions: "Form your organization’s logo, or its first letter, using only yourselves.",
      points: 150,
    },
    {
      type: "photo",
      title: "Something in common",
      instructions:
        "Find one thing that is true of everyone on the team and has nothing to do with work. Act it out, and explain in the caption.",
      points: 120,
    },
    {
      type: "question",
      title: "Capacity planning",
      instructions: "Talk it over first: a wrong choice costs points.",
      points: 80,
      question:
        "Five printers print five reports in five minutes. How long do 100 printers take to print 100 reports?",
      answers: ["5 minutes"],
      choices: ["1 minute", "5 minutes", "20 minutes", "100 minutes"],
      revealText:
        "Each printer needs five minutes for its report, however many are running. Assuming that none of them jams.",
    },
    {
      type: "photo",
      title: "The corner office",
      instructions:
        "Hold a very serious board meeting in the least suitable safe spot you can find.",
      points: 100,
    },
    {
      type: "photo",
      title: "Pitch it",
      instructions:
        "Pick up the dullest object in sight and launch it as a luxury product. The caption is your slogan.",
      points: 80,
    },
    {
      type: "question",
      title: "The networking problem",
      instructions: "You may act this one out.",
      points: 80,
      question:
        "Six colleagues each shake hands once with each of the others. How many handshakes is that?",
      answers: ["15", "fifteen", "15 handshakes"],
      hint: "The first shakes five hands. The second has only four left to shake.",
      hintCost: 20,
      revealText: "5 + 4 + 3 + 2 + 1. And nobody remembers a single name.",
    },
    {
      type: "photo",
      title: "Unsung hero",
      instructions:
        "Present a homemade trophy to a teammate. Say in the caption what they do that deserves more thanks.",
      points: 120,
    },
    {
      type: "photo",
      title: "Photo finish",
      instructions:
        "Stage the last stride of a race, with the whole team within a hand’s width of winning.",
      points: 100,
    },
  ],
  rewards: [
    {
      name: "Exceeds expectations",
      description: "The only performance review that matters today.",
      thresholdPoints: 700,
    },
    {
      name: "Team of the year",
      description: "Bragging rights until the next offsite.",
      topRank: 1,
    },
  ],
};
