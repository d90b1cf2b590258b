import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { Slider } from "@/components/ui/slider";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { formatCoordinates, parseCoordinates } from "@/shared/domain/coordinate-text";
import type { Coordinates } from "@/shared/interfaces/location";
import { useDevice } from "@/shared/providers/device.provider";

import { LocateButton } from "./locate-button";
import { PointPickerMap } from "./point-picker-map";
import { TASK_LIMITS, type TaskFormControl } from "./task-form.schema";

const RADIUS_STEP_M = 5;

export function GpsSection({ control }: { control: TaskFormControl }): ReactElement {
  const { maps } = useDevice();
  const { field: coordinatesField } = useController({ control, name: "coordinates" });
  const { field: radiusField } = useController({ control, name: "radiusM" });

  function setPoint(point: Coordinates): void {
    coordinatesField.onChange(formatCoordinates(point));
  }

  return (
    <>
      <View className="gap-2">
        {maps.isAvailable && (
          <PointPickerMap
            point={parseCoordinates(coordinatesField.value)}
            radiusM={radiusField.value}
            onChange={setPoint}
          />
        )}
        <LocateButton onLocate={setPoint} />
      </View>
      <Slider
        label="Check-in radius"
        value={radiusField.value}
        valueText={`${radiusField.value} m`}
        min={TASK_LIMITS.radiusM.minimum}
        max={TASK_LIMITS.radiusM.maximum}
        step={RADIUS_STEP_M}
        onChange={radiusField.onChange}
      />
      <FormTextField
        control={control}
        name="coordinates"
        label="Coordinates"
        placeholder="Latitude, longitude"
        hint="Type them, or paste them from a maps app."
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
      />
    </>
  );
}
