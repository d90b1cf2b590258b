import { formatNumber } from "@/shared/domain/format-number";
import { capitalizeText, DEFAULT_VOCABULARY, type Vocabulary } from "@/shared/domain/vocabulary";

import { ApiError, NetworkError } from "./api-error";
import { API_LIMITS } from "./limits.generated";
import type { ErrorCode } from "./types";

const FALLBACK_MESSAGE = "Something went wrong. Please try again.";

const NETWORK_MESSAGES: Record<NetworkError["reason"], string> = {
  unreachable: "We can’t reach Waypost. Check your connection and try again.",
  timeout: "Waypost is taking too long to answer. Check your connection and try again.",
};

function getCodeMessages(words: Vocabulary): Record<ErrorCode, string> {
  return {
    invalid_request: "Some of the details aren’t valid. Check them and try again.",
    unauthenticated: "You’ve been signed out. Sign in again to continue.",
    forbidden: "You don’t have permission to do that.",
    not_found: "This is no longer available. It may have been deleted.",
    request_too_large: "That’s too much to send at once. Shorten it and try again.",
    rate_limited: "Too many attempts. Wait a moment and try again.",
    internal_error: "Something went wrong on our side. Please try again.",
    service_unavailable: "Waypost is very busy right now. Try again in a moment.",

    device_revoked: "This phone was removed from the account.",
    account_not_found: "The account on this phone no longer exists.",
    unknown_recovery_code: "No account has this recovery code. Check it and try again.",

    no_tasks: `Add at least one ${words.task}`,
    invalid_time_window: "The end must be after the start.",
    hunt_not_launched: `This ${words.hunt} hasn’t been launched yet. Check with your organizer.`,
    hunt_not_started: `This ${words.hunt} hasn’t started yet.`,
    hunt_already_started: `This ${words.hunt} has already started. You can extend it instead.`,
    hunt_not_ended: `This ${words.hunt} is still running. Try again once it has ended.`,
    hunt_ended: `This ${words.hunt} has ended.`,
    hunt_archived: `This ${words.hunt} is archived and can’t be changed.`,
    hunt_has_completions: `${capitalizeText(words.players)} have already completed ${words.tasks}, so this ${words.hunt} can’t return to draft.`,
    team_mode_locked: "Team mode can’t change once someone has joined.",
    announcement_rate_limited: `You can send ${API_LIMITS.announcementsPerWindow} announcements and schedule changes in ${API_LIMITS.announcementWindowMinutes} minutes. Wait a few minutes and try again.`,

    task_limit_reached: `A ${words.hunt} can have up to ${API_LIMITS.tasksPerHunt} ${words.tasks}. Delete one to add another.`,
    prerequisite_cycle: "That task already depends on this one. Choose another.",
    task_locked: "Finish the task before this one to unlock it.",
    task_already_completed: `This ${words.task} is already done.`,
    last_task_required: `A launched ${words.hunt} needs at least one ${words.task}. Add another one first.`,
    reward_limit_reached: `A ${words.hunt} can have up to ${API_LIMITS.rewardsPerHunt} rewards. Delete one to add another.`,

    unknown_join_code: "No hunt has this code. Check it and try again.",
    participant_limit_reached: `This ${words.hunt} is full: it already has ${formatNumber(API_LIMITS.participantsPerHunt)} ${words.players}.`,
    participant_removed: `The organizer has removed you from this ${words.hunt}.`,
    team_name_required: `Pick a team or create one to join this ${words.hunt}.`,
    team_closed: "This team is closed to new members. Pick another one.",
    team_switch_locked: `You can’t switch teams after completing a ${words.task}.`,
    joining_closed: `The organizer has closed this ${words.hunt} to new ${words.players}. Ask them to let you in.`,
    team_full: "That team is full. Pick another one, or ask the organizer to make room.",
    prepared_team_required: "Pick one of the teams that the organizer has set up.",
    team_name_taken: "Another team already has this name.",
    team_not_empty: `This team still has ${words.players}, or ${words.players} who left. Move them first.`,
    team_limit_reached: `You can prepare up to ${formatNumber(API_LIMITS.preparedTeamsPerHunt)} teams.`,
    unknown_invitation_code: "This code is wrong, used or expired. Check it, or ask for a new one.",
    organizer_limit_reached: `A ${words.hunt} can have up to ${API_LIMITS.organizersPerHunt} organizers, counting unused codes.`,

    wrong_answer: "Try again",
    qr_mismatch: `This code belongs to another ${words.task} or ${words.hunt}.`,
    location_out_of_range: "You’re not close enough yet. Move closer and check in again.",
    completion_held: `The ${words.hunt} had already been ended. An organizer may still credit this.`,
    completion_deadline_exceeded: `This arrived more than 24 hours after the ${words.hunt} ended.`,

    unknown_claim_code: "No prize has this code. Check it and try again.",
    claim_code_of_other_hunt: `This code is for a prize in another ${words.hunt}.`,
    prize_withdrawn: `This prize was withdrawn: the ${words.player}’s score or rank no longer earns it.`,
    prize_already_collected: "This prize has already been collected.",

    file_too_large: `This file is over ${API_LIMITS.uploadBytes / 2 ** 20} MB. Choose a smaller one.`,
    invalid_image: "We couldn’t read this image. Choose another one.",
    image_too_many_pixels: "This image is too large. Choose a smaller one.",
    media_not_found: "This image is no longer available. Add it again.",
  };
}

/** For a rule that the app checks before the server does. */
export function getErrorCodeMessage(code: ErrorCode, words = DEFAULT_VOCABULARY): string {
  // A newer server can send a code that this version of the app does not know.
  return getCodeMessages(words)[code] ?? FALLBACK_MESSAGE;
}

/** Returns the text to show the user for any thrown value. */
export function getErrorMessage(error: unknown, words = DEFAULT_VOCABULARY): string {
  if (error instanceof NetworkError) return NETWORK_MESSAGES[error.reason];
  if (error instanceof ApiError && error.code) return getErrorCodeMessage(error.code, words);
  return FALLBACK_MESSAGE;
}
