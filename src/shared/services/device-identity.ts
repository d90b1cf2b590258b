import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import type { Schemas } from "@/shared/api/types";
import { truncateCodePoints } from "@/shared/domain/code-points";
import type { DeviceServices } from "@/shared/interfaces/device-services";

export const DEVICE_CREDENTIAL_KEY = "deviceCredential";

const DEVICE_CREDENTIAL_BYTE_COUNT = 32;

type DeviceIdentity = Pick<Schemas["CreateSessionRequest"], "deviceCredential" | "deviceName">;

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

function toRequestName(deviceName: string | null): string | undefined {
  const { maxLength } = REQUEST_LIMITS.createSession.deviceName;
  return truncateCodePoints(deviceName?.trim() ?? "", maxLength) || undefined;
}

/** A missing credential is created and saved first, so that a retried request repeats it. */
export async function getDeviceIdentity({
  secureStore,
  random,
  appInfo,
}: Pick<DeviceServices, "secureStore" | "random" | "appInfo">): Promise<DeviceIdentity> {
  let deviceCredential = await secureStore.getItem(DEVICE_CREDENTIAL_KEY);
  if (!deviceCredential) {
    deviceCredential = encodeHex(random.createBytes(DEVICE_CREDENTIAL_BYTE_COUNT));
    await secureStore.setItem(DEVICE_CREDENTIAL_KEY, deviceCredential);
  }
  return { deviceCredential, deviceName: toRequestName(appInfo.deviceName) };
}
