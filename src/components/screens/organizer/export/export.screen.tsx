import type { ReactElement } from "react";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { type ExportKind, useExportSizes } from "@/shared/api/exports.queries";
import type { Hunt } from "@/shared/api/types";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";

import { ExportCard } from "./export-card";

const EXPORT_KINDS: ExportKind[] = ["results", "completions", "photos"];

export function ExportScreen({ route }: RootScreenProps<"Export">): ReactElement {
  const { huntId } = route.params;
  return (
    <EditorGate key={huntId} huntId={huntId} title="Export">
      {(hunt) => <HuntExports hunt={hunt} />}
    </EditorGate>
  );
}

function HuntExports({ hunt }: { hunt: Hunt }): ReactElement {
  const query = useExportSizes(hunt.id);
  return (
    <Screen
      title="Export"
      left={useBackButton()}
      contentClassName="gap-3"
      onRefresh={() => query.refetch()}
    >
      <QueryOfflineBanner query={query} />
      <QueryContent
        query={query}
        skeleton={<SkeletonList rowCount={3} rowClassName="h-48 rounded-card" />}
      >
        {(sizes) => (
          <>
            {EXPORT_KINDS.map((kind) => (
              <ExportCard key={kind} hunt={hunt} kind={kind} size={sizes[kind]} />
            ))}
            <Text variant="detail" tone="secondary" className="px-4 text-center">
              Sizes are estimates. Stay on this screen until the share sheet opens.
            </Text>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
