import type { ClientMessage, ServerMessage } from "@/shared/api/types";
import type { Socket } from "@/shared/realtime/realtime-client";

/** A WebSocket whose server side the test drives. */
export class FakeSocket implements Socket {
  onopen: Socket["onopen"] = null;
  onmessage: Socket["onmessage"] = null;
  onclose: Socket["onclose"] = null;
  readonly sentMessages: ClientMessage[] = [];
  isClosed = false;

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data) as ClientMessage);
  }

  close(): void {
    this.isClosed = true;
  }

  emitOpen(): void {
    this.onopen?.({} as Event);
  }

  emitMessage(message: ServerMessage): void {
    this.onmessage?.({ data: JSON.stringify(message) } as MessageEvent<string>);
  }

  emitClose(code: number): void {
    this.onclose?.({ code } as CloseEvent);
  }
}
