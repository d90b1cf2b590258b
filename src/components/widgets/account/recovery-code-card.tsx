import type { ReactElement } from "react";

import { splitRecoveryCodeLines } from "@/shared/domain/recovery-code";

import { SecretCodeCard } from "./secret-code-card";

export function RecoveryCodeCard({ recoveryCode }: { recoveryCode: string }): ReactElement {
  return <SecretCodeCard label="Recovery code" lines={splitRecoveryCodeLines(recoveryCode)} />;
}
