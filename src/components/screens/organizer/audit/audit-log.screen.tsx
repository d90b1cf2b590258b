import type { ReactElement } from "react";
import { View } from "react-native";

import { EditorGate } from "@/components/screens/editor/common/editor-gate";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconTile } from "@/components/ui/icon";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { type AuditEntry, useAuditLog } from "@/shared/api/audit-log.queries";
import { getPagingProps } from "@/shared/api/paging";
import { formatDateTime } from "@/shared/domain/format-time";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

import { auditWordings, formatAuditEntry } from "./audit-wordings";

const TITLE = "Audit log";

export function AuditLogScreen({ route }: RootScreenProps<"AuditLog">): ReactElement {
  return (
    <EditorGate huntId={route.params.huntId} title={TITLE}>
      {(hunt) => <AuditLog huntId={hunt.id} />}
    </EditorGate>
  );
}

function AuditLog({ huntId }: { huntId: string }): ReactElement {
  const query = useAuditLog(huntId);
  return (
    <Screen title={TITLE} subtitle="Only organizers see this" left={useBackButton()} layout="fill">
      <QueryOfflineBanner query={query} className="mx-gutter mb-2" />
      <QueryContent query={query} skeleton={<SkeletonList className="px-gutter" />}>
        {(entries) => (
          <PagedList
            data={entries}
            renderItem={({ item }) => <AuditRow entry={item} />}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={
              <EmptyState
                illustration="memo"
                title="Nothing recorded yet"
                message="When an organizer changes a score or moderates, it’s listed here."
                className="px-0 pt-[35%]"
              />
            }
            {...getPagingProps(query)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const words = useVocabulary();
  const { icon, tone } = auditWordings[entry.action];
  return (
    <Card className="flex-row gap-3 p-3">
      <IconTile icon={icon} tone={tone} size={44} />
      <View accessible className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{formatAuditEntry(entry, words)}</Text>
        {entry.reason ? <Text variant="detail">Reason: {entry.reason}</Text> : null}
        <Text variant="detail" tone="secondary">
          {entry.actorName ?? "A former organizer"} · {formatDateTime(entry.createdAt)}
        </Text>
      </View>
    </Card>
  );
}
