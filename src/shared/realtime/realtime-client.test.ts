import { FakeSocket } from "../../../test/support/fake-socket";

import { RealtimeClient } from "./realtime-client";

let client: RealtimeClient;
let socket: FakeSocket;
const createSocket = jest.fn(() => (socket = new FakeSocket()));
const onInvalidSession = jest.fn();
const onConnectFailure = jest.fn();

function acceptConnection(): void {
  socket.emitOpen();
  socket.emitMessage({ type: "authenticated" });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  client = new RealtimeClient({ token: "t1", createSocket, onInvalidSession, onConnectFailure });
  client.start();
});

afterEach(() => {
  client.stop();
  jest.useRealTimers();
});

describe("subscriptions", () => {
  it("subscribes only after authentication", () => {
    client.subscribeToHunt("hunt-1");
    acceptConnection();

    expect(socket.sentMessages).toEqual([
      { type: "authenticate", token: "t1" },
      { type: "watchPhotos", isStreamOpen: false, photoId: null },
      { type: "watchLeaderboard", isOpen: false },
      { type: "subscribe", huntId: "hunt-1" },
    ]);
  });

  it("stays subscribed while one subscriber remains", () => {
    acceptConnection();
    const unsubscribeFirst = client.subscribeToHunt("hunt-1");
    client.subscribeToHunt("hunt-1");
    unsubscribeFirst();

    expect(socket.sentMessages.slice(3)).toEqual([{ type: "subscribe", huntId: "hunt-1" }]);
  });

  it("unsubscribes when the last subscriber leaves", () => {
    acceptConnection();
    client.subscribeToHunt("hunt-1")();

    expect(socket.sentMessages.at(-1)).toEqual({ type: "unsubscribe", huntId: "hunt-1" });
  });

  it("subscribes again after a reconnect", () => {
    acceptConnection();
    client.subscribeToHunt("hunt-1");
    socket.emitClose(1006);
    jest.advanceTimersByTime(1_000);
    acceptConnection();

    expect(createSocket).toHaveBeenCalledTimes(2);
    expect(socket.sentMessages.at(-1)).toEqual({ type: "subscribe", huntId: "hunt-1" });
  });

  it("keeps watching the stream when a photo closes", () => {
    acceptConnection();
    client.watchPhotos({ isStreamOpen: true });
    client.watchPhotos({ photoId: "photo-1" })();

    expect(socket.sentMessages.slice(-2)).toEqual([
      { type: "watchPhotos", isStreamOpen: true, photoId: "photo-1" },
      { type: "watchPhotos", isStreamOpen: true, photoId: null },
    ]);
  });

  it("passes a listener only the messages of its type", () => {
    const listener = jest.fn();
    client.onMessage("pong", listener);
    acceptConnection();
    socket.emitMessage({ type: "pong", serverTime: 5 });

    expect(listener.mock.calls).toEqual([[{ type: "pong", serverTime: 5 }]]);
  });
});

describe("connection", () => {
  it("closes a socket that does not answer a ping", () => {
    acceptConnection();
    jest.advanceTimersByTime(30_000);

    expect(socket.isClosed).toBe(true);
  });

  it("keeps a socket that answers a ping", () => {
    acceptConnection();
    jest.advanceTimersByTime(20_000);
    socket.emitMessage({ type: "pong", serverTime: 5 });
    jest.advanceTimersByTime(10_000);

    expect(socket.isClosed).toBe(false);
  });

  it("skips the backoff on checkConnection", () => {
    socket.emitClose(1006);
    client.checkConnection();

    expect(createSocket).toHaveBeenCalledTimes(2);
  });

  it("reports an attempt that never connects", () => {
    jest.advanceTimersByTime(10_000);

    expect(onConnectFailure).toHaveBeenCalledTimes(1);
  });

  it("reports close code 4401 and does not reconnect", () => {
    socket.emitClose(4401);
    jest.advanceTimersByTime(60_000);

    expect(onInvalidSession).toHaveBeenCalledTimes(1);
    expect(createSocket).toHaveBeenCalledTimes(1);
  });
});
