import { act, fireEvent, renderHook, screen } from "@testing-library/react-native";

import { useConfirm, usePrompt } from "./confirm.provider";
import { UiProviders } from "./ui-providers";

const question = { title: "Are you sure?", confirmLabel: "Continue" };

function renderDialogHook<Options, Result>(
  useDialog: () => (options: Options) => Promise<Result>,
): (options: Options) => Promise<Result> {
  const { result } = renderHook(useDialog, { wrapper: UiProviders });
  return (options) => new Promise((resolve) => void act(() => resolve(result.current(options))));
}

function getButton(name: string): ReturnType<typeof screen.getByRole> {
  return screen.getByRole("button", { name });
}

describe("useConfirm", () => {
  it("resolves with true on confirmation", async () => {
    const answer = renderDialogHook(useConfirm)(question);
    fireEvent.press(getButton("Continue"));
    expect(await answer).toBe(true);
  });

  it("resolves with false on cancellation", async () => {
    const answer = renderDialogHook(useConfirm)(question);
    fireEvent.press(getButton("Cancel"));
    expect(await answer).toBe(false);
  });

  it("cancels an open dialog when another opens", async () => {
    const confirm = renderDialogHook(useConfirm);
    const firstAnswer = confirm(question);
    void confirm(question);
    expect(await firstAnswer).toBe(false);
  });

  it("disables confirmation while the typed text differs", () => {
    void renderDialogHook(useConfirm)({ ...question, typedConfirmation: "Old Town" });
    fireEvent.changeText(screen.getByLabelText("Type “Old Town” to confirm"), "Old");
    expect(getButton("Continue")).toBeDisabled();
  });

  it("enables confirmation when the typed text matches", () => {
    void renderDialogHook(useConfirm)({ ...question, typedConfirmation: "Old Town" });
    fireEvent.changeText(screen.getByLabelText("Type “Old Town” to confirm"), "Old Town ");
    expect(getButton("Continue")).toBeEnabled();
  });
});

describe("usePrompt", () => {
  it("resolves with the trimmed text", async () => {
    const answer = renderDialogHook(usePrompt)({ ...question, input: { label: "Reason" } });
    fireEvent.changeText(screen.getByLabelText("Reason"), " Too dark ");
    fireEvent.press(getButton("Continue"));
    expect(await answer).toBe("Too dark");
  });

  it("disables confirmation while required text is empty", () => {
    void renderDialogHook(usePrompt)({ ...question, input: { label: "Reason" } });
    expect(getButton("Continue")).toBeDisabled();
  });

  it("disables confirmation while the text exceeds its limit", () => {
    void renderDialogHook(usePrompt)({
      ...question,
      input: { label: "Reason", characterLimit: 3, initialValue: "Dark" },
    });
    expect(getButton("Continue")).toBeDisabled();
  });
});
