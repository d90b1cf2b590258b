import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextField } from "./text-field";

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      inputClassName="pl-2.5"
      left={
        <View className="pl-4">
          <Icon icon={Search} tone="secondary" size={20} />
        </View>
      }
      right={
        props.value !== "" && (
          <IconButton
            icon={X}
            label="Clear search"
            variant="plain"
            tone="secondary"
            onPress={() => props.onChangeText("")}
          />
        )
      }
    />
  );
}
