import type { ReactElement } from "react";
import { View } from "react-native";

import { ListGroup, ListRow } from "@/components/ui/list";
import { SectionHeader } from "@/components/ui/section-header";
import { InverseSurface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { TitleBlock } from "@/components/ui/title-block";
import type { Hunt } from "@/shared/api/types";
import { getVocabulary } from "@/shared/domain/vocabulary";
import { COMPACT_FONT_SCALE_LIMIT } from "@/shared/theme/tokens";

import { FILE_SIZE_LIMIT_TEXT } from "./use-task-import";

const EXAMPLE_ROWS = [
  ["Type", "Title", "Points"],
  ["photo", "Team selfie", "100"],
  ["info", "Welcome", "10"],
  ["QR", "Hidden code", "150"],
];

const CELL_CLASSES = ["w-1/4", "flex-1", "w-1/4 text-right"];

export function ImportGuide({ format }: Pick<Hunt, "format">): ReactElement {
  return (
    <>
      <ExampleSheet />
      <TitleBlock
        title={`One row, one ${getVocabulary({ format }).task}`}
        message={`Choose a CSV or Excel (.xlsx) file of up to ${FILE_SIZE_LIMIT_TEXT}. You’ll see everything before it’s added.`}
      />
      <SectionHeader title="Columns, in any order" className="mt-2" />
      <ListGroup className="py-1.5">
        <ListRow
          label="Type, Title, Points"
          description="For every row. The type is photo, question, QR, GPS or info."
        />
        <ListRow
          label="Question, Answers, Choices"
          description="For questions. Put | between answers. Add choices to make it multiple choice."
        />
        <ListRow
          label="Latitude, Longitude, Radius"
          description="For GPS check-ins. The radius is 50 m if left empty."
        />
        <ListRow
          label={`Instructions, Hint, ${format === "hunt" ? "Hint cost, " : ""}Reveal text`}
          description="Optional, for any type."
        />
      </ListGroup>
    </>
  );
}

function ExampleSheet(): ReactElement {
  return (
    <View aria-hidden>
      <InverseSurface className="rounded-card px-5 py-2">
        {EXAMPLE_ROWS.map((cells, rowIndex) => (
          <View
            key={rowIndex}
            className={`flex-row gap-2 py-2.5 ${rowIndex > 0 ? "border-t border-black/10" : ""}`}
          >
            {cells.map((cell, columnIndex) => (
              <Text
                key={cell}
                variant={rowIndex === 0 ? "detailStrong" : "detail"}
                tone={rowIndex === 0 ? "accent" : "primary"}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                className={CELL_CLASSES[columnIndex]}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </InverseSurface>
    </View>
  );
}
