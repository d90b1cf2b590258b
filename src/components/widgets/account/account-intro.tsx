import type { ReactElement } from "react";
import { View } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import type { IllustrationName } from "@/components/ui/illustrations";
import { TitleBlock } from "@/components/ui/title-block";

interface AccountIntroProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** The picture and explanation at the top of an account screen. */
export function AccountIntro({ illustration, title, message }: AccountIntroProps): ReactElement {
  return (
    <View className="items-center gap-4 pb-3 pt-2">
      <Illustration name={illustration} size={104} />
      <TitleBlock title={title} message={message} />
    </View>
  );
}
