import { randomUUID } from "node:crypto";

import sql from "sql-template-tag";
import { describe, expect, test } from "vitest";

import type { Device, Session } from "../../src/gateways/schemas/users.js";
import { removeExpiredSessions } from "../../src/usecases/sessions/sign-out.js";
import {
  createRecoveryCode,
  restoreAccount,
  sendRestore,
  sendSignIn,
} from "../support/accounts.js";
import { completeTask, createLaunchedHunt, joinHunt } from "../support/fixtures.js";
import { setUpTestServer } from "../support/test-server.js";
import { connectUser } from "../support/test-socket.js";
import {
  createUser,
  generateCredential,
  getOutcome,
  type Json,
  type JsonPage,
  type TestUser,
} from "../support/test-user.js";

const server = await setUpTestServer();

async function listDevices(user: TestUser): Promise<Json<typeof Device>[]> {
  return (await user.fetchJson<JsonPage<typeof Device>>("GET", "/me/devices")).items;
}

async function getDeviceId(user: TestUser): Promise<string> {
  const device = (await listDevices(user)).find(({ isCurrent }) => isCurrent);
  if (!device) throw new Error("The list has no current device");
  return device.id;
}

async function createUserWithTwoDevices(): Promise<[first: TestUser, second: TestUser]> {
  const first = await createUser(server);
  return [first, await restoreAccount(server, await createRecoveryCode(first))];
}

describe("signing in", () => {
  test("concurrent requests with one new credential reach one account", async () => {
    const deviceCredential = generateCredential();
    const responses = await Promise.all(
      [1, 2, 3].map(() => sendSignIn(server, { deviceCredential })),
    );
    const userIds = responses.map((response) => response.json<Json<typeof Session>>().user.id);
    expect(new Set(userIds).size).toBe(1);
  });

  test("expectedUserId refuses the credential of another account", async () => {
    const { deviceCredential } = await createUser(server);
    const response = await sendSignIn(server, { deviceCredential, expectedUserId: randomUUID() });
    expect(getOutcome(response)).toBe("404 account_not_found");
  });
});

describe("signing out", () => {
  test("revokes the token", async () => {
    const user = await createUser(server);
    await user.fetchJson("DELETE", "/sessions/current");
    expect(getOutcome(await user.sendRequest("GET", "/me"))).toBe("401 unauthenticated");
  });

  test("keeps the credential", async () => {
    const user = await createUser(server);
    await user.fetchJson("DELETE", "/sessions/current");
    const response = await sendSignIn(server, { deviceCredential: user.deviceCredential });
    expect(response.json()).toMatchObject({ user: { id: user.id } });
  });

  test("with removeDevice deletes the credential", async () => {
    const user = await createUser(server);
    await user.fetchJson("DELETE", "/sessions/current?removeDevice=true");
    const response = await sendSignIn(server, {
      deviceCredential: user.deviceCredential,
      expectedUserId: user.id,
    });
    expect(getOutcome(response)).toBe("404 account_not_found");
  });

  test("leaves the account's other device signed in", async () => {
    const [first, second] = await createUserWithTwoDevices();
    await first.fetchJson("DELETE", "/sessions/current?removeDevice=true");
    expect(getOutcome(await second.sendRequest("GET", "/me"))).toBe("200");
  });
});

describe("a recovery code", () => {
  test("has 24 Crockford base32 characters", async () => {
    expect(await createRecoveryCode(await createUser(server))).toMatch(/^[0-9A-HJKMNP-TV-Z]{24}$/);
  });

  test("sets hasRecoveryCode", async () => {
    const user = await createUser(server);
    expect(await user.fetchJson("GET", "/me")).toMatchObject({ hasRecoveryCode: false });
    await createRecoveryCode(user);
    expect(await user.fetchJson("GET", "/me")).toMatchObject({ hasRecoveryCode: true });
  });

  test("stops working once it is replaced", async () => {
    const user = await createUser(server);
    const recoveryCode = await createRecoveryCode(user);
    await createRecoveryCode(user);
    expect(getOutcome(await sendRestore(server, recoveryCode))).toBe("404 unknown_recovery_code");
  });

  test("is accepted in lower case, with separators and look-alike letters", async () => {
    const user = await createUser(server);
    const recoveryCode = await createRecoveryCode(user);
    const typedCode = recoveryCode
      .toLowerCase()
      .replaceAll("0", "o")
      .replaceAll("1", "l")
      .replace(/.{4}/g, "$& - ");
    expect((await restoreAccount(server, typedCode)).id).toBe(user.id);
  });
});

