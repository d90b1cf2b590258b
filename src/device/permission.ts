import type { PermissionResponse } from "expo";

import type { Permission } from "@/shared/interfaces/permission";

export function toPermission({ status, canAskAgain }: PermissionResponse): Permission {
  return { status, canAskAgain };
}
