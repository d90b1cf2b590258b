import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import type { Session } from "@/shared/api/types";
import { startSynchronization } from "@/shared/services/start-synchronization";
import { createUserServices } from "@/shared/services/user-services";
import { selectAccountUser } from "@/shared/stores/session.store";

import { useAppServices } from "./app-services.provider";
import { useDevice } from "./device.provider";
import { PersistedQueryProvider } from "./persisted-query.provider";
import { CurrentUserContext, UserServicesContext } from "./user-services.provider";

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** Runs one session's services. Set `key` to the token, so that a new session gets new ones. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  const device = useDevice();
  const appServices = useAppServices();
  const [services] = useState(() => createUserServices(session, appServices, device));

  useEffect(
    () => startSynchronization(services, appServices, device.network),
    [services, appServices, device.network],
  );

  // When the account leaves the phone, the persister's pending write must not store its cache again.
  const userId = session.user.id;
  useEffect(
    () =>
      appServices.sessionStore.subscribe((state) => {
        if (selectAccountUser(state)?.id !== userId) services.queryClient.clear();
      }),
    [appServices, services, userId],
  );

  return (
    <UserServicesContext value={services}>
      <CurrentUserContext value={session.user}>
        <PersistedQueryProvider queryClient={services.queryClient} userId={userId}>
          {children}
        </PersistedQueryProvider>
      </CurrentUserContext>
    </UserServicesContext>
  );
}
