import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/shared/providers/user-services.provider";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

/** For the organizer of a launched hunt. It shows until the account has a recovery code. */
export function RecoveryCodeSuggestion(): ReactElement | null {
  const words = useVocabulary();
  const navigation = useNavigation();
  if (useCurrentUser().hasRecoveryCode) return null;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Illustration name="key" size={48} />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">Keep your {words.hunt} safe</Text>
          <Text variant="detail" tone="secondary">
            If you lose this phone, a recovery code gets your {words.hunt} back.
          </Text>
        </View>
      </View>
      <Button
        label="Save a recovery code"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate("RecoveryCode")}
      />
    </Card>
  );
}
