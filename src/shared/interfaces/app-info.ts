export interface AppInfo {
  /** What the system calls this phone, such as `Pixel 9`. iOS reports only `iPhone` or `iPad`. */
  deviceName: string | null;
  version: string | null;
}
