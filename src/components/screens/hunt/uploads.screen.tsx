import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { HeldUploadCard } from "@/components/widgets/outbox/held-upload-card";
import { UploadCard } from "@/components/widgets/outbox/upload-card";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { isHeld } from "@/shared/outbox/outbox-entry";
import { useOutboxEntries } from "@/shared/outbox/use-outbox";
import { useUserServices } from "@/shared/providers/user-services.provider";

export function UploadsScreen(): ReactElement {
  const { outbox } = useUserServices();
  const entries = useOutboxEntries();
  return (
    <Screen layout="fill" title="Uploads" left={useBackButton()}>
      {entries.length === 0 ? (
        <EmptyState
          illustration="rocket"
          title="Everything is sent"
          message="Whatever you do without a connection waits here until you’re back online."
        />
      ) : (
        <PagedList
          data={entries}
          keyExtractor={(entry) => entry.clientId}
          renderItem={({ item }) =>
            isHeld(item) ? <HeldUploadCard entry={item} /> : <UploadCard entry={item} />
          }
          onRefresh={() => outbox.flush()}
          ListHeaderComponent={
            <Text variant="detail" tone="secondary" className="px-4 pb-5 text-center">
              Waiting uploads are saved on this phone and send themselves while Waypost is open.
            </Text>
          }
        />
      )}
    </Screen>
  );
}
