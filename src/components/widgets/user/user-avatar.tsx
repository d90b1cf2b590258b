import type { ReactElement } from "react";

import { Avatar } from "@/components/ui/avatar";
import type { User } from "@/shared/api/types";
import { useMediaSource } from "@/shared/hooks/use-media-source";

interface UserAvatarProps {
  user: Pick<User, "id" | "displayName" | "avatarKey">;
  size?: number;
}

export function UserAvatar({ user, size }: UserAvatarProps): ReactElement {
  const source = useMediaSource(user.avatarKey, "thumbnail");
  return <Avatar seed={user.id} name={user.displayName} source={source} size={size} />;
}
