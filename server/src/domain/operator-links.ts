/** The pages of whoever runs this server. Each is null unless it is configured. */
export interface OperatorLinks {
  termsUrl: string | null;
  privacyUrl: string | null;
  contactUrl: string | null;
}
