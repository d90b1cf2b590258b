import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useUserServices } from "@/shared/providers/user-services.provider";

import type { OutboxEntry, OutboxKind } from "./outbox-entry";

/** Every pending and refused entry, oldest first. */
export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useUserServices().outbox.entryStore, (state) => state.entries);
}

/** A hunt's pending and refused entries of one kind, oldest first. */
export function useHuntOutboxEntries<Kind extends OutboxKind>(
  huntId: string,
  kind: Kind,
): OutboxEntry<Kind>[] {
  const entries = useStore(
    useUserServices().outbox.entryStore,
    useShallow((state) =>
      state.entries.filter((entry) => entry.huntId === huntId && entry.kind === kind),
    ),
  );
  return entries as OutboxEntry<Kind>[];
}

/** Returns a fraction from 0 to 1 while the entry's photo is being uploaded, and otherwise null. */
export function useUploadProgress(clientId: string | undefined): number | null {
  return useStore(useUserServices().outbox.uploadStore, (upload) =>
    upload.clientId === clientId ? upload.fraction : null,
  );
}
