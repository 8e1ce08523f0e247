import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";

import { LIMITS } from "../../api/generated/limits";
import type { Label } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { DEFAULT_ITEM_COLOR } from "../../theme/palettes";
import { Button } from "../../ui/Button";
import { ColorPicker } from "../../ui/ColorPicker";
import { FormTextField } from "../../ui/FormTextField";
import { presentOverlay } from "../../ui/overlays/overlayStore";
import { SheetBody } from "../../ui/overlays/SheetBody";
import { showFormError } from "../../ui/overlays/showError";
import { createWithValues } from "../items/createWithValues";
import { refetchLabels } from "./useLabels";

type LabelValues = Pick<Label, "name" | "color">;

interface LabelFormProps {
  accountId: string;
  label?: Label;
  onSaved: (label: Label) => void;
}

function LabelForm({ accountId, label, onSaved }: LabelFormProps) {
  const client = useClient();
  const [id] = useState(() => label?.id ?? randomUUID());
  const form = useForm<LabelValues>({
    defaultValues: { name: label?.name ?? "", color: label?.color ?? DEFAULT_ITEM_COLOR },
  });

  async function saveLabel({ name, color }: LabelValues) {
    const body = { name: name.trim(), color };
    const createLabel = () =>
      client.api.post("/accounts/{accountId}/labels", {
        path: { accountId },
        body: { id, ...body },
      });
    const updateLabel = () =>
      client.api.patch("/labels/{labelId}", { path: { labelId: id }, body });
    try {
      const saved = await (label
        ? updateLabel()
        : createWithValues(body, createLabel, updateLabel));
      await refetchLabels(client, accountId);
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

/** Edits `label`, or creates one. Resolves with the saved label, or undefined if dismissed. */
export function showLabelEditor(accountId: string, label?: Label): Promise<Label | undefined> {
  const title = label ? "Edit label" : "New label";
  return presentOverlay<Label>({ label: title }, (close) => (
    <SheetBody title={title} isPadded>
      <LabelForm accountId={accountId} label={label} onSaved={close} />
    </SheetBody>
  ));
}
