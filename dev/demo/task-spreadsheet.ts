/** What the fake document picker returns unless another result is set. */
export const DEMO_SPREADSHEET = {
  name: "science-trail.csv",
  text: `Science trail, class 7B

Type;Title;Instructions;Points;Question;Answers;Choices;Hint
Info;Before you start;Stay in pairs, and be back before the bell.;10;;;;
Photo;Simple machine;Find a lever, a ramp or a pulley.;80;;;;
Question;Boiling point;;50;At how many °C does water boil at sea level?;100 | one hundred;;A round number.
Question;Green power;;60;Which gas do leaves take in?;Carbon dioxide;Oxygen | Carbon dioxide | Helium;
QR;The lab door;Scan the code beside the science lab.;100;;;;
`,
};
