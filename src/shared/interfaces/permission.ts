export interface Permission {
  status: "undetermined" | "granted" | "denied";
  /** When false, the system shows no prompt, and only the system settings can grant access. */
  canAskAgain: boolean;
}

export interface PermissionService<State extends Permission = Permission> {
  /** Reads the permission without a prompt. Read it again when the app returns to the foreground. */
  getPermission: () => Promise<State>;
  requestPermission: () => Promise<State>;
}
