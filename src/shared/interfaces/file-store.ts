/** Storage for values too large for AsyncStorage, whose space it does not use. Keys match `[\w.-]+`. */
export interface FileStore {
  getItem: (key: string) => Promise<string | null>;
  /** A failed write leaves the earlier value in place. */
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
