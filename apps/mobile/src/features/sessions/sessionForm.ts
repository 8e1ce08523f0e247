import { LIMITS } from "../../api/generated/limits";
import type { Label } from "../../api/types";
import type { SessionFields } from "../../client/mutations/sessions";
import { countCodePoints } from "../../lib/text";

const COPY_SUFFIX = " (copy)";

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

/** The suggested name of a session's copy. A name with no room for the suffix stays whole. */
export function getCopyName(name: string): string {
  const copyName = name + COPY_SUFFIX;
  return countCodePoints(copyName) > LIMITS.sessionName ? name : copyName;
}
