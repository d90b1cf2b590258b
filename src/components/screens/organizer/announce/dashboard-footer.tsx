import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import type { Hunt } from "@/shared/api/types";
import { useHuntPhase } from "@/shared/hooks/use-now";

import { DelayStartSheet, EndNowSheet, ExtendSheet } from "./schedule-sheets";

/** Announce, and the schedule action that fits the phase of a launched hunt. */
export function DashboardFooter({ hunt }: { hunt: Hunt }): ReactElement {
  const navigation = useNavigation();
  const phase = useHuntPhase(hunt);
  const [openSheet, setOpenSheet] = useState<"delay" | "extend" | "end" | null>(null);
  const sheetProps = { hunt, onClose: () => setOpenSheet(null) };
  const secondaryProps = { variant: "secondary", className: "min-w-[48%] grow" } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Announce"
        className="min-w-[48%] grow"
        onPress={() => navigation.navigate("Announce", { huntId: hunt.id })}
      />
      {phase === "upcoming" ? (
        <Button {...secondaryProps} label="Delay start" onPress={() => setOpenSheet("delay")} />
      ) : (
        <Button
          {...secondaryProps}
          label={phase === "live" ? "Extend" : "Reopen"}
          onPress={() => setOpenSheet("extend")}
        />
      )}
      {openSheet === "delay" && <DelayStartSheet {...sheetProps} />}
      {openSheet === "extend" && (
        <ExtendSheet {...sheetProps} onEndNow={() => setOpenSheet("end")} />
      )}
      {openSheet === "end" && <EndNowSheet {...sheetProps} />}
    </View>
  );
}
