import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { z } from "zod";

import { Text } from "@/components/ui/text";
import type { Position } from "@/shared/interfaces/location";

import { PanelButton, PanelInput } from "./panel-fields";

const numberText = z.string().trim().min(1).transform(Number);
const positionSchema = z.object({
  lat: numberText.pipe(z.number().min(-90).max(90)),
  lng: numberText.pipe(z.number().min(-180).max(180)),
  accuracyM: numberText.pipe(z.number().min(0)),
});

interface LocationFormProps {
  initialPosition: Position;
  onSubmit: (position: z.infer<typeof positionSchema>) => void;
}

export function LocationForm({ initialPosition, onSubmit }: LocationFormProps): ReactElement {
  const [lat, setLat] = useState(String(initialPosition.lat));
  const [lng, setLng] = useState(String(initialPosition.lng));
  const [accuracyM, setAccuracyM] = useState(String(initialPosition.accuracyM ?? ""));
  const { data: position } = positionSchema.safeParse({ lat, lng, accuracyM });

  return (
    <>
      <View className="flex-row items-end gap-1">
        <PanelInput label="Latitude" value={lat} onChange={setLat} />
        <PanelInput label="Longitude" value={lng} onChange={setLng} />
        <PanelInput label="Accuracy (m)" value={accuracyM} onChange={setAccuracyM} />
        {position && <PanelButton label="Move" onPress={() => onSubmit(position)} />}
      </View>
      {!position && (
        <Text variant="caption" tone="danger">
          Enter a latitude from -90 to 90, a longitude from -180 to 180 and an accuracy of 0 or
          more.
        </Text>
      )}
    </>
  );
}
