import { useStore } from "zustand";

import { useAppServices } from "@/shared/providers/app-services.provider";

/** For banners and explanations. Never use it to skip a request: the request is the real test. */
export function useIsOffline(): boolean {
  return useStore(useAppServices().connectionStore, (state) => state.isOffline);
}
