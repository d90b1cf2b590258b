export type AuthParams = {
  SignIn: undefined;
};

export type AccountParams = Record<never, never>;
