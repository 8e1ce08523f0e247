import { useForm } from "react-hook-form";

import { LIMITS } from "../../api/generated/limits";
import { useClient } from "../../client/hooks/useClient";
import { updateDisplayName } from "../../client/mutations/profile";
import { Button } from "../../ui/Button";
import { FormTextField } from "../../ui/FormTextField";
import { showFormError } from "../../ui/overlays/showError";
import { SignInStep } from "./SignInStep";
import { useSignOut } from "./useSignOut";

/** The last step of a first sign-in. */
export function NameScreen() {
  const client = useClient();
  const { signOut } = useSignOut();
  const form = useForm({ defaultValues: { displayName: "" } });

  const saveName = form.handleSubmit(async ({ displayName }) => {
    try {
      await updateDisplayName(client, displayName);
    } catch (error) {
      showFormError(error, form, ["displayName"]);
    }
  });

  return (
    <SignInStep
      title="What's your name?"
      message="People you work with see it on your messages and tasks."
      onBack={signOut}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        requiredMessage="Enter your name."
        maxLength={LIMITS.displayName}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
      <Button label="Continue" isLoading={form.formState.isSubmitting} onPress={saveName} />
    </SignInStep>
  );
}
