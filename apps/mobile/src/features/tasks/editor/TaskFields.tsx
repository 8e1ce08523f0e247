import { setHours } from "date-fns/setHours";
import Calendar from "lucide-react-native/icons/calendar";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Clock from "lucide-react-native/icons/clock";
import Flag from "lucide-react-native/icons/flag";
import Layers from "lucide-react-native/icons/layers";
import Palette from "lucide-react-native/icons/palette";
import Plus from "lucide-react-native/icons/plus";
import User from "lucide-react-native/icons/user";

import { useClient } from "../../../client/hooks/useClient";
import { usePeople } from "../../../client/hooks/useSession";
import { useUser } from "../../../client/hooks/useUser";
import { ColorPicker } from "../../../ui/ColorPicker";
import { DateTimeField } from "../../../ui/DateTimeField";
import { FieldRow } from "../../../ui/FieldRow";
import { SwitchRow } from "../../../ui/SwitchRow";
import { toPersonOptions } from "../../people/personOptions";
import { UserAvatar } from "../../people/UserAvatar";
import { getDueDate } from "../dueDate";
import { useSectionActions } from "../sections/useSectionActions";
import { PRIORITY_OPTIONS, STATUS_OPTIONS } from "../taskLabels";
import { PriorityTag, StatusTag } from "../TaskTags";
import { useSections } from "../useTaskContent";
import { ChoiceField } from "./ChoiceField";
import { useFieldProps, type TaskFieldProps } from "./fieldProps";
import { toDueFields, toDueValue } from "./taskForm";

const DEFAULT_DUE_HOUR = 17;
const NEW_SECTION = "new";

/** The rows from Status to Color. */
export function TaskFields(props: TaskFieldProps) {
  const { control, isDisabled } = props;
  const status = useFieldProps(control, "status");
  const priority = useFieldProps(control, "priority");
  const color = useFieldProps(control, "color");

  return (
    <>
      <ChoiceField
        {...status}
        icon={CircleDot}
        label="Status"
        options={STATUS_OPTIONS}
        isDisabled={isDisabled}
      >
        <StatusTag status={status.value} />
      </ChoiceField>
      <AssigneeField {...props} />
      <DueField {...props} />
      <ChoiceField
        {...priority}
        icon={Flag}
        label="Priority"
        options={PRIORITY_OPTIONS}
        isDisabled={isDisabled}
      >
        <PriorityTag priority={priority.value} />
      </ChoiceField>
      <SectionField {...props} />
      {!isDisabled && (
        <FieldRow icon={Palette} label="Color">
          <ColorPicker value={color.value} onChange={color.onChange} />
        </FieldRow>
      )}
    </>
  );
}

function AssigneeField({ sessionId, control, isDisabled }: TaskFieldProps) {
  const { userId } = useClient();
  const { data: people = [] } = usePeople(sessionId);
  const field = useFieldProps(control, "assigneeId");
  const assignee = useUser(field.value);
  return (
    <ChoiceField
      {...field}
      icon={User}
      label="Assignee"
      placeholder="Unassigned"
      options={toPersonOptions(people, userId)}
      valueLabel={assignee?.displayName}
      valuePrefix={field.value !== null && <UserAvatar userId={field.value} size={24} />}
      onClear={() => field.onChange(null)}
      isDisabled={isDisabled}
    />
  );
}

function DueField({ control, isDisabled }: TaskFieldProps) {
  const { value, onChange, error } = useFieldProps(control, "dueAt");
  const dueFields = toDueFields(value);
  const dueDate = getDueDate(dueFields);
  const hasTime = dueDate !== null && !dueFields.dueAllDay;
  return (
    <>
      <DateTimeField
        icon={Calendar}
        label="Due"
        mode={hasTime ? "datetime" : "date"}
        value={dueDate}
        error={error}
        onChange={(date) => onChange(toDueValue(date, !hasTime))}
        onClear={() => onChange(null)}
        isDisabled={isDisabled}
      />
      {dueDate !== null && !isDisabled && (
        <SwitchRow
          icon={Clock}
          label="Include time"
          value={hasTime}
          onChange={(isOn) => onChange(toDueValue(setHours(dueDate, DEFAULT_DUE_HOUR), !isOn))}
        />
      )}
    </>
  );
}

function SectionField({ sessionId, control, isDisabled }: TaskFieldProps) {
  const { sections } = useSections(sessionId);
  const { promptNewSection } = useSectionActions(sessionId);
  const field = useFieldProps(control, "sectionId");

  async function selectSection(value: string | null) {
    const sectionId = value === NEW_SECTION ? await promptNewSection() : value;
    if (sectionId !== undefined) field.onChange(sectionId);
  }

  return (
    <ChoiceField<string | null>
      {...field}
      icon={Layers}
      label="Section"
      options={[
        { value: null, label: "No section" },
        ...sections.map(({ id, name }) => ({ value: id, label: name })),
        { value: NEW_SECTION, label: "New section…", icon: Plus },
      ]}
      onChange={(value) => void selectSection(value)}
      isDisabled={isDisabled}
    />
  );
}
