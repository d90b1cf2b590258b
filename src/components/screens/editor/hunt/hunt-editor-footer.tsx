import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import type { Hunt } from "@/shared/api/types";

import { EditorNotice } from "../common/editor-notice";

interface HuntEditorFooterProps {
  hunt?: Hunt;
  errorMessage: string | null;
  hasChanges: boolean;
  isUploading: boolean;
  onSave: () => Promise<void>;
  onLaunch: () => Promise<void>;
}

export function HuntEditorFooter({
  hunt,
  errorMessage,
  hasChanges,
  isUploading,
  onSave,
  onLaunch,
}: HuntEditorFooterProps): ReactElement {
  const isDraft = !hunt || hunt.status === "draft";
  return (
    <>
      <EditorNotice errorMessage={errorMessage} />
      <View className="flex-row flex-wrap gap-2">
        {(hasChanges || !hunt) && (
          <Button
            label={isDraft ? "Save draft" : "Save changes"}
            variant={isDraft ? "secondary" : "primary"}
            className="grow"
            isLoading={isUploading}
            onPress={onSave}
          />
        )}
        {isDraft && (
          <Button label="Launch" className="grow" isLoading={isUploading} onPress={onLaunch} />
        )}
      </View>
    </>
  );
}
