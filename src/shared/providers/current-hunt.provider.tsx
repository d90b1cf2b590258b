import { createContext, useContext } from "react";

import type { Hunt } from "@/shared/api/types";

const CurrentHuntContext = createContext<Hunt | null>(null);

export const CurrentHuntProvider = CurrentHuntContext.Provider;

/** The hunt of the enclosing hunt tabs, already loaded and subscribed to. */
export function useCurrentHunt(): Hunt {
  const hunt = useContext(CurrentHuntContext);
  if (!hunt) throw new Error("useCurrentHunt requires a CurrentHuntProvider ancestor");
  return hunt;
}
