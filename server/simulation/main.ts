/** Plays a team event under faults, then restores a backup of it and plays on in the copy. */
import { execFile } from "node:child_process";
import { cp } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs, promisify } from "node:util";

import { parseInteger } from "../bench/options.js";
import { getCyclicItem } from "../bench/support/load.js";
import { migrateDatabase } from "../src/repositories/migrations.js";
import { runEntryPoint } from "../src/startup.js";
import { assertScoresRecomputed, assertStoredOnce } from "./checks.js";
import { Deployment } from "./deployment.js";
import {
  type Acknowledgement,
  createEvent,
  joinAsNewPlayer,
  type SimulatedEvent,
  submitTask,
} from "./event.js";
import { createPlan, type PlannedSubmission } from "./plan.js";

const PLAYER_COUNT = 300;
const POLL_INTERVAL_MS = 20;

const runCommand = promisify(execFile);

/** Injects a fault each time another fifth of the submissions has been acknowledged. */
async function injectFaults(deployment: Deployment, getProgress: () => number): Promise<void> {
  async function restartServer(): Promise<void> {
    await deployment.killServer();
    await deployment.startServer();
  }
  const cutConnections = (): Promise<void> => deployment.cutDatabaseConnections();
  // The last fault leaves the process running, so it must recover unaided.
  const faults = [restartServer, cutConnections, restartServer, cutConnections];
  for (const [index, injectFault] of faults.entries()) {
    while (getProgress() < (index + 1) / (faults.length + 1)) await sleep(POLL_INTERVAL_MS);
    await injectFault();
  }
}

async function playUnderFaults(
  deployment: Deployment,
  { playerTokens, tasks }: SimulatedEvent,
  plan: PlannedSubmission[][],
): Promise<Acknowledgement[]> {
  const acknowledgements: Acknowledgement[] = [];
  const submissionCount = plan.flat().length;
  const players = plan.map(async (submissions, playerIndex) => {
    const token = getCyclicItem(playerTokens, playerIndex);
    for (const submission of submissions) {
      const task = getCyclicItem(tasks, submission.taskIndex);
      acknowledgements.push(await submitTask(deployment, token, task, submission));
    }
  });
  await Promise.all([
    ...players,
    injectFaults(deployment, () => acknowledgements.length / submissionCount),
  ]);
  return acknowledgements;
}

/** Follows the steps of docs/deployment.md, while the source's server is running. */
async function restoreBackup(source: Deployment, target: Deployment): Promise<void> {
  const dumpPath = path.join(target.mediaDirectory, "..", "waypost.dump");
  await runCommand("pg_dump", ["--format=custom", `--file=${dumpPath}`, source.databaseUrl]);
  await cp(source.mediaDirectory, target.mediaDirectory, { recursive: true });
  await runCommand("pg_restore", ["--no-owner", `--dbname=${target.databaseUrl}`, dumpPath]);
  await migrateDatabase(target.databaseUrl);
  await target.startServer();
}

async function endAndCheck(
  deployment: Deployment,
  event: SimulatedEvent,
  acknowledgements: Acknowledgement[],
): Promise<void> {
  await deployment.sendRequest({
    method: "PATCH",
    path: `/hunts/${event.hunt.id}`,
    token: event.organizerToken,
    body: { endsAt: new Date() },
  });
  await assertStoredOnce(deployment, event, acknowledgements);
  await assertScoresRecomputed(deployment, event);
}

async function runSimulation(seed: number, original: Deployment, copy: Deployment): Promise<void> {
  await migrateDatabase(original.databaseUrl);
  await original.startServer();
  const event = await createEvent(original, PLAYER_COUNT);
  const acknowledgements = await playUnderFaults(original, event, createPlan(seed, PLAYER_COUNT));
  await restoreBackup(original, copy);
  await endAndCheck(original, event, acknowledgements);
  console.log(
    `Seed ${seed}: ${acknowledgements.length} completions are stored once, after ${original.retryCount} retries`,
  );

  const token = await joinAsNewPlayer(copy, event.hunt, "After the restore");
  for (const task of event.tasks) {
    acknowledgements.push(
      await submitTask(copy, token, task, { delivery: "normal", offlineMs: 0 }),
    );
  }
  await endAndCheck(copy, event, acknowledgements);
  console.log("The restored copy holds them all, and play continues on it");
}

await runEntryPoint(async () => {
  const { values } = parseArgs({ options: { seed: { type: "string", default: "1" } } });
  const seed = parseInteger("seed", values.seed, 0, 2 ** 31 - 1);
  const deployments = await Promise.all([Deployment.create(), Deployment.create()]);
  try {
    await runSimulation(seed, ...deployments);
  } finally {
    await Promise.all(deployments.map((deployment) => deployment.close()));
  }
});
