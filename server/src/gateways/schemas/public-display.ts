import { Type } from "typebox";

import { makeNullable } from "./common.js";

export const PublicDisplay = Type.Object(
  { url: makeNullable(Type.String({ description: "Null while the display is off." })) },
  { title: "PublicDisplay" },
);
