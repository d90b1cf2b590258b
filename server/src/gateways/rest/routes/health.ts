import { Type } from "typebox";

import { DomainError } from "../../../domain/errors.js";
import { pingDatabase } from "../../../repositories/health.js";
import type { Context } from "../../../usecases/context.js";
import type { Api } from "../api.js";

export function addHealthRoutes(api: Api, context: Context): void {
  api.get(
    "/health",
    {
      schema: {
        operationId: "getHealth",
        security: [],
        response: { 200: Type.Object({ status: Type.Literal("ok") }) },
      },
    },
    async () => {
      await pingDatabase(context.database).catch((cause: unknown) => {
        throw new DomainError("service_unavailable", "The database does not answer", { cause });
      });
      return { status: "ok" as const };
    },
  );
}
