import { toString as encodeQrCode } from "qrcode";

import { getLanAddress } from "./network";

export async function formatBanner(apiPort: number, metroPort: number): Promise<string> {
  const metroHost = `${getLanAddress()}:${metroPort}`;
  const qrCode = await encodeQrCode(`exp://${metroHost}`, { type: "terminal", small: true });
  return `
${qrCode}
Waypost is running. Press Ctrl-C to stop.

  Browser preview     http://localhost:${metroPort}
  Expo Go (SDK 57)    exp://${metroHost}, or scan the code above
  Development build   http://${metroHost}
  API                 http://localhost:${apiPort}/api/v1
`;
}
