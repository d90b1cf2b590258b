import ImageIcon from "lucide-react-native/icons/image";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ActionSheet } from "@/components/ui/action-sheet";
import { FieldError } from "@/components/ui/field";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";

import { getImageActionLabel, type ImageField } from "./use-image-field";

/** Goes under an image field's preview: its upload progress, its error and its menu. */
export function ImageFieldStatus({ field }: { field: ImageField }): ReactElement {
  const { label, progress, errorMessage } = field;
  return (
    <>
      {progress !== null && (
        <View className="gap-1.5 px-1">
          <Text variant="detail" tone="secondary" isTabular>
            Uploading {label} · {Math.round(progress * 100)}%
          </Text>
          <ProgressBar progress={progress} label={`Uploading ${label}`} />
        </View>
      )}
      {errorMessage !== null && <FieldError message={errorMessage} />}
      <ActionSheet
        isOpen={field.isMenuOpen}
        onClose={field.closeMenu}
        title={getImageActionLabel(field)}
        actions={[
          { label: `Replace ${label}`, icon: ImageIcon, onPress: field.pickImage },
          {
            label: `Remove ${label}`,
            icon: Trash,
            isDestructive: true,
            onPress: field.removeImage,
          },
        ]}
      />
    </>
  );
}
