import { AppState, type AppStateStatus } from "react-native";

/** Starts in the foreground. Returns a function that changes the state and tells its listeners. */
export function mockAppState(): (appState: AppStateStatus) => void {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });

  return (appState) => {
    AppState.currentState = appState;
    listeners.forEach((listener) => listener(appState));
  };
}
