/** The chips of a task's properties. Each opens its picker, and is read-only without `onChange`. */
import Flag from "lucide-react-native/icons/flag";
import Layers from "lucide-react-native/icons/layers";
import User from "lucide-react-native/icons/user";

import { useClient } from "../../../client/hooks/useClient";
import { useUser } from "../../../client/hooks/useUser";
import { getFirstName } from "../../../lib/text";
import { useTheme } from "../../../theme/ThemeProvider";
import { Dot } from "../../../ui/Dot";
import { PropertyChip } from "../../../ui/PropertyChip";
import { UserAvatar } from "../../people/UserAvatar";
import {
  PRIORITY_APPEARANCE,
  STATUS_APPEARANCE,
  type Priority,
  type TaskStatus,
} from "../taskLabels";
import { useSections } from "../useTaskContent";
import { pickAssignee, pickPriority, pickSection, pickStatus } from "./pickProperties";

interface ChipProps<Value> {
  value: Value;
  onChange?: (value: Value) => void;
  /** Shows only the icon while the property has its default value. */
  isCompact?: boolean;
}

type SessionChipProps = ChipProps<string | null> & { sessionId: string };

function createPressHandler<Value>(
  { value, onChange }: ChipProps<Value>,
  pickValue: (selected: Value) => Promise<Value | undefined>,
): (() => void) | undefined {
  if (!onChange) return undefined;
  return () => void pickValue(value).then((picked) => picked !== undefined && onChange(picked));
}

export function StatusChip(props: ChipProps<TaskStatus>) {
  const { label, tone } = STATUS_APPEARANCE[props.value];
  const { solid } = useTheme().tones[tone];
  return (
    <PropertyChip
      label="Status"
      value={label}
      tone={tone}
      leading={<Dot color={solid} />}
      onPress={createPressHandler(props, pickStatus)}
    />
  );
}

export function PriorityChip(props: ChipProps<Priority>) {
  const { label, tone } = PRIORITY_APPEARANCE[props.value];
  const isDefault = props.value === "medium";
  return (
    <PropertyChip
      label="Priority"
      value={isDefault ? null : label}
      tone={isDefault ? "neutral" : tone}
      icon={Flag}
      isCompact={props.isCompact}
      onPress={createPressHandler(props, pickPriority)}
    />
  );
}

export function AssigneeChip({
  sessionId,
  tone,
  ...props
}: SessionChipProps & { tone?: "accent" }) {
  const client = useClient();
  const assignee = useUser(props.value);
  return (
    <PropertyChip
      label="Assignee"
      value={assignee && getFirstName(assignee.displayName)}
      tone={tone}
      icon={User}
      leading={props.value !== null && <UserAvatar userId={props.value} size={22} />}
      isCompact={props.isCompact}
      onPress={createPressHandler(props, (selected) => pickAssignee(client, sessionId, selected))}
    />
  );
}

export function SectionChip({ sessionId, ...props }: SessionChipProps) {
  const client = useClient();
  const { sections } = useSections(sessionId);
  return (
    <PropertyChip
      label="Section"
      value={sections.find(({ id }) => id === props.value)?.name}
      icon={Layers}
      isCompact={props.isCompact}
      onPress={createPressHandler(props, (selected) => pickSection(client, sessionId, selected))}
    />
  );
}
