import type { Context } from "../context.js";
import { publishNotifications } from "../notifications/publish-notifications.js";

/** Signals a committed change that can affect a hunt's scores, totals, winners and grants. */
export function publishScoreChange(context: Context, huntId: string): void {
  context.signals.publish({ topic: "hunt", huntId });
  context.signals.publish({ topic: "scores", huntId });
  void publishNotifications(context);
}
