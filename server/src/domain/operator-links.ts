/** The pages of whoever runs this server. Each is null unless it is configured. */
export interface OperatorLinks {
  termsUrl: string | null;
  privacyUrl: string | null;
  contactUrl: string | null;
}

/** Where an invitation's page sends people to install the app. Each is null unless it is configured. */
export interface StoreLinks {
  appStoreUrl: string | null;
  playStoreUrl: string | null;
}
