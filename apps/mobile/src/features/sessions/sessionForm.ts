import type { Label, Session } from "../../api/types";
import type { SessionType } from "./sessionFields";

export interface SessionValues {
  name: string;
  type: SessionType;
  description: string;
  labelIds: string[];
}

export function getInitialValues(session: Session | undefined): SessionValues {
  return {
    name: session?.name ?? "",
    type: session?.type ?? "full",
    description: session?.description ?? "",
    labelIds: session?.labels.map(({ id }) => id) ?? [],
  };
}

/** Trims the text, and drops the ids of labels deleted while the form was open. */
export function normalizeValues(values: SessionValues, labels: Label[] | undefined): SessionValues {
  return {
    name: values.name.trim(),
    type: values.type,
    description: values.description.trim(),
    labelIds: values.labelIds.filter((id) => labels?.some((label) => label.id === id) ?? true),
  };
}

/** Only the edited fields, so that an update keeps what another device changed meanwhile. */
export function getChangedValues(
  initial: SessionValues,
  values: SessionValues,
): Partial<SessionValues> {
  const hasSameLabels =
    values.labelIds.length === initial.labelIds.length &&
    values.labelIds.every((id) => initial.labelIds.includes(id));
  return {
    ...(values.name !== initial.name && { name: values.name }),
    ...(values.type !== initial.type && { type: values.type }),
    ...(values.description !== initial.description && { description: values.description }),
    ...(!hasSameLabels && { labelIds: values.labelIds }),
  };
}
