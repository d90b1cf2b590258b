import { SignInScreen } from "@/components/screens/auth/sign-in.screen";

import { restoreAccountRoute } from "./account.routes";
import { defineRoute, type StackRoute } from "./root-stack";

/** The screens of a signed-out user. The first one opens by default. */
export const authRoutes: StackRoute[] = [
  defineRoute("SignIn", "sign-in", SignInScreen),
  restoreAccountRoute,
];
