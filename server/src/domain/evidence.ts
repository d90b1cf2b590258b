import { distance } from "@turf/distance";

import { isAcceptedAnswer } from "./answers.js";
import { normalizeCode } from "./codes.js";
import { DomainError, requireField } from "./errors.js";
import { LIMITS } from "./limits.js";
import { getQrPayload, type Task } from "./tasks.js";

/** What a player submits to complete a task. Which fields apply depends on the task's type. */
export interface Evidence {
  answer?: string;
  qrPayload?: string;
  qrSecret?: string;
  lat?: number;
  lng?: number;
  accuracyM?: number | null;
  isLocationMocked?: boolean;
  mediaKey?: string;
  caption?: string;
}

export type EvidenceVerdict =
  { isValid: true; evidence: Evidence } | { isValid: false; error: DomainError };

/** Checks `evidence` against `task`. A valid verdict holds only the fields that are to be stored. */
export function checkEvidence(task: Task, evidence: Evidence): EvidenceVerdict {
  switch (task.type) {
    case "question":
      return checkAnswer(task, evidence);
    case "qr":
      return checkQrCode(task, evidence);
    case "gps":
      return checkLocation(task, evidence);
    case "photo":
      return checkPhoto(evidence);
    case "info":
      return { isValid: true, evidence: {} };
  }
}

function checkAnswer(task: Task, { answer }: Evidence): EvidenceVerdict {
  return isAcceptedAnswer(task.answers ?? [], requireField(answer, "answer"))
    ? { isValid: true, evidence: { answer } }
    : { isValid: false, error: new DomainError("wrong_answer", "answer is not accepted") };
}

function checkQrCode(task: Task, { qrPayload, qrSecret }: Evidence): EvidenceVerdict {
  const isMatch =
    qrSecret === undefined
      ? requireField(qrPayload, "qrPayload or qrSecret") === getQrPayload(task)
      : task.qrSecret !== null && normalizeCode(qrSecret) === normalizeCode(task.qrSecret);
  return isMatch
    ? { isValid: true, evidence: {} }
    : { isValid: false, error: new DomainError("qr_mismatch", "The code is not this task's") };
}

function checkLocation(task: Task, evidence: Evidence): EvidenceVerdict {
  const { lat, lng, accuracyM, isLocationMocked } = evidence;
  const distanceM = distance(
    [requireField(task.lng, "task.lng"), requireField(task.lat, "task.lat")],
    [requireField(lng, "lng"), requireField(lat, "lat")],
    { units: "meters" },
  );
  const allowedDistanceM =
    requireField(task.radiusM, "task.radiusM") +
    Math.min(accuracyM ?? 0, LIMITS.accuracyAllowanceM);
  if (distanceM <= allowedDistanceM) {
    return { isValid: true, evidence: { lat, lng, accuracyM, isLocationMocked } };
  }
  const message = `The distance of ${Math.round(distanceM)} m exceeds ${allowedDistanceM} m`;
  return { isValid: false, error: new DomainError("location_out_of_range", message) };
}

function checkPhoto({ mediaKey, caption }: Evidence): EvidenceVerdict {
  return { isValid: true, evidence: { mediaKey: requireField(mediaKey, "mediaKey"), caption } };
}
