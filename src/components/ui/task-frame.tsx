import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";

import { FormScrollView } from "./form-scroll-view";
import { KeyboardFrame, ScreenFooter, useBottomPadding } from "./screen-footer";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { InverseSurface } from "./surface";

interface TaskFrameProps extends Omit<ScreenHeaderProps, "isFrosted"> {
  /** Fills the area above the panel and continues under its rounded corners. */
  media: ReactNode;
  /** Keeps room for a scanner or a map, however long the panel's content is. */
  isMediaEssential?: boolean;
  /** Makes the panel only as high as its content, which leaves the rest to a map. */
  isPanelCompact?: boolean;
  /** Keeps room for an image, but less, because the keyboard may share the screen. */
  hasImage?: boolean;
  children: ReactNode;
  footer?: ReactNode;
}

/** Media above and a white panel below. The panel grows with its content, then scrolls. */
export function TaskFrame({
  media,
  isMediaEssential = false,
  isPanelCompact = false,
  hasImage = false,
  children,
  footer,
  ...headerProps
}: TaskFrameProps): ReactElement {
  const bottomPadding = useBottomPadding();
  return (
    <View className="flex-1 bg-background">
      <KeyboardFrame>
        <View
          pointerEvents="box-none"
          className={mergeClasses(
            "grow",
            hasImage && "min-h-[28%]",
            isMediaEssential && "min-h-[42%]",
          )}
        >
          <View className="absolute inset-x-0 -bottom-10 top-0 overflow-hidden">{media}</View>
          <ScreenHeader {...headerProps} isFrosted />
        </View>
        <InverseSurface
          className={mergeClasses(
            "shrink justify-between overflow-hidden rounded-t-panel",
            !isPanelCompact && "min-h-[42%]",
          )}
        >
          <FormScrollView style={{ flexGrow: 0 }}>
            <View
              className="gap-3 px-6 pt-7"
              style={{ paddingBottom: footer ? 12 : bottomPadding }}
            >
              {children}
            </View>
          </FormScrollView>
          {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
        </InverseSurface>
      </KeyboardFrame>
    </View>
  );
}

/** The rounded frame shared by the camera, the scanner and the photo preview. */
export function MediaFrame({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClasses("flex-1 overflow-hidden rounded-panel bg-surface", className)}
      {...props}
    />
  );
}
