import type { ReactElement } from "react";
import { View } from "react-native";

import { QrCard } from "@/components/ui/qr-card";
import { Text } from "@/components/ui/text";
import { formatClaimCode, toClaimPayload } from "@/shared/domain/claim-code";

export function ClaimCard({ claimCode }: { claimCode: string }): ReactElement {
  return (
    <QrCard
      value={toClaimPayload(claimCode)}
      title="Your claim code"
      subtitle="Show it to an organizer to collect"
      className="pb-5"
    >
      <View className="min-h-16 justify-center self-stretch rounded-row bg-surfaceInverseRaised px-2">
        <Text selectable variant="heading" className="text-center tracking-[1px]">
          {formatClaimCode(claimCode)}
        </Text>
      </View>
    </QrCard>
  );
}
