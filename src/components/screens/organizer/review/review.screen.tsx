import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { ReportList } from "@/components/widgets/moderation/report-list";
import { useOpenReportCount } from "@/shared/api/moderation.queries";
import type { Hunt } from "@/shared/api/types";
import { formatNumber } from "@/shared/domain/format-number";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";

import { CompletionFeed } from "./completion-feed";
import { ReviewFilters, type ReviewSelection } from "./review-filters";

type ReviewProps = RootScreenProps<"Review">;

const TITLE = "Review";

export function ReviewScreen({ route }: ReviewProps): ReactElement {
  const { huntId } = route.params;
  return (
    <EditorGate key={huntId} huntId={huntId} title={TITLE}>
      {(hunt) => <Review hunt={hunt} params={route.params} />}
    </EditorGate>
  );
}

function Review({
  hunt,
  params,
}: {
  hunt: Hunt;
  params: ReviewProps["route"]["params"];
}): ReactElement {
  const words = getVocabulary(hunt);
  const navigation = useNavigation<ReviewProps["navigation"]>();
  const reportCount = useOpenReportCount(hunt);
  const { tab = "completions", filter, taskId } = params;
  const [selection, setSelection] = useState<ReviewSelection>({ filter, taskId });
  const criteria = {
    filter: selection.filter,
    taskId: selection.taskId,
    competitorId: selection.competitor?.id,
  };

  return (
    <Screen
      title={TITLE}
      layout="fill"
      left={useBackButton()}
      right={
        hunt.status === "launched" && (
          <IconButton
            icon={Plus}
            label={`Credit a ${words.task}`}
            onPress={() => navigation.navigate("CreditTask", { huntId: hunt.id })}
          />
        )
      }
    >
      <View className="pb-3">
        <SegmentedTabs
          options={[
            { value: "completions", label: "Completions" },
            {
              value: "reports",
              label: reportCount > 0 ? `Reports · ${formatNumber(reportCount)}` : "Reports",
            },
          ]}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </View>
      {tab === "reports" ? (
        <ReportList huntId={hunt.id} />
      ) : (
        <>
          <ReviewFilters hunt={hunt} selection={selection} onChange={setSelection} />
          <CompletionFeed key={JSON.stringify(criteria)} hunt={hunt} criteria={criteria} />
        </>
      )}
    </Screen>
  );
}
