import type { TestProject } from "vitest/node";

import { createTemporaryDatabase, loadDevelopmentConfig } from "../../scripts/databases.js";
import { closeContext, createContext, startContext } from "../../src/context.js";
import { migrateDatabase } from "../../src/repositories/migrations.js";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database, which each test file copies. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const config = loadDevelopmentConfig();
  const template = await createTemporaryDatabase(config.databaseUrl);
  await migrateDatabase(template.url);
  // Starting once creates the job queue's schema.
  const context = await createContext({ ...config, databaseUrl: template.url });
  await startContext(context);
  await closeContext(context);

  project.provide("templateDatabaseUrl", template.url);
  return () => template.drop();
}
