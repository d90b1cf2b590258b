import { getGrantStatus, getRewardProgress } from "./reward-status";
import { getVocabulary } from "./vocabulary";

const THRESHOLD = { thresholdPoints: 100, topRank: null };
const TOP_THREE = { thresholdPoints: null, topRank: 3 };

it.each([
  [THRESHOLD, { score: 90, rank: 1, hasEnded: false }, "10 points to go", 0.9],
  [THRESHOLD, { score: 90, rank: 1, hasEnded: true }, "10 points short", 0.9],
  [THRESHOLD, { score: 120, rank: 1, hasEnded: false }, "Complete any task", 1],
  [
    THRESHOLD,
    { score: 120, rank: null, isDisqualified: true, hasEnded: false },
    "Not while disqualified",
    0,
  ],
  [TOP_THREE, { score: 90, rank: 4, hasEnded: false }, "Top 3 · you are 4th", 0.75],
  [TOP_THREE, { score: 0, rank: null, hasEnded: false }, "Top 3 · not ranked", 0],
])("describes the progress toward %j at %j as %s", (reward, result, label, fraction) => {
  expect(getRewardProgress(reward, result)).toEqual({ label, fraction });
});

it("asks a tour's visitor to complete a stop", () => {
  const result = { score: 120, rank: 1, hasEnded: false };

  const { label } = getRewardProgress(THRESHOLD, result, getVocabulary({ format: "tour" }));

  expect(label).toBe("Complete any stop");
});

it.each([
  [THRESHOLD, null, "provisional", "earned"],
  [TOP_THREE, null, "provisional", "provisional"],
  [TOP_THREE, null, "final", "earned"],
  [TOP_THREE, "2027-01-02T09:00:00Z", "provisional", "collected"],
] as const)(
  "reports a grant of %j, collected at %s, with %s winners as %s",
  (reward, collectedAt, winnersStatus, expectedStatus) => {
    const grant = { rewardId: "1", participantId: "1", grantedAt: "2027-01-01T09:00:00Z" };

    expect(getGrantStatus(reward, { ...grant, collectedAt }, winnersStatus)).toBe(expectedStatus);
  },
);
