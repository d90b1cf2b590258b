const CODE_LENGTH = 24;
const GROUP_PATTERN = /.{1,4}/g;
const LINE_PATTERN = /.{1,8}/g;

/** `K7M4-QX2A-…`. The server ignores the hyphens. */
export function formatRecoveryCode(recoveryCode: string): string {
  return (recoveryCode.match(GROUP_PATTERN) ?? []).join("-");
}

/** Splits a code into formatted lines of two groups. */
export function splitRecoveryCodeLines(recoveryCode: string): string[] {
  return (recoveryCode.match(LINE_PATTERN) ?? []).map(formatRecoveryCode);
}

/** Returns what is wrong with the length of a typed code, or null. The server checks the rest. */
export function getRecoveryCodeLengthError(text: string): string | null {
  const characterCount = text.normalize("NFKC").replace(/[^a-z0-9]/gi, "").length;
  if (characterCount === 0) return "Enter your recovery code";
  if (characterCount === CODE_LENGTH) return null;
  return `A recovery code has ${CODE_LENGTH} letters and digits. This has ${characterCount}.`;
}
