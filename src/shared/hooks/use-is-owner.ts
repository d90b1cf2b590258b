import type { Hunt } from "@/shared/api/types";
import { useCurrentUser } from "@/shared/providers/user-services.provider";

/** Only the owner deletes a hunt, transfers it and manages its co-organizers. */
export function useIsOwner({ ownerId }: Pick<Hunt, "ownerId">): boolean {
  return useCurrentUser().id === ownerId;
}
