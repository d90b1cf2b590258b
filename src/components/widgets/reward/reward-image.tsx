import type { ReactElement } from "react";

import { Illustration } from "@/components/ui/illustration";
import { MediaImage } from "@/components/widgets/media/media-image";
import type { Reward } from "@/shared/api/rewards.queries";

interface RewardImageProps {
  reward: Pick<Reward, "imageKey" | "topRank">;
  size: number;
}

/** The reward's image, or else a trophy for a rank reward and a gift for a threshold reward. */
export function RewardImage({ reward, size }: RewardImageProps): ReactElement {
  const illustration = (
    <Illustration name={reward.topRank === null ? "gift" : "trophy"} size={size} />
  );
  if (!reward.imageKey) return illustration;
  return (
    <MediaImage
      mediaKey={reward.imageKey}
      size="thumbnail"
      fallback={illustration}
      style={{ width: size, height: size, borderRadius: size / 5 }}
    />
  );
}
