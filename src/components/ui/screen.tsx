import type { ReactElement, ReactNode } from "react";
import { RefreshControl, View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";
import { colors } from "@/shared/theme/tokens";

import { FormScrollView } from "./form-scroll-view";
import { KeyboardFrame, ScreenFooter } from "./screen-footer";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { useContentBottomInset } from "./tab-bar";
import { usePullToRefresh } from "./use-pull-to-refresh";

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** `scroll` adds a scroll view with gutters. `fill` adds neither, for a list or a camera. */
  layout?: "scroll" | "fill";
  /** The main actions, pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Drawn behind the header and the body. */
  background?: ReactNode;
  /** Leaves room for the floating tab bar under a `scroll` body. */
  hasTabBar?: boolean;
  /** Enables pull to refresh on a `scroll` body. */
  onRefresh?: () => unknown;
  contentClassName?: string;
}

/** The frame of every screen. */
export function Screen({
  children,
  layout = "scroll",
  footer,
  background,
  hasTabBar = false,
  onRefresh,
  contentClassName,
  ...headerProps
}: ScreenProps): ReactElement {
  const bottomInset = useContentBottomInset(hasTabBar);
  const { isRefreshing, startRefresh } = usePullToRefresh(onRefresh);
  return (
    <View className="flex-1 bg-background">
      {background}
      <KeyboardFrame>
        <ScreenHeader {...headerProps} />
        {layout === "scroll" ? (
          <FormScrollView
            contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 12 : bottomInset }}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={startRefresh}
                  tintColor={colors.accentText}
                />
              )
            }
          >
            <View className={mergeClasses("grow gap-4 px-gutter pt-2", contentClassName)}>
              {children}
            </View>
          </FormScrollView>
        ) : (
          <View className={mergeClasses("flex-1", contentClassName)}>{children}</View>
        )}
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardFrame>
    </View>
  );
}
