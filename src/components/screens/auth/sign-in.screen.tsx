import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ContourBackground } from "@/components/ui/contour-background";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/shared/api/error-messages";
import { useSession } from "@/shared/hooks/use-session";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { gradients } from "@/shared/theme/tokens";

import { LostAccess } from "./lost-access";
import { SignInArtwork } from "./sign-in-artwork";

const EXPIRED_MESSAGE = "You’ve been signed out. Sign in again to pick up where you left off.";

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">): ReactElement {
  const signIn = useSession((state) => state.signIn);
  const forgetAccount = useSession((state) => state.forgetAccount);
  const rememberedUser = useSession((state) => state.rememberedUser);
  const signOutReason = useSession((state) => state.signOutReason);
  const [requestError, setRequestError] = useState<string | null>(null);
  const errorMessage = requestError ?? (signOutReason === "expired" ? EXPIRED_MESSAGE : null);
  const signInLabel = rememberedUser ? `Continue as ${rememberedUser.displayName}` : "Sign in";

  async function handleSignIn(): Promise<void> {
    try {
      await signIn();
    } catch (error) {
      setRequestError(getErrorMessage(error));
    }
  }

  async function startNewAccount(): Promise<void> {
    await forgetAccount();
    await handleSignIn();
  }

  if (signOutReason === "deviceRevoked" || signOutReason === "accountNotFound") {
    return <LostAccess reason={signOutReason} onStartNewAccount={startNewAccount} />;
  }

  return (
    <Screen
      background={
        <View className="absolute inset-x-0 top-0 h-[66%]">
          <ContourBackground seed="waypost" gradient={gradients.violet} hasFade />
        </View>
      }
      footer={
        <View className="gap-3">
          {errorMessage ? (
            <Notice tone="danger" message={errorMessage} />
          ) : (
            <Text variant="detail" tone="secondary" className="text-center">
              One tap. No password to remember.
            </Text>
          )}
          <View className="gap-1">
            <Button label={errorMessage ? "Try again" : signInLabel} onPress={handleSignIn} />
            <Button
              label="Restore an account"
              variant="link"
              size="small"
              onPress={() => navigation.navigate("RestoreAccount")}
            />
          </View>
        </View>
      }
    >
      <SignInArtwork />
      <View className="gap-2 pb-[6%] pt-[8%]">
        <Text role="heading" variant="display" className="text-center text-[42px] leading-[54px]">
          Waypost
        </Text>
        <Text tone="secondary" className="text-center">
          Scavenger hunts and guided tours.{"\n"}Step outside, the game is on.
        </Text>
      </View>
    </Screen>
  );
}
