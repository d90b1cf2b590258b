import type { ImportPreview } from "../../src/gateways/schemas/task-imports.js";
import type { Task } from "../../src/gateways/schemas/tasks.js";
import type { HuntJson, TaskJson } from "./fixtures.js";
import { sendUpload } from "./images.js";
import type { Json, JsonPage, TestUser } from "./test-user.js";

export async function previewImport(
  organizer: TestUser,
  hunt: HuntJson,
  content: Buffer | string,
): Promise<Json<typeof ImportPreview>> {
  const path = `/hunts/${hunt.id}/task-imports/preview`;
  const response = await sendUpload(organizer, Buffer.from(content), path);
  if (response.statusCode !== 200) throw new Error(`The preview failed: ${response.body}`);
  return response.json();
}

export async function listTasks(user: TestUser, hunt: HuntJson): Promise<TaskJson[]> {
  return (await user.fetchJson<JsonPage<typeof Task>>("GET", `/hunts/${hunt.id}/tasks`)).items;
}