describe("restoring an account", () => {
  test("gives a new device the same participant, team and score", async () => {
    const { hunt, task } = await createLaunchedHunt(server, { hunt: { teamMode: true } });
    const player = await createUser(server);
    const participant = await joinHunt(player, hunt, "Red Fox");
    await completeTask(player, task);
    const restoredPlayer = await restoreAccount(server, await createRecoveryCode(player));
    expect(await joinHunt(restoredPlayer, hunt)).toMatchObject({
      id: participant.id,
      teamName: "Red Fox",
      score: 100,
    });
  });

  test("adds one device when the request is retried", async () => {
    const user = await createUser(server);
    const recoveryCode = await createRecoveryCode(user);
    const deviceCredential = generateCredential();
    await restoreAccount(server, recoveryCode, deviceCredential);
    const restoredUser = await restoreAccount(server, recoveryCode, deviceCredential);
    expect(await listDevices(restoredUser)).toHaveLength(2);
  });

  test("ends the device's session of its previous account", async () => {
    const previousUser = await createUser(server);
    const recoveryCode = await createRecoveryCode(await createUser(server));
    await restoreAccount(server, recoveryCode, previousUser.deviceCredential);
    expect(getOutcome(await previousUser.sendRequest("GET", "/me"))).toBe("401 unauthenticated");
  });

  test("with a wrong code keeps the device's account", async () => {
    const user = await createUser(server);
    await sendRestore(server, "WRONG", user.deviceCredential);
    expect(getOutcome(await user.sendRequest("GET", "/me"))).toBe("200");
  });

  test("is rate limited after 20 wrong codes", async () => {
    const { deviceCredential } = await createUser(server);
    await Promise.all(
      Array.from({ length: 20 }, () => sendRestore(server, "WRONG", deviceCredential)),
    );
    expect(getOutcome(await sendRestore(server, "WRONG", deviceCredential))).toBe(
      "429 rate_limited",
    );
  });
});

describe("the device list", () => {
  test("names each device and marks the current one", async () => {
    const user = await createUser(server);
    server.clock.setTime("2030-06-02T08:00:00Z");
    const restoredUser = await restoreAccount(server, await createRecoveryCode(user));
    expect(await listDevices(restoredUser)).toMatchObject([
      { name: "Pixel 9", isCurrent: true },
      { name: null, isCurrent: false },
    ]);
  });

  test("shows the last use", async () => {
    const [first, second] = await createUserWithTwoDevices();
    server.clock.setTime("2030-06-03T12:00:00Z");
    await second.fetchJson("GET", "/me");
    server.clock.setTime("2030-06-05T12:00:00Z");
    const otherDevice = (await listDevices(first)).find(({ isCurrent }) => !isCurrent);
    expect(otherDevice?.lastUsedAt).toBe("2030-06-03T12:00:00.000Z");
  });
});

describe("a revoked device", () => {
  async function revokeDevice(user: TestUser, deviceUser: TestUser): Promise<void> {
    await user.fetchJson("DELETE", `/me/devices/${await getDeviceId(deviceUser)}`);
  }

  test("loses its session", async () => {
    const [first, second] = await createUserWithTwoDevices();
    await revokeDevice(first, second);
    expect(getOutcome(await second.sendRequest("GET", "/me"))).toBe("401 unauthenticated");
  });

  test("cannot sign back in", async () => {
    const [first, second] = await createUserWithTwoDevices();
    await revokeDevice(first, second);
    const response = await sendSignIn(server, { deviceCredential: second.deviceCredential });
    expect(getOutcome(response)).toBe("403 device_revoked");
  });

  test("leaves the list", async () => {
    const [first, second] = await createUserWithTwoDevices();
    await revokeDevice(first, second);
    expect(await listDevices(first)).toMatchObject([{ isCurrent: true }]);
  });

  test("has its socket closed", async () => {
    const [first, second] = await createUserWithTwoDevices();
    const socket = await connectUser(second);
    await revokeDevice(first, second);
    expect(await socket.closeCode).toBe(4401);
  });
});

test("a user cannot revoke a device of another account", async () => {
  const deviceId = await getDeviceId(await createUser(server));
  const otherUser = await createUser(server);
  expect(getOutcome(await otherUser.sendRequest("DELETE", `/me/devices/${deviceId}`))).toBe(
    "404 not_found",
  );
});

test("the cleanup job deletes expired sessions only", async () => {
  await createUser(server);
  server.clock.setTime("2031-06-01T00:00:00Z");
  const activeUser = await createUser(server);
  await removeExpiredSessions(server.context);
  const rows = await server.context.database.queryRows(sql`
    SELECT user_id FROM sessions JOIN devices ON devices.id = device_id`);
  expect(rows).toEqual([{ userId: activeUser.id }]);
});
