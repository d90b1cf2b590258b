import { z } from "zod";

import { getErrorCodeMessage } from "@/shared/api/error-messages";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import type { Hunt } from "@/shared/api/types";
import { getDefaultTimeWindow, getDurationMs } from "@/shared/domain/time-window";

export const HUNT_LIMITS = REQUEST_LIMITS.createHunt;

export const huntFormSchema = z
  .object({
    title: createRequiredTextSchema(HUNT_LIMITS.title, "Enter a title"),
    description: createOptionalTextSchema(HUNT_LIMITS.description),
    startsAt: z.string(),
    endsAt: z.string(),
    teamMode: z.boolean(),
    hasLeaderboard: z.boolean(),
    hasPhotoStream: z.boolean(),
    logoKey: z.string().nullable(),
    backgroundKey: z.string().nullable(),
  })
  .refine((values) => getDurationMs(values) > 0, {
    path: ["endsAt"],
    message: getErrorCodeMessage("invalid_time_window"),
  });

export type HuntFormValues = z.infer<typeof huntFormSchema>;

export function getNewHuntValues(now: number, format: Hunt["format"]): HuntFormValues {
  return {
    title: "",
    description: "",
    ...getDefaultTimeWindow(now, format),
    teamMode: false,
    hasLeaderboard: format === "hunt",
    hasPhotoStream: true,
    logoKey: null,
    backgroundKey: null,
  };
}

export function getHuntValues(hunt: Hunt): HuntFormValues {
  return {
    title: hunt.title,
    description: hunt.description,
    startsAt: hunt.startsAt,
    endsAt: hunt.endsAt,
    teamMode: hunt.teamMode,
    hasLeaderboard: hunt.hasLeaderboard,
    hasPhotoStream: hunt.hasPhotoStream,
    logoKey: hunt.logoKey,
    backgroundKey: hunt.backgroundKey,
  };
}
