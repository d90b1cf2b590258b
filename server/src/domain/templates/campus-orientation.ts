import type { Template } from "./template.js";

export const campusOrientation: Template = {
  id: "campus-orientation",
  title: "Campus Orientation",
  summary: "New students find the places that matter, and each other.",
  description:
    "Find the places you’ll need this year, with people you met ten minutes ago. Form a team and do the tasks in any order.",
  durationHours: 3,
  teamMode: true,
  tasks: [
    {
      type: "info",
      title: "Welcome to campus",
      instructions:
        "Learn everyone’s name before you start. Stay together, keep quiet near classes, and ask before you photograph anyone. Asking for directions is allowed, and encouraged.",
      points: 10,
    },
    {
      type: "photo",
      title: "Day one",
      instructions:
        "Take a team photo with a sign that shows the name of your campus. You’ll want this one at graduation.",
      points: 80,
    },
    {
      type: "photo",
      title: "Judge a book by its cover",
      instructions:
        "Find the library, then the strangest title on its shelves. Pose with it in total silence.",
      points: 120,
    },
    {
      type: "question",
      title: "Required reading",
      instructions: "A warm-up for the library.",
      points: 60,
      question:
        "I have a spine but no bones, and I tell you everything without saying a word. What am I?",
      answers: ["book", "a book", "the book", "textbook", "a textbook"],
      hint: "You can borrow me, but bring me back on time.",
      hintCost: 20,
    },
    {
      type: "photo",
      title: "Where to get help",
      instructions:
        "Find the desk or office that helps students when things go wrong. Photograph its sign, and put the opening hours in the caption.",
      points: 150,
    },
    {
      type: "photo",
      title: "Brain food",
      instructions:
        "Find the best-value snack on campus and photograph it like fine dining. Share the price in the caption.",
      points: 80,
    },
    {
      type: "question",
      title: "The reading list",
      instructions: "Agree on an answer first: a wrong choice costs points.",
      points: 80,
      question:
        "Your pile of unread pages doubles every week, and fills your desk in week 12. When was the desk half full?",
      answers: ["Week 11"],
      choices: ["Week 3", "Week 6", "Week 9", "Week 11"],
      revealText: "It doubles every week, so it was half full only a week before. Start early.",
    },
    {
      type: "photo",
      title: "Join the club",
      instructions: "Find a poster for a club or an event, and act out your first day as members.",
      points: 100,
    },
    {
      type: "photo",
      title: "The secret study spot",
      instructions:
        "Find a place with a seat, a socket and daylight. Tell the rest of us where it is, if you can bear to.",
      points: 100,
    },
    {
      type: "photo",
      title: "Advice from the future",
      instructions:
        "Ask a student or a member of staff what they wish they had known in their first week. Act it out, and quote them in the caption.",
      points: 150,
    },
    {
      type: "question",
      title: "Pocket money",
      instructions: "Your first exam. No calculators.",
      points: 80,
      question:
        "A notebook and a pen cost 110 coins together. The notebook costs 100 more than the pen. How many coins is the pen?",
      answers: ["5", "five", "5 coins", "five coins"],
      hint: "If the pen were 10, the notebook alone would be 110.",
      hintCost: 20,
      revealText: "5 for the pen and 105 for the notebook. Always check the obvious answer.",
    },
    {
      type: "photo",
      title: "Graduation rehearsal",
      instructions:
        "Improvise caps and diplomas, find a grand backdrop, and celebrate a few years early.",
      points: 100,
    },
  ],
  rewards: [
    {
      name: "No longer lost",
      description: "You can give directions now.",
      thresholdPoints: 700,
    },
    {
      name: "Top of the class",
      description: "Your first result, and it’s a first.",
      topRank: 1,
    },
  ],
};
