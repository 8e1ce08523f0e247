import type { Label } from "../../api/types";
import type { SessionFields } from "../../client/mutations/sessions";

export const NEW_SESSION_VALUES: SessionFields = {
  name: "",
  type: "full",
  description: "",
  labelIds: [],
};

/** Drops the ids of labels deleted while the form was open. */
export function normalizeValues(values: SessionFields, labels: Label[] | undefined): SessionFields {
  const labelIds = values.labelIds.filter((id) => labels?.some((label) => label.id === id) ?? true);
  return { ...values, labelIds };
}
