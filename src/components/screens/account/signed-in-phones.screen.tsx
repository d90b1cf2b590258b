import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm.provider";
import { IconTile } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { useToastAction } from "@/components/widgets/query/use-toast-action";
import {
  type SignedInDevice,
  useRevokeDevice,
  useSignedInDevices,
} from "@/shared/api/account.queries";
import { getPagingProps } from "@/shared/api/paging";
import { MINUTE_MS } from "@/shared/domain/duration";
import { formatDate, formatRelativeTime } from "@/shared/domain/format-time";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useNow } from "@/shared/hooks/use-now";

export function SignedInPhonesScreen(): ReactElement {
  const devicesQuery = useSignedInDevices();
  return (
    <Screen title="Signed-in phones" left={useBackButton()} layout="fill">
      <QueryOfflineBanner query={devicesQuery} className="mx-gutter mb-2" />
      <QueryContent
        query={devicesQuery}
        skeleton={<SkeletonList rowCount={2} className="gap-2 px-gutter pt-2" />}
      >
        {(devices) => (
          <PagedList
            {...getPagingProps(devicesQuery)}
            data={[...devices].sort(
              (first, second) => Number(second.isCurrent) - Number(first.isCurrent),
            )}
            keyExtractor={(device) => device.id}
            renderItem={({ item }) => <PhoneRow device={item} />}
            ListFooterComponent={
              <Text variant="detail" tone="secondary" className="px-4 pt-4 text-center">
                {devices.length === 1
                  ? "Only this phone uses your account. To add another, restore your account there with your recovery code."
                  : "Don’t recognize a phone? Remove it, then replace your recovery code."}
              </Text>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function PhoneRow({ device }: { device: SignedInDevice }): ReactElement {
  const now = useNow(MINUTE_MS);
  const confirm = useConfirm();
  const runAction = useToastAction();
  const revokeDevice = useRevokeDevice();
  const name = device.name ?? "Phone";
  const lastUse = device.isCurrent
    ? "This phone"
    : `Last used: ${formatRelativeTime(device.lastUsedAt, now)}`;

  async function removePhone(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: "It’s signed out at once, and can only get back in with your recovery code.",
      illustration: "lock",
      confirmLabel: "Remove phone",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(revokeDevice.mutateAsync(device.id), `${name} was removed`);
  }

  return (
    <ListGroup className="py-1">
      <ListRow
        label={name}
        description={`${lastUse}\nAdded ${formatDate(device.createdAt)}`}
        left={<IconTile icon={Smartphone} tone={device.isCurrent ? "success" : "accent"} />}
        right={
          !device.isCurrent && (
            <Button
              label="Remove"
              accessibilityLabel={`Remove ${name}`}
              variant="secondary"
              size="small"
              onPress={removePhone}
            />
          )
        }
      />
    </ListGroup>
  );
}
