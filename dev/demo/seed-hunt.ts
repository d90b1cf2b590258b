import { selectGradient } from "../../src/shared/theme/seed";
import type { Schemas } from "../api/client";
import { postComment } from "../api/comments";
import {
  createHunt,
  createReward,
  createTask,
  getTimeInHours,
  type LaunchedHunt,
  launchHunt,
  updateHunt,
} from "../api/hunts";
import { uploadImage } from "../api/media";
import { completeTask, joinHunt, submitPhoto, submitWrongAnswer } from "../api/play";
import type { ApiUser } from "../api/users";
import { drawBackground, drawIcon, drawPhoto } from "./artwork";
import type { DemoHunt, DemoPhoto, DemoTask, PlayerName } from "./demo-hunt";

export type DemoUsers = ReadonlyMap<PlayerName, ApiUser>;

type Task = Schemas["Task"];

const LOGO_PADDING = 48;

export function getUser(users: DemoUsers, name: PlayerName): ApiUser {
  const user = users.get(name);
  if (!user) throw new Error(`No demo user is named ${name}.`);
  return user;
}

function getTask(tasks: Task[], taskIndex: number): Task {
  const task = tasks[taskIndex];
  if (!task) throw new Error(`taskIndex ${taskIndex} is out of range.`);
  return task;
}

async function uploadBranding(
  organizer: ApiUser,
  { branding }: DemoHunt,
): Promise<{ logoKey?: string; backgroundKey?: string }> {
  if (!branding) return {};
  const logo = await drawIcon(branding.logo, LOGO_PADDING);
  const background = await drawBackground(branding.background, branding.gradient);
  return {
    logoKey: (await uploadImage(organizer, logo)).key,
    backgroundKey: (await uploadImage(organizer, background)).key,
  };
}

async function uploadTaskImage(organizer: ApiUser, emoji: string, title = emoji): Promise<string> {
  const image = await drawPhoto(emoji, selectGradient(title));
  return (await uploadImage(organizer, image)).key;
}

async function seedTasks(
  organizer: ApiUser,
  hunt: Schemas["Hunt"],
  demoTasks: DemoTask[],
): Promise<Task[]> {
  const tasks: Task[] = [];
  for (const { emoji, prerequisiteIndex, ...fields } of demoTasks) {
    const imageKey = emoji && (await uploadTaskImage(organizer, emoji, fields.title));
    const prerequisiteTaskId =
      prerequisiteIndex === undefined ? undefined : getTask(tasks, prerequisiteIndex).id;
    tasks.push(await createTask(organizer, hunt, { ...fields, imageKey, prerequisiteTaskId }));
  }
  return tasks;
}

async function seedPhoto(
  author: ApiUser,
  task: Task,
  { emoji, caption, likeCount, comments = [] }: DemoPhoto,
  members: DemoUsers,
): Promise<void> {
  const image = await drawPhoto(emoji, selectGradient(caption));
  const { photoId } = (await submitPhoto(author, task, { image, caption })).completion;
  if (!photoId) throw new Error(`The task "${task.title}" is not a photo task.`);

  const params = { path: { photoId } };
  const likingUsers = [...members.values()].slice(-likeCount);
  await Promise.all(
    likingUsers.map(({ client }) => client.PUT("/photos/{photoId}/like", { params })),
  );
  for (const [name, body] of comments) await postComment(getUser(members, name), photoId, body);
}

async function seedPlayers(
  hunt: LaunchedHunt,
  tasks: Task[],
  { players }: DemoHunt,
  users: DemoUsers,
): Promise<void> {
  const members = new Map(players.map(({ name }) => [name, getUser(users, name)]));
  for (const { name, teamName } of players) await joinHunt(getUser(users, name), hunt, teamName);

  // In reverse, so that the first players' photos are the newest.
  for (const { name, taskIndexes = [], photos = [], wrongAnswer } of [...players].reverse()) {
    const user = getUser(users, name);
    for (const taskIndex of taskIndexes) await completeTask(user, getTask(tasks, taskIndex));
    if (wrongAnswer)
      await submitWrongAnswer(user, getTask(tasks, wrongAnswer.taskIndex), wrongAnswer.answer);
    for (const photo of photos) {
      await seedPhoto(user, getTask(tasks, photo.taskIndex), photo, members);
    }
  }
}

export async function seedHunt(
  organizer: ApiUser,
  demoHunt: DemoHunt,
  users: DemoUsers,
): Promise<Schemas["Hunt"]> {
  const { title, description, teamMode, state, startsInHours, durationHours } = demoHunt;
  const draft = await createHunt(organizer, {
    title,
    description,
    teamMode,
    format: demoHunt.format,
    hasLeaderboard: demoHunt.hasLeaderboard,
    startsAt: getTimeInHours(startsInHours),
    endsAt: getTimeInHours(startsInHours + durationHours),
    ...(await uploadBranding(organizer, demoHunt)),
  });
  const tasks = await seedTasks(organizer, draft, demoHunt.tasks);
  for (const { emoji, ...fields } of demoHunt.rewards) {
    const { key } = await uploadImage(organizer, await drawIcon(emoji));
    await createReward(organizer, draft, { ...fields, imageKey: key });
  }
  if (state === "draft") return draft;

  const hunt = await launchHunt(organizer, draft);
  await seedPlayers(hunt, tasks, demoHunt, users);
  return state === "ended" ? updateHunt(organizer, hunt, { endsAt: getTimeInHours(0) }) : hunt;
}
