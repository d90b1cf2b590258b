import { toQR } from "toqr";

import { getLanAddress } from "./network";

const QUIET_ZONE_MODULES = 2;

/** Draws two rows of modules per line, for light text on a dark terminal. */
function formatQrCode(content: string): string {
  const modules = toQR(content);
  const size = Math.sqrt(modules.length);
  const isDark = (row: number, column: number): boolean =>
    column >= 0 && column < size && modules[row * size + column] === 1;

  let output = "";
  for (let row = -QUIET_ZONE_MODULES; row < size + QUIET_ZONE_MODULES; row += 2) {
    for (let column = -QUIET_ZONE_MODULES; column < size + QUIET_ZONE_MODULES; column += 1) {
      if (isDark(row, column)) output += isDark(row + 1, column) ? " " : "▄";
      else output += isDark(row + 1, column) ? "▀" : "█";
    }
    output += "\n";
  }
  return output;
}

export function formatBanner(apiPort: number, metroPort: number): string {
  const metroHost = `${getLanAddress()}:${metroPort}`;
  return `
${formatQrCode(`exp://${metroHost}`)}
Waypost is running. Press Ctrl-C to stop.

  Browser preview     http://localhost:${metroPort}
  Expo Go (SDK 57)    exp://${metroHost}, or scan the code above
  Development build   http://${metroHost}
  API                 http://localhost:${apiPort}/api/v1
`;
}
