import { Type } from "typebox";

import { TEMPLATE_IDS } from "../../domain/templates/template.js";
import { createEnum } from "./common.js";
import { CreateRewardRequest } from "./rewards.js";
import { PortableTask } from "./tasks.js";

const TemplateId = createEnum("TemplateId", TEMPLATE_IDS);

export const TemplateParams = Type.Object({ templateId: TemplateId });

export const Template = Type.Object(
  {
    id: TemplateId,
    title: Type.String(),
    summary: Type.String(),
    description: Type.String(),
    durationHours: Type.Integer(),
    teamMode: Type.Boolean(),
    tasks: Type.Array(PortableTask),
    rewards: Type.Array(Type.Omit(CreateRewardRequest, ["clientId", "imageKey"])),
  },
  { title: "Template" },
);
