import { SECOND_MS } from "./durations.js";

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  device_revoked: 403,
  account_not_found: 404,
  unknown_recovery_code: 404,

  no_tasks: 409,
  invalid_time_window: 422,
  hunt_not_launched: 409,
  hunt_not_started: 409,
  hunt_already_started: 409,
  hunt_not_ended: 409,
  hunt_ended: 409,
  hunt_archived: 409,
  hunt_has_completions: 409,
  team_mode_locked: 409,
  announcement_rate_limited: 429,

  task_limit_reached: 409,
  last_task_required: 409,
  prerequisite_cycle: 422,
  task_locked: 409,
  reward_limit_reached: 409,

  unknown_join_code: 404,
  participant_limit_reached: 409,
  participant_removed: 403,
  team_name_required: 422,
  team_closed: 409,
  team_switch_locked: 409,
  joining_closed: 409,
  team_full: 409,
  prepared_team_required: 409,
  team_name_taken: 409,
  team_not_empty: 409,
  team_limit_reached: 409,
  unknown_invitation_code: 404,
  organizer_limit_reached: 409,

  wrong_answer: 422,
  qr_mismatch: 422,
  location_out_of_range: 422,
  completion_deadline_exceeded: 409,
  completion_held: 409,
  task_already_completed: 409,

  unknown_claim_code: 404,
  claim_code_of_other_hunt: 409,
  prize_withdrawn: 409,
  prize_already_collected: 409,

  file_too_large: 413,
  invalid_image: 422,
  image_too_many_pixels: 422,
  media_not_found: 404,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** A refusal that reaches the client as `{code, message}`. */
export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class RateLimitError extends DomainError {
  readonly retryAfterSeconds: number;

  constructor(code: ErrorCode, retryAfterMs: number) {
    const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / SECOND_MS));
    super(code, `Too many requests; retry after ${retryAfterSeconds} s`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns `value`, or throws `not_found` naming `resourceName`. */
export function requireFound<Value>(value: Value | null | undefined, resourceName: string): Value {
  if (value === undefined || value === null) {
    throw new DomainError("not_found", `The ${resourceName} does not exist`);
  }
  return value;
}

/** Returns `value`, or throws `invalid_request` naming `fieldName`. */
export function requireField<Value>(value: Value | null | undefined, fieldName: string): Value {
  if (value === undefined || value === null) {
    throw new DomainError("invalid_request", `${fieldName} is required`);
  }
  return value;
}
