import type { Context } from "../../usecases/context.js";
import { addEventRoutes } from "../ws/routes.js";
import type { Api } from "./api.js";
import { requireAuthentication } from "./plugins/authentication.js";
import { applyDeclaredStatus } from "./plugins/success-status.js";
import { addAnnouncementRoutes } from "./routes/announcements.js";
import { addBlockRoutes } from "./routes/blocks.js";
import { addCommentRoutes } from "./routes/comments.js";
import { addExportRoutes } from "./routes/exports.js";
import { addHealthRoutes } from "./routes/health.js";
import { addHuntRoutes } from "./routes/hunts.js";
import { addMediaRoutes } from "./routes/media.js";
import { addNotificationRoutes } from "./routes/notifications.js";
import { addOperatorLinkRoutes } from "./routes/operator-links.js";
import { addOrganizerRoutes } from "./routes/organizers.js";
import { addParticipantRoutes } from "./routes/participants.js";
import { addPhotoRoutes } from "./routes/photos.js";
import { addPrizeRoutes } from "./routes/prizes.js";
import { addPublicDisplayRoutes } from "./routes/public-display.js";
import { addReportRoutes } from "./routes/reports.js";
import { addReviewRoutes } from "./routes/review.js";
import { addRewardRoutes } from "./routes/rewards.js";
import { addRosterRoutes } from "./routes/roster.js";
import { addScoreRoutes } from "./routes/scores.js";
import { addSessionRoutes } from "./routes/sessions.js";
import { addTaskRoutes } from "./routes/tasks.js";
import { addUserRoutes } from "./routes/users.js";

/** Adds every route under the API prefix. */
export function registerApi(api: Api, context: Context): void {
  requireAuthentication(api, context);
  applyDeclaredStatus(api);

  addAnnouncementRoutes(api, context);
  addBlockRoutes(api, context);
  addCommentRoutes(api, context);
  addEventRoutes(api, context);
  addExportRoutes(api, context);
  addHealthRoutes(api, context);
  addHuntRoutes(api, context);
  addMediaRoutes(api, context);
  addNotificationRoutes(api, context);
  addOperatorLinkRoutes(api, context);
  addOrganizerRoutes(api, context);
  addParticipantRoutes(api, context);
  addPhotoRoutes(api, context);
  addPrizeRoutes(api, context);
  addPublicDisplayRoutes(api, context);
  addReportRoutes(api, context);
  addReviewRoutes(api, context);
  addRewardRoutes(api, context);
  addRosterRoutes(api, context);
  addScoreRoutes(api, context);
  addSessionRoutes(api, context);
  addTaskRoutes(api, context);
  addUserRoutes(api, context);
}
