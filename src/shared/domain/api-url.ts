/** Returns the origin of `value`. A release sends its session token over HTTPS only. */
export function parseApiUrl(value: string | undefined): string {
  const origin = value?.match(/^(https:\/\/[^\s/?#@]+)\/?$/)?.[1];
  if (!origin) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an HTTPS origin such as https://waypost.example, but is "${value ?? ""}"`,
    );
  }
  return origin;
}
