import Copy from "lucide-react-native/icons/copy";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { mergeClasses } from "@/shared/theme/merge-classes";

import { IconButton } from "./icon-button";
import { InverseSurface } from "./surface";
import { Text } from "./text";

const MAX_QR_SIZE = 264;
/** The smallest QR code is 21 modules wide, so this fraction is at least the 4 modules required. */
const QUIET_ZONE_FRACTION = 4 / 21;
const SHORT_CODE_LENGTH = 8;

interface QrCardProps {
  /** The payload to encode. */
  value: string;
  title: string;
  subtitle?: string;
  /** The typed alternative to scanning, shown under the QR code. */
  code?: string;
  onCopyCode?: () => void;
  children?: ReactNode;
  className?: string;
}

export function QrCard({
  value,
  title,
  subtitle,
  code,
  onCopyCode,
  children,
  className,
}: QrCardProps): ReactElement {
  const size = Math.min(useWindowDimensions().width - 80, MAX_QR_SIZE);
  return (
    <InverseSurface className={mergeClasses("items-center rounded-panel px-5 py-7", className)}>
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="detail" tone="secondary" className="mt-1 text-center">
          {subtitle}
        </Text>
      ) : null}
      <View accessible role="img" aria-label={`QR code for ${title}`}>
        <QRCode value={value} size={size} quietZone={size * QUIET_ZONE_FRACTION} />
      </View>
      {code ? (
        <View className="min-h-16 flex-row items-center justify-center self-stretch rounded-row bg-surfaceInverseRaised px-3 py-2">
          <Text
            selectable
            variant={code.length > SHORT_CODE_LENGTH ? "label" : "title"}
            className={mergeClasses(
              "shrink text-center",
              code.length <= SHORT_CODE_LENGTH && "tracking-[3px]",
            )}
          >
            {code}
          </Text>
          {onCopyCode && (
            <IconButton
              icon={Copy}
              label="Copy code"
              variant="plain"
              size="small"
              tone="secondary"
              onPress={onCopyCode}
            />
          )}
        </View>
      ) : null}
      {children}
    </InverseSurface>
  );
}
