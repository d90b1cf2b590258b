import type { ComponentProps, ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { getQueryData, QueryFallback } from "@/components/widgets/query/query-content";
import { useHunt } from "@/shared/api/hunts.queries";
import type { Hunt } from "@/shared/api/types";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { VocabularyProvider } from "@/shared/providers/vocabulary.provider";
import { useHuntSubscription } from "@/shared/realtime/use-hunt-subscription";

interface EditorGateProps {
  huntId: string;
  /** The header of the loading and error states. */
  title: string;
  children: (hunt: Hunt) => ReactElement;
}

/** Loads a hunt, keeps it live, and renders `children` if the user organizes it. */
export function EditorGate({ huntId, title, children }: EditorGateProps): ReactElement {
  const backButton = useBackButton();
  const huntQuery = useHunt(huntId);
  useHuntSubscription(huntId);

  const hunt = getQueryData(huntQuery);
  if (hunt?.isOrganizer) {
    return <VocabularyProvider value={getVocabulary(hunt)}>{children(hunt)}</VocabularyProvider>;
  }
  return (
    <Screen title={title} left={backButton}>
      {hunt ? (
        <EmptyState
          illustration="lock"
          title="For organizers only"
          message={`Ask this ${getVocabulary(hunt).hunt}’s organizer if something needs changing.`}
        />
      ) : (
        <QueryFallback query={huntQuery} />
      )}
    </Screen>
  );
}

interface MissingItemScreenProps {
  title: string;
  /** The query of the list that should hold the item. */
  query: ComponentProps<typeof QueryFallback>["query"];
}

/** Replaces the editor of a task or reward while its list loads, or once it has been deleted. */
export function MissingItemScreen({ title, query }: MissingItemScreenProps): ReactElement {
  return (
    <Screen title={title} left={useBackButton()}>
      {getQueryData(query) ? (
        <EmptyState
          illustration="magnifier"
          title="No longer here"
          message="This has been deleted. Go back to see the others."
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
