import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { EditorNotice } from "@/components/screens/editor/common/editor-notice";
import { Button } from "@/components/ui/button";
import { Illustration } from "@/components/ui/illustration";
import { Screen } from "@/components/ui/screen";
import { TitleBlock } from "@/components/ui/title-block";
import { useToast } from "@/components/ui/toast.provider";
import { FormTextField } from "@/components/widgets/form/form-fields";
import { getErrorMessage } from "@/shared/api/error-messages";
import { createRequiredTextSchema } from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import { useAcceptInvitation } from "@/shared/api/organizers.queries";
import { useBackButton } from "@/shared/hooks/use-header-buttons";
import { useOpenHunt } from "@/shared/hooks/use-open-hunt";
import type { RootScreenProps } from "@/shared/interfaces/routes";

const schema = z.object({
  code: createRequiredTextSchema(REQUEST_LIMITS.acceptOrganizerInvitation.code, "Enter your code"),
});

export function JoinAsOrganizerScreen({
  navigation,
  route,
}: RootScreenProps<"JoinAsOrganizer">): ReactElement {
  const showToast = useToast();
  const openHunt = useOpenHunt();
  const acceptMutation = useAcceptInvitation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    values: { code: route.params?.code ?? "" },
  });

  const submitCode = handleSubmit(async ({ code }) => {
    try {
      const hunt = await acceptMutation.mutateAsync(code);
      showToast({ tone: "success", message: "You now organize this hunt" });
      navigation.popToTop();
      openHunt(hunt, "organizing");
    } catch (error) {
      setError("code", { message: getErrorMessage(error) });
    }
  });

  return (
    <Screen
      title="Co-organize"
      left={useBackButton()}
      footer={
        <>
          <EditorNotice />
          <Button
            label="Join as co-organizer"
            isLoading={acceptMutation.isPending}
            onPress={submitCode}
          />
        </>
      }
    >
      <View className="items-center gap-4 py-4">
        <Illustration name="key" size={96} />
        <TitleBlock
          title="Help run a hunt"
          message="Enter the code that the hunt’s owner sent you. It works once."
        />
      </View>
      <FormTextField
        control={control}
        name="code"
        label="Co-organizer code"
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => !acceptMutation.isPending && void submitCode()}
      />
    </Screen>
  );
}
