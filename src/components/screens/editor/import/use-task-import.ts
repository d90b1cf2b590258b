import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useToast } from "@/components/ui/toast.provider";
import { API_LIMITS } from "@/shared/api/limits.generated";
import {
  type ImportPreview,
  type PortableTask,
  useDownloadImportSample,
  useImportTasks,
  usePreviewImport,
} from "@/shared/api/task-imports.queries";
import type { Hunt } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useSystemPicker } from "@/shared/hooks/use-system-picker";
import { useDevice } from "@/shared/providers/device.provider";

import { useEditorAction } from "../common/use-editor-action";

/** Android's file providers give a CSV file any of the first five types. */
const MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "application/csv",
  "application/vnd.ms-excel",
  "text/plain",
  "text/tab-separated-values",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

export const FILE_SIZE_LIMIT_TEXT = `${API_LIMITS.importBytes / 2 ** 20} MB`;

export type ImportState =
  | { step: "guide" }
  | { step: "upload"; fileName: string; progress: number }
  | { step: "preview"; fileName: string; preview: ImportPreview };

interface TaskImport {
  state: ImportState;
  errorMessage: string | null;
  chooseFile: () => Promise<void>;
  shareSample: () => Promise<void>;
  addTasks: (tasks: PortableTask[]) => Promise<void>;
}

export function useTaskImport(hunt: Hunt): TaskImport {
  const navigation = useNavigation();
  const { documentPicker, sharing, haptics } = useDevice();
  const showToast = useToast();
  const { errorMessage, setErrorMessage, runAction } = useEditorAction();
  const downloadSample = useDownloadImportSample(hunt);
  const previewImport = usePreviewImport(hunt.id);
  const importMutation = useImportTasks(hunt.id);
  const [state, setState] = useState<ImportState>({ step: "guide" });
  const runPicker = useSystemPicker<null>("file", () =>
    setErrorMessage("Your phone closed Waypost before the file arrived. Choose it again."),
  );

  async function chooseFile(): Promise<void> {
    const document = await runPicker(() => documentPicker.pickDocument(MIME_TYPES), null);
    if (!document) return;
    const { uri, name: fileName, sizeBytes } = document;
    if (sizeBytes > API_LIMITS.importBytes) {
      return setErrorMessage(
        `This file is over ${FILE_SIZE_LIMIT_TEXT}. Remove its pictures and other sheets, and choose it again.`,
      );
    }
    try {
      const preview = await previewImport(uri, (progress) =>
        setState({ step: "upload", fileName, progress }),
      );
      setState({ step: "preview", fileName, preview });
    } catch (error) {
      setState({ step: "guide" });
      throw error;
    }
  }

  async function shareSample(): Promise<void> {
    const uri = await downloadSample();
    await sharing.shareFile({ uri, mimeType: "text/csv", title: "Sample file" });
  }

  async function addTasks(tasks: PortableTask[]): Promise<void> {
    await importMutation.mutateAsync(tasks);
    haptics.playSuccess();
    const taskCount = formatCount(tasks.length, getVocabulary(hunt).task);
    showToast({ tone: "success", message: `${taskCount} added` });
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    state,
    errorMessage,
    chooseFile: () => runAction(chooseFile),
    shareSample: () => runAction(shareSample),
    addTasks: (tasks) => runAction(() => addTasks(tasks)),
  };
}
