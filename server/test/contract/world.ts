import { randomBytes, randomUUID } from "node:crypto";

import type { LightMyRequestResponse } from "fastify";

import type { RewardWithGrant } from "../../src/gateways/schemas/rewards.js";
import {
  ACCEPTED_ANSWER,
  createLaunchedHunt,
  createReward,
  createTask,
} from "../support/fixtures.js";
import { createImage } from "../support/images.js";
import { postComment, postPhoto } from "../support/photos.js";
import { addPlayer, fetchAsOwner } from "../support/roster.js";
import { START_TIME, type TestServer } from "../support/test-server.js";
import { createUser, type JsonPage, TestUser } from "../support/test-user.js";
import type { JsonSchema, Operation } from "./operations.js";

export const ROLES = [
  "anonymous",
  "nonMember",
  "removed",
  "player",
  "author",
  "coOrganizer",
  "owner",
] as const;
export type Role = (typeof ROLES)[number];

/** A running team hunt with one of everything, and a user in each role. */
export interface World {
  users: Record<Role, TestUser>;
  /** A valid value for each parameter and required field of the API, by name. */
  values: Record<string, unknown>;
}

const jpeg = new Uint8Array(await createImage().jpeg().toBuffer());

async function getFirstId(user: TestUser, path: string): Promise<string | undefined> {
  return (await user.fetchJson<{ items: { id: string }[] }>("GET", path)).items[0]?.id;
}

export async function createWorld(server: TestServer): Promise<World> {
  const game = await createLaunchedHunt(server, {
    hunt: { teamMode: true },
    task: { hint: "Look up" },
  });
  const { hunt, task, organizer: owner } = game;
  const photoTask = await createTask(owner, hunt, { type: "photo" });
  const reward = await createReward(owner, hunt, { thresholdPoints: 100 });
  const author = await addPlayer(game, "Ana", "Foxes");
  const player = await addPlayer(game, "Ben", "Owls");
  const removed = await addPlayer(game, "Cy", "Owls");
  await fetchAsOwner(game, "PUT", `/participants/${removed.participantId}/removal`, {
    isRemoved: true,
  });

  const coOrganizer = await createUser(server);
  const { code } = await fetchAsOwner<{ code: string }>(game, "POST", "/organizer-invitations");
  await coOrganizer.fetchJson("POST", "/organizers", { code });
  const invitation = await fetchAsOwner<{ id: string; code: string }>(
    game,
    "POST",
    "/organizer-invitations",
  );

  const photo = await postPhoto(author.user, photoTask);
  const comment = await postComment(author.user, photo, "Us");
  await player.user.fetchJson("POST", `/photos/${photo.id}/reports`, { reason: "spam" });
  const rewards = await author.user.fetchJson<JsonPage<typeof RewardWithGrant>>(
    "GET",
    `/hunts/${hunt.id}/rewards`,
  );
  const { recoveryCode } = await player.user.fetchJson<{ recoveryCode: string }>(
    "POST",
    "/me/recovery-code",
  );

  return {
    users: {
      anonymous: new TestUser(server, "", "", ""),
      nonMember: await createUser(server),
      removed: removed.user,
      player: player.user,
      author: author.user,
      coOrganizer,
      owner,
    },
    values: {
      huntId: hunt.id,
      taskId: task.id,
      rewardId: reward.id,
      photoId: photo.id,
      commentId: comment.id,
      key: photo.storageKey,
      participantId: author.participantId,
      competitorId: author.competitorId,
      teamId: player.competitorId,
      userId: coOrganizer.id,
      ownerId: coOrganizer.id,
      invitationId: invitation.id,
      reportId: await getFirstId(owner, `/hunts/${hunt.id}/reports`),
      completionId: await getFirstId(owner, `/hunts/${hunt.id}/completions`),
      deviceId: await getFirstId(author.user, "/me/devices"),
      notificationId: await getFirstId(author.user, "/notifications"),
      templateId: "city-walk",
      joinCode: hunt.joinCode,
      claimCode: rewards.items[0]?.grant?.claimCode,
      code: invitation.code,
      recoveryCode,
      deviceCredential: randomBytes(32).toString("hex"),
      clientId: randomUUID(),
      startsAt: START_TIME,
      endsAt: hunt.endsAt,
      completedAt: START_TIME,
      answer: ACCEPTED_ANSWER,
      teamName: "Herons",
    },
  };
}

/** Returns the smallest value that `schema` allows, using the world's values for named fields. */
export function buildMinimalValue(world: World, schema: JsonSchema, name = ""): unknown {
  if (name in world.values) return world.values[name];
  if (schema.enum) return schema.enum[0];
  const { type, properties = {}, required = [], items = {} } = schema;
  switch (Array.isArray(type) ? type[0] : type) {
    case "object":
      return Object.fromEntries(
        required.map((key) => [key, buildMinimalValue(world, properties[key] ?? {}, key)]),
      );
    case "array":
      return Array.from({ length: schema.minItems ?? 0 }, () => buildMinimalValue(world, items));
    case "integer":
    case "number":
      return schema.minimum ?? 0;
    case "boolean":
      return true;
    default:
      return "Text";
  }
}

export interface RequestParts {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body: unknown;
}

/** Fields that an operation's rules require although its schema does not. */
const EXTRA_BODY_FIELDS: Partial<Record<string, object>> = {
  createCompletion: { answer: ACCEPTED_ANSWER },
  createReward: { topRank: 1 },
};

export function buildValidRequest(world: World, operation: Operation): RequestParts {
  const { id, pathSchema, querySchema, bodySchema } = operation;
  return {
    path: buildMinimalValue(world, pathSchema) as RequestParts["path"],
    query: buildMinimalValue(world, querySchema) as RequestParts["query"],
    body: bodySchema && {
      ...(buildMinimalValue(world, bodySchema) as object),
      ...EXTRA_BODY_FIELDS[id],
    },
  };
}

function encodeUrlValue(value: unknown): string {
  const text = typeof value === "string" ? value : JSON.stringify(value ?? null);
  // Unlike encodeURIComponent, a byte-wise encoding does not throw on a lone surrogate.
  return Buffer.from(text).toString("hex").replace(/../g, "%$&");
}

/** Sends `parts`. An upload's file is a small JPEG, unless the body holds other bytes. */
export function sendOperation(
  { server, token }: TestUser,
  operation: Operation,
  { path, query, body }: RequestParts,
): Promise<LightMyRequestResponse> {
  const pathname = operation.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeUrlValue(path[name]),
  );
  const search = Object.entries(query).map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
  const request = { method: operation.method, url: `/api/v1${pathname}?${search.join("&")}` };
  const headers = token === "" ? {} : { authorization: `Bearer ${token}` };
  if (operation.isUpload) {
    const form = new FormData();
    form.append(
      "file",
      new Blob([body instanceof Uint8Array ? new Uint8Array(body) : jpeg]),
      "upload",
    );
    return server.app.inject({ ...request, headers, payload: form });
  }
  if (body === undefined) return server.app.inject({ ...request, headers });
  const jsonHeaders = { ...headers, "content-type": "application/json" };
  return server.app.inject({ ...request, headers: jsonHeaders, payload: JSON.stringify(body) });
}
