import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from "react";

import { type AppServices, createAppServices } from "@/shared/services/app-services";

import { useDevice } from "./device.provider";

const AppServicesContext = createContext<AppServices | null>(null);

interface AppServicesProviderProps {
  apiUrl: string;
  children: ReactNode;
}

/** Renders `children` once the stored session and clock have been read from the phone. */
export function AppServicesProvider({
  apiUrl,
  children,
}: AppServicesProviderProps): ReactElement | null {
  const device = useDevice();
  const [services] = useState(() => createAppServices(apiUrl, device));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const { clock, sessionStore } = services;
    void Promise.all([clock.restore(), sessionStore.getState().restoreSession()]).then(() =>
      setIsRestored(true),
    );
  }, [services]);

  return isRestored ? <AppServicesContext value={services}>{children}</AppServicesContext> : null;
}

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error("useAppServices requires an AppServicesProvider ancestor");
  return services;
}
