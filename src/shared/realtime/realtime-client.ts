import type { ClientMessage, MessageOf, MessageType, ServerMessage } from "@/shared/api/types";
import { type BackoffPolicy, getBackoffDelay } from "@/shared/domain/backoff";

const INVALID_SESSION_CLOSE_CODE = 4401;
const PING_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const RECONNECT_POLICY: BackoffPolicy = { initialDelayMs: 1_000, maxDelayMs: 10_000 };

/** The part of `WebSocket` that the client uses. Every error also raises a close event. */
export interface Socket {
  onopen: ((event: Event) => void) | null;
  onmessage: ((event: MessageEvent<string>) => void) | null;
  onclose: ((event: CloseEvent) => void) | null;
  send(data: string): void;
  close(): void;
}

type PhotoWatch = { isStreamOpen: true } | { photoId: string };

interface RealtimeClientOptions {
  token: string;
  createSocket(): Socket;
  onInvalidSession(): void;
  /** Called when an attempt to connect fails, but not when an established connection ends. */
  onConnectFailure(): void;
}

/** The WebSocket to the server: authentication, heartbeat, reconnection and hunt subscriptions. */
export class RealtimeClient {
  private socket: Socket | null = null;
  private isRunning = false;
  private isAuthenticated = false;
  private failureCount = 0;
  /** The one scheduled step: the next ping, the response timeout or the next connection attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly subscriberCounts = new Map<string, number>();
  private isLeaderboardOpen = false;
  private readonly photoWatches = new Set<PhotoWatch>();
  private readonly listeners = new Set<(message: ServerMessage) => void>();

  constructor(private readonly options: RealtimeClientOptions) {}

  start(): void {
    this.isRunning = true;
    this.checkConnection();
  }

  stop(): void {
    this.isRunning = false;
    this.disconnect();
  }

  /** Connects without waiting for the backoff, or tests a connection that may be half-open. */
  checkConnection(): void {
    if (!this.isRunning) return;
    if (!this.socket) this.connect();
    else if (this.isAuthenticated) this.sendPing();
  }

  /** Calls `listener` for each message of `type`. Returns a function that removes it. */
  onMessage<Type extends MessageType>(
    type: Type,
    listener: (message: MessageOf<Type>) => void,
  ): () => void {
    const filteredListener = (message: ServerMessage): void => {
      if (message.type === type) listener(message as MessageOf<Type>);
    };
    this.listeners.add(filteredListener);
    return () => this.listeners.delete(filteredListener);
  }

  /** Receives a hunt's events until every subscriber has called the returned function. */
  subscribeToHunt(huntId: string): () => void {
    const previousCount = this.subscriberCounts.get(huntId) ?? 0;
    this.subscriberCounts.set(huntId, previousCount + 1);
    if (previousCount === 0) this.send({ type: "subscribe", huntId });

    return () => {
      const remainingCount = (this.subscriberCounts.get(huntId) ?? 1) - 1;
      this.subscriberCounts.set(huntId, remainingCount);
      if (remainingCount > 0) return;
      this.subscriberCounts.delete(huntId);
      this.send({ type: "unsubscribe", huntId });
    };
  }

  /** Receives new photos, or one photo's likes and comments, until the result is called. */
  watchPhotos(watch: PhotoWatch): () => void {
    this.photoWatches.add(watch);
    this.sendPhotoWatch();
    return () => {
      this.photoWatches.delete(watch);
      this.sendPhotoWatch();
    };
  }

  /** In a large hunt, the top rows arrive only while the leaderboard is open. */
  setLeaderboardOpen(isOpen: boolean): void {
    this.isLeaderboardOpen = isOpen;
    this.send({ type: "watchLeaderboard", isOpen });
  }

  /** The server follows one photo per connection: the one watched last. */
  private sendPhotoWatch(): void {
    const message: ClientMessage = { type: "watchPhotos", isStreamOpen: false, photoId: null };
    this.photoWatches.forEach((watch) => Object.assign(message, watch));
    this.send(message);
  }

  private connect(): void {
    const socket = this.options.createSocket();
    const authentication: ClientMessage = { type: "authenticate", token: this.options.token };
    socket.onopen = () => socket.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data) as ServerMessage);
    socket.onclose = ({ code }) => this.handleClose(code);
    this.socket = socket;
    this.scheduleStep(() => this.handleClose(), RESPONSE_TIMEOUT_MS);
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = null;
    this.isAuthenticated = false;
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === "authenticated") {
      this.isAuthenticated = true;
      this.failureCount = 0;
      this.sendPhotoWatch();
      this.setLeaderboardOpen(this.isLeaderboardOpen);
      for (const huntId of this.subscriberCounts.keys()) this.send({ type: "subscribe", huntId });
    }
    if (message.type === "authenticated" || message.type === "pong") {
      this.scheduleStep(() => this.sendPing(), PING_INTERVAL_MS);
    }
    this.listeners.forEach((listener) => listener(message));
  }

  private handleClose(code?: number): void {
    if (code === INVALID_SESSION_CLOSE_CODE) {
      this.stop();
      this.options.onInvalidSession();
      return;
    }
    if (!this.isAuthenticated) this.options.onConnectFailure();
    this.disconnect();
    this.failureCount += 1;
    this.scheduleStep(() => this.connect(), getBackoffDelay(this.failureCount, RECONNECT_POLICY));
  }

  private sendPing(): void {
    this.send({ type: "ping" });
    this.scheduleStep(() => this.handleClose(), RESPONSE_TIMEOUT_MS);
  }

  private send(message: ClientMessage): void {
    if (this.isAuthenticated) this.socket?.send(JSON.stringify(message));
  }

  private scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }
}
