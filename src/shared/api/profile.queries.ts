import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useSession } from "@/shared/hooks/use-session";
import { useUserServices } from "@/shared/providers/user-services.provider";

import { getData } from "./client";
import { createRequiredTextSchema } from "./field-schemas";
import { REQUEST_LIMITS } from "./limits.generated";
import type { Schemas, User } from "./types";

const PROFILE_KEY = ["profile"] as const;

export const DISPLAY_NAME_LIMITS = REQUEST_LIMITS.updateMe.displayName;

export const displayNameSchema = createRequiredTextSchema(DISPLAY_NAME_LIMITS, "Enter a name");

/** Brings changes from other phones into the session. To read the user, call `useCurrentUser`. */
export function useProfile(): UseQueryResult<User> {
  const { api } = useUserServices();
  const updateUser = useSession((state) => state.updateUser);
  return useQuery({
    queryKey: PROFILE_KEY,
    async queryFn({ signal }) {
      const user = await getData(api.GET("/me"));
      if (!signal.aborted) await updateUser(user);
      return user;
    },
    meta: { persistence: "none" },
  });
}

/** Returns a function that writes a changed user to the session. */
export function useStoreProfile(): (user: User) => Promise<void> {
  const { queryClient } = useUserServices();
  const updateUser = useSession((state) => state.updateUser);
  return async (user) => {
    // A request in flight may predate `user`.
    await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
    queryClient.setQueryData(PROFILE_KEY, user);
    await updateUser(user);
  };
}

export function useUpdateProfile(): UseMutationResult<User, Error, Schemas["UpdateUserRequest"]> {
  const { api, queryClient } = useUserServices();
  const storeProfile = useStoreProfile();
  return useMutation({
    mutationFn: (body) => getData(api.PATCH("/me", { body })),
    async onSuccess(user) {
      await storeProfile(user);
      // Cached leaderboards, teams, photos and comments hold the previous name and avatar.
      await queryClient.invalidateQueries({ refetchType: "none" });
    },
  });
}
