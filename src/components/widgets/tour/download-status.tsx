import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { NetworkError } from "@/shared/api/api-error";
import type { Hunt, Task } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { useTourDownload } from "@/shared/offline/use-tour-download";

function getAdvice(error: Error): string {
  if (error instanceof NetworkError) return "Find a connection and try again before you set off.";
  return "It couldn’t be saved. Check your phone’s free space and try again.";
}

/** Downloads a joined tour, and says whether it works without a connection. */
export function DownloadStatus({ hunt, tasks }: { hunt: Hunt; tasks: Task[] }): ReactElement {
  const download = useTourDownload(hunt, tasks);
  if (download.status === "failed") {
    return (
      <Notice
        tone="warning"
        icon={CloudDownload}
        title="Tour not fully downloaded"
        message={getAdvice(download.error)}
      >
        <Button label="Retry download" size="small" variant="secondary" onPress={download.retry} />
      </Notice>
    );
  }

  const isReady = download.status === "ready";
  return (
    <Card className="min-h-16 flex-row items-center gap-3 p-3 pr-4">
      <IconTile
        icon={isReady ? CircleCheck : CloudDownload}
        tone={isReady ? "success" : "accent"}
        size={40}
      />
      <View className="flex-1">
        <Text aria-live="polite" variant="detailStrong">
          {isReady ? "Ready offline" : "Downloading the tour…"}
        </Text>
        {isReady ? (
          <Text variant="detail" tone="secondary">
            {formatCount(tasks.length, "stop")} saved on this phone
          </Text>
        ) : (
          <ProgressBar
            label="Tour download"
            progress={download.storedCount / download.totalCount}
            className="my-[7px]"
          />
        )}
      </View>
    </Card>
  );
}
