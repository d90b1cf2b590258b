import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";
import { ReportList } from "@/components/widgets/moderation/report-list";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";

export function ReportsScreen({ route }: RootScreenProps<"Reports">): ReactElement {
  return (
    <Screen title="Reports" left={useBackButton()} layout="fill">
      <ReportList huntId={route.params.huntId} />
    </Screen>
  );
}
