export interface SystemSettings {
  /** Opens the app's page, where a denied permission can be granted. */
  openAppSettings: () => Promise<void>;
  /** Opens the location switch on Android. iOS has no public link to it and opens the app's page. */
  openLocationSettings: () => Promise<void>;
}
