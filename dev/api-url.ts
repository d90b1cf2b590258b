const DEFAULT_API_PORT = "3000";

/** The API runs on the computer that serves the bundle. */
export function getDevApiUrl(hostname: string, port?: string | null): string {
  return `http://${hostname}:${port ?? process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
