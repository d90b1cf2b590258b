import { useMutation } from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast.provider";
import { useTasks } from "@/shared/api/tasks.queries";
import type { Hunt } from "@/shared/api/types";
import { buildInvitationUrl } from "@/shared/domain/invitation";
import { useIsOffline } from "@/shared/hooks/use-is-offline";
import { useHuntPhase } from "@/shared/hooks/use-now";
import { loadPrintAssets } from "@/shared/print/print-assets";
import { renderPrintDocument } from "@/shared/print/print-document";
import { useAppServices } from "@/shared/providers/app-services.provider";
import { useDevice } from "@/shared/providers/device.provider";
import { useUserServices } from "@/shared/providers/user-services.provider";

interface HuntPrinter {
  /** True while the hunt is launched and has not ended. */
  hasPoster: boolean;
  hasTaskCodes: boolean;
  isPrinting: boolean;
  /** Creates the PDF and opens the share sheet, which offers the system's printers. */
  printHunt: () => void;
}

export function usePrintHunt(hunt: Hunt): HuntPrinter {
  const { apiUrl } = useAppServices();
  const { media } = useUserServices();
  const { files, printing, sharing } = useDevice();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const phase = useHuntPhase(hunt);
  const tasksQuery = useTasks(hunt.id);
  const { joinCode } = hunt;
  const invitation =
    joinCode && (phase === "upcoming" || phase === "live")
      ? { joinCode, url: buildInvitationUrl(apiUrl, joinCode) }
      : undefined;

  async function sharePdf(): Promise<void> {
    // A printed secret must be current, so the cached tasks are only the fallback.
    const { data: tasks } = isOffline ? tasksQuery : await tasksQuery.refetch();
    if (!tasks) throw new Error(`The tasks of hunt ${hunt.id} are neither cached nor reachable`);
    const assets = await loadPrintAssets(invitation ? hunt : {}, media, files);
    const html = await renderPrintDocument({ hunt, tasks, invitation, assets });
    const fileName = invitation ? `waypost-${invitation.joinCode}.pdf` : "waypost-codes.pdf";
    const uri = await printing.createPdf(html, fileName);
    await sharing.shareFile({ uri, mimeType: "application/pdf", title: "Print or save" });
  }

  const { isPending, mutate } = useMutation({
    mutationFn: sharePdf,
    onError() {
      const advice = isOffline ? "Check your connection and try again." : "Try again.";
      showToast({ tone: "danger", message: `The PDF couldn’t be made. ${advice}` });
    },
  });

  return {
    hasPoster: invitation !== undefined,
    hasTaskCodes: tasksQuery.data?.some((task) => task.type === "qr") ?? false,
    isPrinting: isPending,
    printHunt: () => mutate(),
  };
}
