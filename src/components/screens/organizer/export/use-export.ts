import { useEffect, useRef, useState } from "react";

import { useToast } from "@/components/ui/toast.provider";
import { getErrorMessage } from "@/shared/api/error-messages";
import { type ExportKind, useDownloadExport, useExportSizes } from "@/shared/api/exports.queries";
import type { Hunt } from "@/shared/api/types";
import { buildFileName } from "@/shared/domain/file-name";
import { useDevice } from "@/shared/providers/device.provider";

import { exportFormats } from "./export-formats";

const DOWNLOAD_FAILURE_MESSAGE =
  "The download stopped. Check your connection and the free space on this phone, then try again.";
const SHARE_FAILURE_MESSAGE = "We couldn’t open the share sheet. Please try again.";

type ExportState =
  | { status: "idle" }
  | { status: "downloading"; byteCount: number }
  /** Keeps the file, since the share sheet is easily dismissed and an album is slow to download. */
  | { status: "downloaded"; uri: string }
  | { status: "failed"; message: string };

interface ExportControls {
  state: ExportState;
  startExport: () => void;
  cancelExport: () => void;
  shareFile: (uri: string) => Promise<void>;
}

/** Downloads one export and opens the share sheet. Unmounting cancels the download. */
export function useExport(hunt: Hunt, kind: ExportKind): ExportControls {
  const downloadExport = useDownloadExport(hunt.id, kind);
  const { sharing } = useDevice();
  const showToast = useToast();
  const { refetch: refetchSizes } = useExportSizes(hunt.id);
  const [state, setState] = useState<ExportState>({ status: "idle" });
  const controllerRef = useRef<AbortController>(undefined);
  const { title, extension, mimeType } = exportFormats[kind];

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareFile(uri: string): Promise<void> {
    await sharing
      .shareFile({ uri, mimeType, title })
      .catch(() => showToast({ tone: "danger", message: SHARE_FAILURE_MESSAGE }));
  }

  async function runExport(signal: AbortSignal): Promise<void> {
    const updateState = (nextState: ExportState): void => {
      if (!signal.aborted) setState(nextState);
    };
    updateState({ status: "downloading", byteCount: 0 });
    // A failed download reports no error code, so this request finds any refusal first.
    const { error } = await refetchSizes({ cancelRefetch: false });
    if (error) return updateState({ status: "failed", message: getErrorMessage(error) });
    if (signal.aborted) return;

    try {
      const uri = await downloadExport(buildFileName(hunt.title, `${kind}.${extension}`), {
        signal,
        onBytesReceived: (byteCount) => updateState({ status: "downloading", byteCount }),
      });
      updateState({ status: "downloaded", uri });
      if (!signal.aborted) await shareFile(uri);
    } catch {
      updateState({ status: "failed", message: DOWNLOAD_FAILURE_MESSAGE });
    }
  }

  function startExport(): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    void runExport(controllerRef.current.signal);
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    setState({ status: "idle" });
  }

  return { state, startExport, cancelExport, shareFile };
}
