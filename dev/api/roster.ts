import { readData, type Schemas } from "./client";
import type { ApiUser } from "./users";

type Hunt = Pick<Schemas["Hunt"], "id">;

export async function prepareTeam(organizer: ApiUser, hunt: Hunt, teamName: string): Promise<void> {
  const params = { path: { huntId: hunt.id } };
  await organizer.client.POST("/hunts/{huntId}/teams", { params, body: { teamName } });
}

export async function updateJoiningRules(
  organizer: ApiUser,
  hunt: Hunt,
  body: Schemas["JoiningRulesRequest"],
): Promise<void> {
  const params = { path: { huntId: hunt.id } };
  await organizer.client.PATCH("/hunts/{huntId}/joining-rules", { params, body });
}

export async function disqualifyCompetitor(
  organizer: ApiUser,
  { huntId, competitorId }: Schemas["Participant"],
): Promise<void> {
  await organizer.client.PUT("/hunts/{huntId}/competitors/{competitorId}/disqualification", {
    params: { path: { huntId, competitorId } },
    body: { isDisqualified: true },
  });
}

async function createOrganizerCode(owner: ApiUser, hunt: Hunt): Promise<string> {
  const params = { path: { huntId: hunt.id } };
  const { code } = await readData(
    owner.client.POST("/hunts/{huntId}/organizer-invitations", { params }),
  );
  return code;
}

export async function addCoOrganizer(owner: ApiUser, hunt: Hunt, user: ApiUser): Promise<void> {
  await user.client.POST("/organizers", { body: { code: await createOrganizerCode(owner, hunt) } });
}
