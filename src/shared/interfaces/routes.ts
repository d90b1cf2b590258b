import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { AccountParams, AuthParams } from "./route-params/account.params";
import type { EditorParams } from "./route-params/editor.params";
import type { NotificationsParams } from "./route-params/notifications.params";
import type { OrganizerParams } from "./route-params/organizer.params";
import type { PhotosParams } from "./route-params/photos.params";
import type { PlayParams } from "./route-params/play.params";

/** A tab takes no parameters: it reads its hunt with `useCurrentHunt`. */
export type HuntTabParams = {
  Tasks: undefined;
  Leaderboard: undefined;
  Photos: undefined;
  Rewards: undefined;
};

export type MainDrawerParams = {
  MyHunts: undefined;
  Hunt: { huntId: string } & Partial<NavigatorScreenParams<HuntTabParams>>;
};

export type RootStackParams = {
  Main: NavigatorScreenParams<MainDrawerParams> | undefined;
} & AuthParams &
  AccountParams &
  EditorParams &
  NotificationsParams &
  OrganizerParams &
  PhotosParams &
  PlayParams;

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- this is how `useNavigation` gets its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParams {}
  }
}
