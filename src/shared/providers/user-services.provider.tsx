import { createContext, useContext } from "react";

import type { User } from "@/shared/api/types";
import type { UserServices } from "@/shared/services/user-services";

export const UserServicesContext = createContext<UserServices | null>(null);

export const CurrentUserContext = createContext<User | null>(null);

export function useUserServices(): UserServices {
  const services = useContext(UserServicesContext);
  if (!services) throw new Error("useUserServices requires a SessionProvider ancestor");
  return services;
}

/** The signed-in user. To change it, call the session store's `updateUser`. */
export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (!user) throw new Error("useCurrentUser requires a SessionProvider ancestor");
  return user;
}
