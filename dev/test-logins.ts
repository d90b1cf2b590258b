export interface TestLogin {
  displayName: string;
  deviceCredential: string;
}

/** The first user organizes and plays the demo hunts. */
export const TEST_LOGINS = [
  { displayName: "Maya Chen", deviceCredential: "a1".repeat(32) },
  { displayName: "Ana Ribeiro", deviceCredential: "b2".repeat(32) },
  { displayName: "Leo Martin", deviceCredential: "c3".repeat(32) },
  { displayName: "Sam Okafor", deviceCredential: "d4".repeat(32) },
] as const satisfies readonly TestLogin[];

export type TestLoginName = (typeof TEST_LOGINS)[number]["displayName"];
