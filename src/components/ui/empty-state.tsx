import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";

import { Illustration } from "./illustration";
import type { IllustrationName } from "./illustrations";
import { TitleBlock } from "./title-block";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  /** Says what to do next. */
  message?: string;
  /** Actions under the message. */
  children?: ReactNode;
  className?: string;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
  className,
}: EmptyStateProps): ReactElement {
  return (
    <View
      className={mergeClasses("grow items-center justify-center gap-6 px-gutter py-9", className)}
    >
      <Illustration name={illustration} />
      <TitleBlock title={title} message={message} />
      {children ? <View className="min-w-44 gap-2">{children}</View> : null}
    </View>
  );
}
