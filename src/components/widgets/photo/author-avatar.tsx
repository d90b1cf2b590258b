import type { ReactElement } from "react";

import { UserAvatar } from "@/components/widgets/user/user-avatar";
import type { Author } from "@/shared/domain/photos";

export function AuthorAvatar({ author, size }: { author: Author; size: number }): ReactElement {
  return <UserAvatar user={{ ...author, id: author.id ?? author.displayName }} size={size} />;
}
