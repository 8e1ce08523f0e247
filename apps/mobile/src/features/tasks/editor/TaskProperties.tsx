import type { LucideIcon } from "lucide-react-native";
import Calendar from "lucide-react-native/icons/calendar";
import Flag from "lucide-react-native/icons/flag";
import Layers from "lucide-react-native/icons/layers";
import Palette from "lucide-react-native/icons/palette";
import Plus from "lucide-react-native/icons/plus";
import Repeat from "lucide-react-native/icons/repeat";
import Stamp from "lucide-react-native/icons/stamp";
import User from "lucide-react-native/icons/user";
import UserCheck from "lucide-react-native/icons/user-check";
import { Fragment, type ReactElement } from "react";

import { useUser } from "../../../client/hooks/useUser";
import { describeRecurrence } from "../../../lib/recurrence/describeRecurrence";
import { getFirstName } from "../../../lib/text";
import { DEFAULT_ITEM_COLOR, ITEM_COLORS } from "../../../theme/palettes";
import { Dot } from "../../../ui/Dot";
import { showActionSheet } from "../../../ui/overlays/showActionSheet";
import { PropertyChip, PropertyChipGroup } from "../../../ui/PropertyChip";
import { useNow } from "../../../ui/useNow";
import { isOverdue } from "../dueDate";
import { formatDueDate } from "../formatDueDate";
import { AssigneeChip, PriorityChip, SectionChip, StatusChip } from "../properties/PropertyChips";
import type { TaskStatus } from "../taskLabels";
import { toDueFields, type TaskFormValues } from "./taskForm";
import { usePropertyActions } from "./usePropertyActions";
import type { TaskEditorState } from "./useTaskEditor";

/** A property is a chip while `isShown`, and otherwise an entry of the More menu. */
interface Property {
  label: string;
  description?: string;
  icon: LucideIcon;
  isShown: boolean;
  onPress: () => Promise<void>;
  chip: ReactElement;
}

interface ValueChipProps {
  values: TaskFormValues;
  onPress?: () => void;
}

function DueChip({ values, onPress }: ValueChipProps) {
  const now = useNow();
  const due = toDueFields(values.dueAt);
  const isTaskOverdue = isOverdue({ ...due, status: values.status }, now);
  return (
    <PropertyChip
      label={isTaskOverdue ? "Due date, overdue" : "Due date"}
      value={formatDueDate(due, now)}
      icon={Calendar}
      tone={isTaskOverdue ? "danger" : "neutral"}
      onPress={onPress}
    />
  );
}

function RepeatChip({ values: { recurrence }, onPress }: ValueChipProps) {
  const description = recurrence && describeRecurrence(recurrence);
  return <PropertyChip label="Repeat" value={description} icon={Repeat} onPress={onPress} />;
}

function ColorChip({ values: { color }, onPress }: ValueChipProps) {
  const name = ITEM_COLORS.find(({ value }) => value === color.toLowerCase())?.name;
  const dot = <Dot color={color} size={12} />;
  return <PropertyChip label="Color" value={name} leading={dot} onPress={onPress} />;
}

function ApproverChip({ values, onPress }: ValueChipProps) {
  const approver = useUser(values.approverId);
  const name = approver && getFirstName(approver.displayName);
  return <PropertyChip label="Approver" value={name} icon={Stamp} onPress={onPress} />;
}

function useProperties(editor: TaskEditorState, actions: ReturnType<typeof usePropertyActions>) {
  const { sessionId, values, isNew, canEdit } = editor;

  function getChipProps<Name extends keyof TaskFormValues>(name: Name) {
    const onChange = (value: TaskFormValues[Name]) => editor.changeProperties({ [name]: value });
    return { value: values[name], onChange: canEdit ? onChange : undefined };
  }

  function getValueChipProps(editValue: () => Promise<void>): ValueChipProps {
    return { values, onPress: canEdit ? () => void editValue() : undefined };
  }

  const properties: Property[] = [
    {
      label: "Assignee",
      icon: User,
      isShown: isNew || values.assigneeId !== null,
      onPress: actions.editAssignee,
      chip: <AssigneeChip sessionId={sessionId} {...getChipProps("assigneeId")} />,
    },
    {
      label: "Due date",
      icon: Calendar,
      isShown: isNew || values.dueAt !== null,
      onPress: actions.editDueDate,
      chip: <DueChip {...getValueChipProps(actions.editDueDate)} />,
    },
    {
      label: "Repeat",
      icon: Repeat,
      isShown: values.recurrence !== null,
      onPress: actions.editRecurrence,
      chip: <RepeatChip {...getValueChipProps(actions.editRecurrence)} />,
    },
    {
      label: "Priority",
      icon: Flag,
      isShown: isNew || values.priority !== "medium",
      onPress: actions.editPriority,
      chip: <PriorityChip {...getChipProps("priority")} />,
    },
    {
      label: "Section",
      icon: Layers,
      isShown: isNew || values.sectionId !== null,
      onPress: actions.editSection,
      chip: <SectionChip sessionId={sessionId} {...getChipProps("sectionId")} />,
    },
    {
      label: "Color",
      icon: Palette,
      isShown: values.color.toLowerCase() !== DEFAULT_ITEM_COLOR,
      onPress: actions.editColor,
      chip: <ColorChip {...getValueChipProps(actions.editColor)} />,
    },
    {
      label: "Approval needed",
      description: "Choose who has to approve it, and ask later",
      icon: UserCheck,
      isShown: values.needsApproval,
      onPress: actions.editApprover,
      chip: <ApproverChip {...getValueChipProps(actions.editApprover)} />,
    },
  ];
  return properties;
}

interface TaskPropertiesProps {
  editor: TaskEditorState;
  onChangeStatus: (status: TaskStatus) => void;
  /** Further chips, before More. */
  children?: ReactElement | false;
}

/** The properties that are set, as chips. The others wait behind More. */
export function TaskProperties({ editor, onChangeStatus, children }: TaskPropertiesProps) {
  const { values, canEdit } = editor;
  const actions = usePropertyActions(editor);
  const properties = useProperties(editor, actions);
  const hiddenProperties = properties.filter(({ isShown }) => !isShown);
  const canAskForApproval = !values.needsApproval && values.status !== "completed";

  function showMoreMenu() {
    showActionSheet({
      title: "Add to this task",
      actions: [
        ...hiddenProperties,
        canAskForApproval && {
          label: "Ask for approval",
          description: "Moves it to Pending and tells the approver",
          icon: Stamp,
          onPress: actions.askForApproval,
        },
      ],
    });
  }

  return (
    <PropertyChipGroup>
      <StatusChip value={values.status} onChange={canEdit ? onChangeStatus : undefined} />
      {properties.map(
        ({ label, isShown, chip }) => isShown && <Fragment key={label}>{chip}</Fragment>,
      )}
      {children}
      {canEdit && hiddenProperties.length > 0 && (
        <PropertyChip label="More" icon={Plus} onPress={showMoreMenu} />
      )}
    </PropertyChipGroup>
  );
}
