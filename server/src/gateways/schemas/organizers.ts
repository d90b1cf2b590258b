import { Type } from "typebox";

import { Id } from "../../domain/value-schemas.js";
import { createBody, makeNullable, Time } from "./common.js";
import { TypedCode } from "./participants.js";

export const OrganizerParams = Type.Object({ huntId: Id, userId: Id });
export const InvitationParams = Type.Object({ huntId: Id, invitationId: Id });

export const Organizer = Type.Object(
  {
    userId: Id,
    displayName: Type.String(),
    avatarKey: makeNullable(Id),
    isOwner: Type.Boolean(),
    joinedAt: Time,
  },
  { title: "Organizer" },
);

export const OrganizerInvitation = Type.Object(
  { id: Id, createdAt: Time, expiresAt: Time },
  { title: "OrganizerInvitation" },
);

export const NewOrganizerInvitation = Type.Object(
  { ...OrganizerInvitation.properties, code: Type.String({ description: "Returned only once." }) },
  { title: "NewOrganizerInvitation" },
);

export const AcceptInvitationRequest = createBody("AcceptInvitationRequest", { code: TypedCode });

export const TransferHuntRequest = createBody("TransferHuntRequest", { ownerId: Id });
