import { useNavigation } from "@react-navigation/native";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { SkeletonList } from "@/components/ui/skeleton";
import { StatusPill } from "@/components/ui/status-pill";
import { Text } from "@/components/ui/text";
import { MediaImage } from "@/components/widgets/media/media-image";
import { RelativeTime } from "@/components/widgets/photo/relative-time";
import { QueryContent } from "@/components/widgets/query/query-content";
import { QueryOfflineBanner } from "@/components/widgets/query/query-offline-banner";
import { type Report, useReports } from "@/shared/api/moderation.queries";
import { getPagingProps } from "@/shared/api/paging";
import { formatCount } from "@/shared/domain/format-number";
import { type ContentReference, REPORT_REASON_LABELS } from "@/shared/domain/photos";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";
import { useHuntSubscription } from "@/shared/realtime/use-hunt-subscription";
import { radii } from "@/shared/theme/tokens";

import { useContentActions } from "./use-content-actions";

const THUMBNAIL_STYLE = { width: 76, height: 88, borderRadius: radii.tile };

/** A hunt's open reports, live, for an organizer. It fills a `Screen` whose layout is `fill`. */
export function ReportList({ huntId }: { huntId: string }): ReactElement {
  const words = useVocabulary();
  useHuntSubscription(huntId);
  const query = useReports(huntId);
  return (
    <QueryContent
      query={query}
      skeleton={<SkeletonList rowCount={3} rowClassName="h-48" className="px-gutter" />}
    >
      {(reports) => (
        <>
          <QueryOfflineBanner query={query} className="mx-gutter mb-2" />
          <PagedList
            data={reports}
            renderItem={({ item }) => <ReportCard key={item.id} huntId={huntId} report={item} />}
            keyExtractor={({ id }) => id}
            gap={12}
            ListEmptyComponent={
              <EmptyState
                illustration="magnifier"
                title="All clear"
                message={`Photos and comments that ${words.players} report will appear here.`}
                className="px-0 pt-[35%]"
              />
            }
            {...getPagingProps(query)}
          />
        </>
      )}
    </QueryContent>
  );
}

function ReportCard({ huntId, report }: { huntId: string; report: Report }): ReactElement {
  const navigation = useNavigation();
  const { setHidden, dismissReport } = useContentActions(huntId);
  const { photoId, commentId } = report;
  const content: ContentReference = commentId
    ? { type: "comment", id: commentId }
    : { type: "photo", id: photoId };

  return (
    <Card className="gap-3 p-3">
      <Pressable
        role="button"
        accessibilityHint="Opens the photo"
        onPress={() => navigation.navigate("PhotoDetail", { huntId, photoId })}
        className="flex-row gap-3.5 active:opacity-70"
      >
        <MediaImage
          mediaKey={report.storageKey}
          size="thumbnail"
          thumbhash={report.thumbhash}
          style={THUMBNAIL_STYLE}
        />
        <View className="flex-1 justify-center gap-0.5">
          <Text variant="bodyStrong" numberOfLines={2}>
            {commentId ? "Comment" : "Photo"} by {report.author.displayName}
          </Text>
          {report.text ? <Text variant="detail">“{report.text}”</Text> : null}
          <Text variant="detail" tone="secondary">
            {formatCount(report.reportCount, "report")} · <RelativeTime time={report.createdAt} />
          </Text>
        </View>
      </Pressable>
      <View className="flex-row flex-wrap gap-1.5">
        {report.reasons.map((reason) => (
          <StatusPill
            key={reason}
            label={REPORT_REASON_LABELS[reason]}
            icon={Flag}
            tone="warning"
            variant="tinted"
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Dismiss"
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => dismissReport(report.id)}
        />
        <Button
          label="Hide"
          accessibilityLabel={`Hide ${content.type}`}
          icon={EyeOff}
          size="small"
          className="grow"
          onPress={() => setHidden(content, true)}
        />
      </View>
    </Card>
  );
}
