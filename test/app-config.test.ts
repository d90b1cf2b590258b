import { execFileSync } from "node:child_process";
import path from "node:path";

interface ManifestElement {
  $: Record<string, string>;
}

interface NativeProjects {
  ios: { infoPlist: Record<string, unknown>; entitlements: object };
  android: { manifest: { manifest: Record<"uses-permission" | "application", ManifestElement[]> } };
}

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
function introspectConfig(variables: Record<string, string>): NativeProjects {
  const json = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { cwd: path.join(__dirname, ".."), env: { ...process.env, ...variables }, stdio: "pipe" },
  );
  const config = JSON.parse(json.toString()) as { _internal: { modResults: NativeProjects } };
  return config._internal.modResults;
}

const { ios, android } = introspectConfig({
  EAS_BUILD: "true",
  EXPO_PUBLIC_API_URL: "https://waypost.example",
});

it("declares only the Android permissions that the app uses", () => {
  const permissions = android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]);

  expect(permissions.sort()).toEqual([
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    "android.permission.VIBRATE",
  ]);
});

it("gives a reason for each iOS permission, and declares no other", () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));

  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Waypost/) as string,
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Waypost/) as string,
    NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Waypost/) as string,
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Waypost/) as string,
    // A build phase of expo-dev-client removes this key from a release.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/) as string,
  });
});

it("declares no iOS entitlement", () => {
  expect(ios.entitlements).toEqual({});
});

it("keeps the Android layout left to right", () => {
  expect(android.manifest.manifest.application[0]?.$["android:supportsRtl"]).toBe("false");
});

it("fails a store build whose API address is not HTTPS", () => {
  expect(() =>
    introspectConfig({ EAS_BUILD: "true", EXPO_PUBLIC_API_URL: "http://waypost.example" }),
  ).toThrow("must be an HTTPS origin");
});
