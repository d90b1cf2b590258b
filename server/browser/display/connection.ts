import {
  type DisplayMessage,
  EVENTS_PATH,
  HEARTBEAT_INTERVAL_MS,
  REVOKED_CLOSE_CODE,
} from "../../src/gateways/pages/display/protocol.js";

const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;
const RECONNECT_DELAY_MS = 2000;

interface ConnectionListeners {
  onMessage: (message: DisplayMessage) => void;
  onDisconnect: () => void;
  onRevoke: () => void;
}

/** Stays connected until the token is revoked. */
export function connectDisplay(token: string, listeners: ConnectionListeners): void {
  const socket = new WebSocket(location.origin.replace(/^http/, "ws") + EVENTS_PATH);
  const controller = new AbortController();
  const options = { signal: controller.signal };
  let silenceTimer = setTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);

  function closeSocket(): void {
    clearTimeout(silenceTimer);
    controller.abort();
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    listeners.onDisconnect();
    setTimeout(() => connectDisplay(token, listeners), RECONNECT_DELAY_MS * (0.5 + Math.random()));
  }

  function handleMessage({ data }: MessageEvent<string>): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);
    listeners.onMessage(JSON.parse(data) as DisplayMessage);
  }

  function handleClose({ code }: CloseEvent): void {
    if (code === REVOKED_CLOSE_CODE) {
      closeSocket();
      listeners.onRevoke();
    } else {
      scheduleReconnect();
    }
  }

  socket.addEventListener("open", () => socket.send(token), options);
  socket.addEventListener("message", handleMessage, options);
  socket.addEventListener("close", handleClose, options);
  addEventListener("offline", scheduleReconnect, options);
}
