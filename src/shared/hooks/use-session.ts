import { useStore } from "zustand";

import { useAppServices } from "@/shared/providers/app-services.provider";
import type { SessionState } from "@/shared/stores/session.store";

export function useSession<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useAppServices().sessionStore, selectValue);
}
