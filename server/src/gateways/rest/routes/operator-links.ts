import { Type } from "typebox";

import type { Context } from "../../../usecases/context.js";
import { makeNullable } from "../../schemas/common.js";
import type { Api } from "../api.js";

const OptionalUrl = makeNullable(Type.String());

const OperatorLinks = Type.Object(
  { termsUrl: OptionalUrl, privacyUrl: OptionalUrl, contactUrl: OptionalUrl },
  { title: "OperatorLinks" },
);

export function addOperatorLinkRoutes(api: Api, context: Context): void {
  api.get(
    "/operator-links",
    { schema: { operationId: "getOperatorLinks", security: [], response: { 200: OperatorLinks } } },
    () => context.operatorLinks,
  );
}
