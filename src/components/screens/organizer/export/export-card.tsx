import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { type ExportKind, type ExportSize } from "@/shared/api/exports.queries";
import type { Hunt } from "@/shared/api/types";
import { formatFileSize } from "@/shared/domain/format-file-size";
import { formatCount } from "@/shared/domain/format-number";

import { exportFormats } from "./export-formats";
import { useExport } from "./use-export";

/** The total is an estimate, so the bar stops short until the download ends. */
const MAX_ESTIMATED_PROGRESS = 0.97;

interface ExportCardProps {
  hunt: Hunt;
  kind: ExportKind;
  size: ExportSize;
}

export function ExportCard({ hunt, kind, size }: ExportCardProps): ReactElement {
  const { state, startExport, cancelExport, shareFile } = useExport(hunt, kind);
  const { title, description, illustration, itemName, emptyText, extension } = exportFormats[kind];
  const { itemCount, estimatedBytes } = size;
  const name = title.toLowerCase();
  const detailParts = [
    extension.toUpperCase(),
    formatCount(itemCount, itemName),
    formatFileSize(estimatedBytes),
  ];

  return (
    <Card className="gap-4 rounded-card p-5">
      <View className="flex-row items-center gap-4">
        <Illustration name={illustration} size={60} />
        <View className="flex-1 gap-1">
          <Text variant="heading">{title}</Text>
          <Text variant="detail" tone="secondary">
            {description}
          </Text>
          <Text variant="detailStrong" tone="accent">
            {itemCount === 0 ? emptyText : detailParts.join(" · ")}
          </Text>
        </View>
      </View>
      {state.status === "failed" && <Notice tone="danger" message={state.message} />}
      {state.status === "downloading" && (
        <View className="flex-row items-center gap-4">
          <View className="flex-1 gap-2">
            <Text variant="detail" tone="secondary">
              {state.byteCount === 0
                ? "Preparing…"
                : `${formatFileSize(state.byteCount)} downloaded`}
            </Text>
            <ProgressBar
              label={`Downloading ${name}`}
              progress={Math.min(state.byteCount / estimatedBytes, MAX_ESTIMATED_PROGRESS)}
            />
          </View>
          <Button
            label="Cancel"
            accessibilityLabel={`Cancel ${name}`}
            variant="secondary"
            size="small"
            onPress={cancelExport}
          />
        </View>
      )}
      {state.status === "downloaded" && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Export again"
            accessibilityLabel={`Export ${name} again`}
            variant="secondary"
            size="small"
            className="min-w-[48%] grow"
            onPress={startExport}
          />
          <Button
            label="Share"
            accessibilityLabel={`Share ${name}`}
            icon={Share}
            size="small"
            className="min-w-[48%] grow"
            onPress={() => shareFile(state.uri)}
          />
        </View>
      )}
      {(state.status === "idle" || state.status === "failed") && (
        <Button
          label="Export"
          accessibilityLabel={`Export ${name}`}
          icon={Download}
          size="small"
          isDisabled={itemCount === 0}
          onPress={startExport}
        />
      )}
    </Card>
  );
}
