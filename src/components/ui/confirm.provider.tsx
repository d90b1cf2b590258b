import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useRef,
  useState,
} from "react";

import {
  ConfirmDialog,
  type ConfirmDialogOptions,
  type ConfirmOptions,
  type PromptOptions,
} from "./confirm-dialog";

type OpenDialog = (options: ConfirmDialogOptions) => Promise<string | null>;

interface DialogRequest {
  id: number;
  options: ConfirmDialogOptions;
  resolve: (text: string | null) => void;
}

const ConfirmContext = createContext<OpenDialog | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<DialogRequest | null>(null);
  const latestRequest = useRef<DialogRequest | null>(null);

  const openDialog = useCallback<OpenDialog>((options) => {
    // A new dialog cancels the open one, so a double tap cannot confirm twice.
    latestRequest.current?.resolve(null);
    return new Promise((resolve) => {
      latestRequest.current = { id: (latestRequest.current?.id ?? 0) + 1, options, resolve };
      setRequest(latestRequest.current);
    });
  }, []);

  function handleResult(text: string | null): void {
    request?.resolve(text);
    setRequest(null);
  }

  return (
    <ConfirmContext value={openDialog}>
      {children}
      {request && (
        <ConfirmDialog key={request.id} options={request.options} onResult={handleResult} />
      )}
    </ConfirmContext>
  );
}

function useOpenDialog(): OpenDialog {
  const openDialog = useContext(ConfirmContext);
  if (!openDialog) throw new Error("useConfirm and usePrompt require a ConfirmProvider ancestor");
  return openDialog;
}

/** Returns a function that opens a dialog and resolves with whether the user confirmed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const openDialog = useOpenDialog();
  return useCallback(async (options) => (await openDialog(options)) !== null, [openDialog]);
}

/** Returns a function that asks for text and resolves with it, or with null on cancellation. */
export function usePrompt(): (options: PromptOptions) => Promise<string | null> {
  return useOpenDialog();
}
