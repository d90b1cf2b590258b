import { DeleteAccountScreen } from "@/components/screens/account/delete-account.screen";
import { EditProfileScreen } from "@/components/screens/account/edit-profile.screen";
import { RecoveryCodeScreen } from "@/components/screens/account/recovery-code.screen";
import { RestoreAccountScreen } from "@/components/screens/account/restore-account.screen";
import { SettingsScreen } from "@/components/screens/account/settings.screen";
import { SignedInPhonesScreen } from "@/components/screens/account/signed-in-phones.screen";

import { defineRoute, type StackRoute } from "./root-stack";

export const restoreAccountRoute = defineRoute("RestoreAccount", "restore", RestoreAccountScreen);

export const accountRoutes: StackRoute[] = [
  defineRoute("Settings", "settings", SettingsScreen),
  defineRoute("EditProfile", "settings/profile", EditProfileScreen),
  defineRoute("RecoveryCode", "settings/recovery-code", RecoveryCodeScreen),
  defineRoute("SignedInPhones", "settings/phones", SignedInPhonesScreen),
  defineRoute("DeleteAccount", "settings/delete-account", DeleteAccountScreen),
  restoreAccountRoute,
];
