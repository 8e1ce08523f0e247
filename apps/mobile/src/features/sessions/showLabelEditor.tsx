import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { Controller } from "react-hook-form";

import { LIMITS } from "../../api/generated/limits";
import type { Label } from "../../api/types";
import { useClient } from "../../client/hooks/useClient";
import { getFieldChanges } from "../../client/mutations/fieldChanges";
import { createLabel, updateLabel, type LabelFields } from "../../client/mutations/labels";
import { DEFAULT_ITEM_COLOR } from "../../theme/palettes";
import { Button } from "../../ui/Button";
import { ColorPicker } from "../../ui/ColorPicker";
import { FormTextField } from "../../ui/FormTextField";
import { presentOverlay } from "../../ui/overlays/overlayStore";
import { SheetBody } from "../../ui/overlays/SheetBody";
import { showFormError } from "../../ui/overlays/showError";
import { chooseVersion } from "../items/editing/chooseVersion";
import { toTextConflict } from "../items/editing/conflicts";
import { saveEdits, saveNewItem } from "../items/editing/saveEdits";
import { useEditForm } from "../items/editing/useEditForm";

const NEW_LABEL_FIELDS: LabelFields = { name: "", color: DEFAULT_ITEM_COLOR };

interface LabelFormProps {
  accountId: string;
  label?: Label;
  onSaved: (labelId: string) => void;
}

function toFields({ name, color }: Label): LabelFields {
  return { name, color };
}

function LabelForm({ accountId, label, onSaved }: LabelFormProps) {
  const client = useClient();
  const [labelId] = useState(() => label?.id ?? randomUUID());
  const { form, store } = useEditForm(label ? toFields(label) : NEW_LABEL_FIELDS);

  async function sendNewLabel(fields: LabelFields) {
    return toFields(await createLabel(client, accountId, { id: labelId, ...fields }));
  }

  async function sendChanges(baseFields: LabelFields, fields: LabelFields) {
    const changes = getFieldChanges(baseFields, fields, [["name"]]);
    if (Object.keys(changes).length === 0) return fields;
    return toFields(await updateLabel(client, labelId, changes));
  }

  async function saveLabel(fields: LabelFields) {
    try {
      if (!label) await saveNewItem(store, fields, sendNewLabel);
      const steps = {
        update: sendChanges,
        toFieldConflict: toTextConflict<LabelFields>,
        chooseVersion,
      };
      if (await saveEdits(store, fields, steps)) onSaved(labelId);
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
        readOnly={form.formState.isSubmitting}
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

/** Edits `label`, or creates one. Resolves to the label's id, or undefined if dismissed. */
export function showLabelEditor(accountId: string, label?: Label): Promise<string | undefined> {
  const title = label ? "Edit label" : "New label";
  return presentOverlay<string>({ label: title }, (close) => (
    <SheetBody title={title} isPadded>
      <LabelForm accountId={accountId} label={label} onSaved={close} />
    </SheetBody>
  ));
}
