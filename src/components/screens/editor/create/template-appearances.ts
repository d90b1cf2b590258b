import type { IllustrationName } from "@/components/ui/illustrations";
import type { TemplateId } from "@/shared/api/templates.queries";
import { type Gradient, gradients } from "@/shared/theme/tokens";

interface TemplateAppearance {
  illustration: IllustrationName;
  gradient: Gradient;
}

const appearances: Record<TemplateId, TemplateAppearance> = {
  "office-offsite": { illustration: "briefcase", gradient: gradients.blue },
  "city-walk": { illustration: "city", gradient: gradients.amber },
  "campus-orientation": { illustration: "graduationCap", gradient: gradients.teal },
  "kids-party": { illustration: "partyPopper", gradient: gradients.violet },
  wedding: { illustration: "ring", gradient: gradients.berry },
};

/** A newer server can list a template that this version of the app does not know. */
export function getTemplateAppearance(templateId: TemplateId): TemplateAppearance {
  return appearances[templateId] ?? { illustration: "compass", gradient: gradients.indigo };
}
