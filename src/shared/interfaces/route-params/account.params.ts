export type AuthParams = {
  SignIn: undefined;
  /** Also opens from Settings. */
  RestoreAccount: undefined;
};

export type AccountParams = {
  Settings: undefined;
  EditProfile: undefined;
  RecoveryCode: undefined;
  SignedInPhones: undefined;
  DeleteAccount: undefined;
};
