import Gift from "lucide-react-native/icons/gift";
import Images from "lucide-react-native/icons/images";
import ListChecks from "lucide-react-native/icons/list-checks";
import Trophy from "lucide-react-native/icons/trophy";
import type { ComponentType } from "react";

import { HuntHomeScreen } from "@/components/screens/hunt/hunt-home.screen";
import { LeaderboardScreen } from "@/components/screens/hunt/leaderboard.screen";
import { RewardsScreen } from "@/components/screens/hunt/rewards.screen";
import { PhotoStreamScreen } from "@/components/screens/photos/photo-stream.screen";
import type { IconComponent } from "@/components/ui/icon";
import type { Hunt } from "@/shared/api/types";
import { canSeeLeaderboard, canSeePhotoStream } from "@/shared/domain/hunt-visibility";
import { capitalizeText, getVocabulary } from "@/shared/domain/vocabulary";
import type { HuntTabParams } from "@/shared/interfaces/routes";

export interface HuntTab {
  /** In lower case, it ends the tab's link: `hunts/:huntId/tasks`. */
  name: keyof HuntTabParams;
  icon: IconComponent;
  component: ComponentType;
  /** Defaults to `name`. */
  getLabel?: (hunt: Hunt) => string;
  /** Defaults to visible for every member. */
  isVisible?: (hunt: Hunt) => boolean;
}

/** In display order. A hunt opens on its first visible tab. */
export const huntTabs: HuntTab[] = [
  {
    name: "Tasks",
    icon: ListChecks,
    component: HuntHomeScreen,
    getLabel: (hunt) => capitalizeText(getVocabulary(hunt).tasks),
  },
  { name: "Leaderboard", icon: Trophy, component: LeaderboardScreen, isVisible: canSeeLeaderboard },
  { name: "Photos", icon: Images, component: PhotoStreamScreen, isVisible: canSeePhotoStream },
  { name: "Rewards", icon: Gift, component: RewardsScreen },
];
