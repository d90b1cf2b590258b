import { Type } from "typebox";

import { normalizeAnswer } from "../../domain/answers.js";
import { normalizeCode } from "../../domain/codes.js";
import { DomainError, requireFound } from "../../domain/errors.js";
import type { Prize, PrizeCounts, PrizeStatus } from "../../domain/prizes.js";
import { createOptionalText, Id, TimeText } from "../../domain/value-schemas.js";
import type { Queryable } from "../../repositories/database.js";
import {
  findClaim,
  findPrizeRow,
  getPrizeCounts,
  listPrizeRows,
} from "../../repositories/prizes.js";
import { findReward, listRewards } from "../../repositories/rewards.js";
import { requireOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";

export interface ClaimReference {
  huntId: string;
  /** As scanned or typed. */
  claimCode: string;
}

type PrizePageRequest = PageRequest & { status?: PrizeStatus; rewardId?: string; search?: string };

const PrizeKey = Type.Tuple([createOptionalText(1000), TimeText, Id, Id]);

/** Resolves a claim code. The code of a withdrawn grant is valid again once it is earned again. */
export async function requirePrize(
  database: Queryable,
  { huntId, claimCode }: ClaimReference,
): Promise<Prize & { isHolderActive: boolean }> {
  const claim = await findClaim(database, huntId, normalizeCode(claimCode));
  if (!claim) throw new DomainError("unknown_claim_code", "No grant has this claimCode");
  if (claim.huntId !== huntId) {
    throw new DomainError("claim_code_of_other_hunt", "claimCode belongs to another hunt");
  }
  const row = await findPrizeRow(database, claim);
  if (!row) throw new DomainError("prize_withdrawn", "The grant of claimCode was withdrawn");
  const reward = requireFound(await findReward(database, row.rewardId), "reward");
  return { ...row, reward, isHolderActive: claim.isHolderActive };
}

export async function getPrize(
  { database }: Context,
  actor: Actor,
  reference: ClaimReference,
): Promise<Prize> {
  await requireOrganizer(database, actor, reference.huntId);
  return requirePrize(database, reference);
}

export async function countPrizes(
  { database }: Context,
  actor: Actor,
  huntId: string,
): Promise<PrizeCounts> {
  await requireOrganizer(database, actor, huntId);
  return getPrizeCounts(database, huntId);
}

export async function listPrizes(
  { database }: Context,
  actor: Actor,
  huntId: string,
  { status = "uncollected", rewardId, search = "", ...pageRequest }: PrizePageRequest,
): Promise<Page<Prize>> {
  await requireOrganizer(database, actor, huntId);
  const filter = {
    status,
    rewardId,
    search: search.trim(),
    normalizedSearch: normalizeAnswer(search),
  };
  const { items, nextCursor } = await readPage(pageRequest, {
    keySchema: PrizeKey,
    listRows: (range) => listPrizeRows(database, { huntId, ...filter, ...range }),
    getKey: (row) => [row.sortName, row.joinedAt, row.participantId, row.rewardId],
  });
  const rewards = await listRewards(database, huntId);
  const prizes = items.flatMap((row) => {
    const reward = rewards.find(({ id }) => id === row.rewardId);
    return reward ? [{ ...row, reward }] : [];
  });
  return { items: prizes, nextCursor };
}
