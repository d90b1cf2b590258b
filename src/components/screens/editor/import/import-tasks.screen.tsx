import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Screen } from "@/components/ui/screen";
import { getErrorCodeMessage } from "@/shared/api/error-messages";
import type { Hunt } from "@/shared/api/types";
import { formatCount } from "@/shared/domain/format-number";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import type { RootScreenProps } from "@/shared/interfaces/routes";

import { EditorGate } from "../common/editor-gate";
import { EditorNotice } from "../common/editor-notice";
import { ImportGuide } from "./import-guide";
import { ImportedTaskList, ProblemList } from "./import-results";
import { type ImportState, useTaskImport } from "./use-task-import";

export function ImportTasksScreen({ route }: RootScreenProps<"ImportTasks">): ReactElement {
  return (
    <EditorGate huntId={route.params.huntId} title="Import">
      {(hunt) => <ImportTasks hunt={hunt} />}
    </EditorGate>
  );
}

function ImportTasks({ hunt }: { hunt: Hunt }): ReactElement {
  const backButton = useBackButton();
  const { state, errorMessage, chooseFile, shareSample, addTasks } = useTaskImport(hunt);
  const words = getVocabulary(hunt);
  const tasks = state.step === "preview" ? state.preview.tasks : [];

  const previewButtons = (
    <>
      <Button
        label={`Add ${formatCount(tasks.length, words.task)}`}
        onPress={() => addTasks(tasks)}
      />
      <Button label="Choose another file" variant="secondary" onPress={chooseFile} />
    </>
  );
  const fileButtons = (
    <>
      <Button
        label="Choose a file"
        icon={FileSpreadsheet}
        isDisabled={hunt.status === "archived"}
        disabledReason={getErrorCodeMessage("hunt_archived", words)}
        onPress={chooseFile}
      />
      <Button
        label="Get the sample file"
        icon={Download}
        variant="secondary"
        onPress={shareSample}
      />
    </>
  );

  return (
    <Screen
      title={`Import ${words.tasks}`}
      subtitle={state.step !== "guide" && state.fileName}
      left={backButton}
      layout={state.step === "preview" ? "fill" : "scroll"}
      footer={
        state.step !== "upload" && (
          <>
            <EditorNotice errorMessage={errorMessage} />
            {tasks.length > 0 ? previewButtons : fileButtons}
          </>
        )
      }
    >
      <ImportStep hunt={hunt} state={state} />
    </Screen>
  );
}

function ImportStep({ hunt, state }: { hunt: Hunt; state: ImportState }): ReactElement {
  switch (state.step) {
    case "guide":
      return <ImportGuide format={hunt.format} />;
    case "upload":
      return (
        <EmptyState illustration="magnifier" title="Reading your file">
          <ProgressBar label="Upload" progress={state.progress} />
        </EmptyState>
      );
    case "preview": {
      const ResultList = state.preview.problems.length > 0 ? ProblemList : ImportedTaskList;
      return <ResultList preview={state.preview} />;
    }
  }
}
