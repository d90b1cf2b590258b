/** The operating system's connectivity signal. It is a hint to retry, and never blocks a request. */
export interface Network {
  /** Returns a function that removes `listener`. */
  onConnectivityChange: (listener: (isConnected: boolean) => void) => () => void;
}
