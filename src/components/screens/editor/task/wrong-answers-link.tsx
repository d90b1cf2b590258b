import { StackActions, useNavigation } from "@react-navigation/native";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui/list";
import type { Task } from "@/shared/api/types";

/** Replaces the Task Editor, whose form would otherwise lack an answer accepted meanwhile. */
export function WrongAnswersLink({ task }: { task: Task }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        label="Wrong answers"
        description="Adding an answer also credits everyone who gave it earlier"
        icon={Lightbulb}
        onPress={() =>
          navigation.dispatch(
            StackActions.replace("WrongAnswers", { huntId: task.huntId, taskId: task.id }),
          )
        }
      />
    </ListGroup>
  );
}
