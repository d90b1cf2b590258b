import PackageCheck from "lucide-react-native/icons/package-check";
import Undo from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useEditorAction } from "@/components/screens/editor/common/use-editor-action";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice, type NoticeContent } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonList } from "@/components/ui/skeleton";
import { getQueryData } from "@/components/widgets/query/query-content";
import { RewardImage } from "@/components/widgets/reward/reward-image";
import { hasErrorCode, isRefusal } from "@/shared/api/api-error";
import { getErrorMessage } from "@/shared/api/error-messages";
import {
  type Prize,
  useCollectPrize,
  usePrize,
  useUndoCollection,
} from "@/shared/api/prizes.queries";
import type { Hunt } from "@/shared/api/types";
import { formatDateTime } from "@/shared/domain/format-time";
import { formatRewardCondition, getGrantStatus } from "@/shared/domain/reward-status";
import { useDevice } from "@/shared/providers/device.provider";
import { getVocabulary } from "@/shared/domain/vocabulary";

import { PrizeHolder } from "./prize-card";

interface PrizeSheetProps {
  hunt: Hunt;
  claimCode: string;
  onClose: () => void;
}

/** Looks a claim code up, and lets the organizer mark its prize collected or undo that. */
export function PrizeSheet(props: PrizeSheetProps): ReactElement {
  const { hunt, claimCode, onClose } = props;
  const query = usePrize({ huntId: hunt.id, claimCode });
  const prize = query.isFetchedAfterMount ? getQueryData(query) : undefined;

  function renderContent(): ReactElement {
    if (prize) return <PrizeDetails {...props} prize={prize} />;
    if (!query.error) return <SkeletonList rowCount={3} rowClassName="h-20 bg-surfaceRaised" />;
    return (
      <>
        <Notice tone="danger" message={getErrorMessage(query.error, getVocabulary(hunt))} />
        {isRefusal(query.error) ? (
          <Button label="Done" variant="secondary" onPress={onClose} />
        ) : (
          <Button label="Try again" onPress={() => query.refetch()} />
        )}
      </>
    );
  }

  const fallbackTitle = isRefusal(query.error) ? "Nothing to hand out" : "Checking the code";
  return (
    <Sheet
      isOpen
      title={prize?.reward.name ?? fallbackTitle}
      message={prize && formatRewardCondition(prize.reward)}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}

function getNotice(hunt: Hunt, prize: Prize, isCollectedHere: boolean): NoticeContent | undefined {
  if (prize.collectedAt !== null) {
    const time = formatDateTime(prize.collectedAt);
    return isCollectedHere
      ? { tone: "success", title: "Marked as collected", message: time }
      : { tone: "warning", title: "Already collected", message: `Handed out on ${time}.` };
  }
  if (getGrantStatus(prize.reward, prize, hunt.winnersStatus) !== "provisional") return undefined;
  return {
    tone: "warning",
    title: "Provisional winner",
    message: "Late uploads can still change the ranks. Once collected, this prize stays theirs.",
  };
}

function PrizeDetails({
  hunt,
  claimCode,
  prize: latestPrize,
  onClose,
}: PrizeSheetProps & { prize: Prize }): ReactElement {
  const { haptics } = useDevice();
  const action = useEditorAction();
  const collectMutation = useCollectPrize({ huntId: hunt.id, claimCode });
  const undoMutation = useUndoCollection({ huntId: hunt.id, claimCode });
  const [isCollectedHere, setIsCollectedHere] = useState(false);
  // A mutation settles only after the refetch, so the prize is held as it was until then.
  const [settledPrize, setSettledPrize] = useState(latestPrize);
  if (!action.isRunning && settledPrize !== latestPrize) setSettledPrize(latestPrize);
  const prize = action.isRunning ? settledPrize : latestPrize;
  const notice = getNotice(hunt, prize, isCollectedHere);

  async function collectPrize(): Promise<void> {
    try {
      await collectMutation.mutateAsync();
      haptics.playSuccess();
      setIsCollectedHere(true);
    } catch (error) {
      haptics.playError();
      // The refetched prize says when it was collected.
      if (!hasErrorCode(error, "prize_already_collected")) throw error;
    }
  }

  async function undoCollection(): Promise<void> {
    await undoMutation.mutateAsync();
    setIsCollectedHere(false);
  }

  return (
    <>
      <View className="items-center">
        <RewardImage reward={prize.reward} size={120} />
      </View>
      <Card className="bg-surfaceRaised p-3">
        <PrizeHolder prize={prize} />
      </Card>
      {notice && <Notice {...notice} />}
      {action.errorMessage && <Notice tone="danger" message={action.errorMessage} />}
      {prize.collectedAt === null ? (
        <Button
          label="Mark as collected"
          icon={PackageCheck}
          onPress={() => action.runAction(collectPrize)}
        />
      ) : (
        <View className="gap-2">
          <Button
            label="Undo collection"
            icon={Undo}
            variant="secondary"
            onPress={() => action.runAction(undoCollection)}
          />
          <Button label="Done" onPress={onClose} />
        </View>
      )}
    </>
  );
}
