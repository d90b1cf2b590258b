import { migrateDatabase } from "../src/repositories/migrations.js";
import { runEntryPoint } from "../src/startup.js";
import { createDatabaseIfMissing, loadDevelopmentConfig } from "./databases.js";

await runEntryPoint(async () => {
  const { databaseUrl } = loadDevelopmentConfig();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
});
