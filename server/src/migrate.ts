import { loadConfig } from "./config.js";
import { migrateDatabase } from "./repositories/migrations.js";
import { explainDatabaseFailure, runEntryPoint } from "./startup.js";

await runEntryPoint(async () => {
  const { databaseUrl } = loadConfig();
  const names = await explainDatabaseFailure(databaseUrl, () => migrateDatabase(databaseUrl));
  console.log(names.length > 0 ? `Applied ${names.join(", ")}` : "The database is up to date");
});
