import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";

import { LIMITS } from "../../api/generated/limits";
import type { Label } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { createLabel, updateLabel, type LabelFields } from "../../client/mutations/labels";
import { DEFAULT_ITEM_COLOR } from "../../theme/palettes";
import { Button } from "../../ui/Button";
import { ColorPicker } from "../../ui/ColorPicker";
import { FormTextField } from "../../ui/FormTextField";
import { presentOverlay } from "../../ui/overlays/overlayStore";
import { SheetBody } from "../../ui/overlays/SheetBody";
import { showFormError } from "../../ui/overlays/showError";

interface LabelFormProps {
  accountId: string;
  label?: Label;
  onSaved: (label: Label) => void;
}

function LabelForm({ accountId, label, onSaved }: LabelFormProps) {
  const client = useClient();
  const [newLabelId] = useState(() => randomUUID());
  const form = useForm<LabelFields>({
    defaultValues: { name: label?.name ?? "", color: label?.color ?? DEFAULT_ITEM_COLOR },
  });

  async function saveLabel({ name, color }: LabelFields) {
    const fields = { name: name.trim(), color };
    try {
      const saved = label
        ? await updateLabel(client, label.id, fields)
        : await createLabel(client, accountId, { id: newLabelId, ...fields });
      onSaved(saved);
    } catch (error) {
      showFormError(error, form, ["name"]);
    }
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Label name"
        requiredMessage="Give the label a name."
        maxLength={LIMITS.labelName}
        autoFocus={!label}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
      <Button
        label={label ? "Save label" : "Create label"}
        isLoading={form.formState.isSubmitting}
        onPress={() => void form.handleSubmit(saveLabel)()}
      />
    </>
  );
}

/** Edits `label`, or creates one. Resolves to the saved label, or undefined if dismissed. */
export function showLabelEditor(accountId: string, label?: Label): Promise<Label | undefined> {
  const title = label ? "Edit label" : "New label";
  return presentOverlay<Label>({ label: title }, (close) => (
    <SheetBody title={title} isPadded>
      <LabelForm accountId={accountId} label={label} onSaved={close} />
    </SheetBody>
  ));
}
