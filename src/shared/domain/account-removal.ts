import type { User } from "@/shared/api/types";

import { formatCount } from "./format-number";

/** Tells the user what they lose if `user`'s account leaves this phone. */
export function describeAccountRemoval(
  { displayName, hasRecoveryCode }: Pick<User, "displayName" | "hasRecoveryCode">,
  queuedEntryCount: number,
): string {
  const accessWarning = hasRecoveryCode
    ? `You’ll need the recovery code to get back to ${displayName}.`
    : `${displayName} has no recovery code, so this phone will lose its hunts, points and photos for good.`;
  if (queuedEntryCount === 0) return accessWarning;
  return `${accessWarning} ${formatCount(queuedEntryCount, "upload")} still waiting on this phone will be lost.`;
}
