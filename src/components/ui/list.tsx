import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/shared/theme/merge-classes";

import { Card } from "./card";
import { Icon, type IconComponent } from "./icon";
import { SwitchIndicator } from "./switch";
import { Text } from "./text";
import { useIsLargeText } from "./use-is-large-text";

const ROW_CLASSES = "min-h-[54px] flex-row items-center gap-3 px-4 py-2.5";

export function ListGroup({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return <Card className={mergeClasses("overflow-hidden p-0", className)}>{children}</Card>;
}

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  /** Replaces `icon`, for example with an `Avatar`. */
  left?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({
  label,
  description,
  icon,
  left,
  isDestructive = false,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  return (
    <>
      {left ?? (icon && <Icon icon={icon} tone={isDestructive ? "danger" : "accent"} />)}
      <View className="flex-1">
        <Text variant="bodyStrong" tone={isDestructive ? "danger" : "primary"}>
          {label}
        </Text>
        {children}
        {description ? (
          <Text variant="detail" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  value?: string;
  right?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is not destructive and has no `right`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  value,
  right,
  onPress,
  hasChevron,
  isDisabled = false,
  ...contentProps
}: ListRowProps): ReactElement {
  const isChevronVisible = hasChevron ?? Boolean(onPress && !right && !contentProps.isDestructive);
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <Text
      variant="detail"
      tone="secondary"
      className={isLargeText ? undefined : "max-w-[45%] text-right"}
    >
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      <RowContent {...contentProps}>{isLargeText && valueText}</RowContent>
      {!isLargeText && valueText}
      {right}
      {isChevronVisible && <Icon icon={ChevronRight} tone="secondary" size={18} />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={contentProps.label}
      accessibilityHint={[value, contentProps.description].filter(Boolean).join(", ")}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClasses(ROW_CLASSES, "active:opacity-60", isDisabled && "opacity-50")}
    >
      {content}
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...contentProps
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={contentProps.label}
      accessibilityHint={contentProps.description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={mergeClasses(ROW_CLASSES, "active:opacity-60")}
    >
      <RowContent {...contentProps} />
      <View className={isDisabled ? "opacity-40" : undefined}>
        <SwitchIndicator isOn={isOn} />
      </View>
    </Pressable>
  );
}
