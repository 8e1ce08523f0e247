import { useNavigation } from "@react-navigation/native";
import MailPlus from "lucide-react-native/icons/mail-plus";
import X from "lucide-react-native/icons/x";

import type { Person } from "../../../api/types";
import { useClient } from "../../../client/hooks/useClient";
import { usePermissions, useSessionValue } from "../../../client/hooks/useSession";
import { ITEM_COLORS } from "../../../theme/palettes";
import { pickOption } from "../../../ui/overlays/pickOption";
import { showToast } from "../../../ui/overlays/showToast";
import { pickRecurrence } from "../../items/repeat/pickRecurrence";
import { toPersonOptions } from "../../people/personOptions";
import { pickPerson } from "../../people/pickPerson";
import { getDueDate } from "../dueDate";
import { applyDueChoice } from "../dueDateSheet/dueChoice";
import { pickDueDate } from "../dueDateSheet/pickDueDate";
import { pickAssignee, pickPriority, pickSection } from "../properties/pickProperties";
import { parseDueFields, toDueFields, type TaskFormValues } from "./taskForm";
import type { TaskEditorState } from "./useTaskEditor";

const COLOR_OPTIONS = ITEM_COLORS.map(({ name, value }) => ({ value, label: name, color: value }));
const READER_EXPLANATION = "Can only read. Approving needs Comment access.";
const NO_APPROVAL_OPTION = { value: null, label: "No approval needed", icon: X };
const INVITE_OPTION = { value: null, label: "Invite someone…", icon: MailPlus };

/** People at Read come last, disabled and with the reason. */
function toApproverOptions(people: Person[], currentUserId: string) {
  const readerIds = new Set(people.filter(({ level }) => level === "read").map(({ id }) => id));
  const options = toPersonOptions(people, currentUserId);
  const readerOptions = options
    .filter(({ value }) => readerIds.has(value))
    .map((option) => ({
      ...option,
      description: [option.description, READER_EXPLANATION].filter(Boolean).join(" · "),
      isDisabled: true,
    }));
  return [...options.filter(({ value }) => !readerIds.has(value)), ...readerOptions];
}

/** Each action opens the picker of one property, and changes the property to the result. */
export function usePropertyActions(editor: TaskEditorState) {
  const { sessionId, task, values, changeProperties } = editor;
  const client = useClient();
  const { isOwner } = usePermissions(sessionId);
  const isAlone = useSessionValue(sessionId, (session) => session?.peopleCount === 1);
  const navigation = useNavigation();

  function changeIfPicked<Name extends keyof TaskFormValues>(
    name: Name,
    value: TaskFormValues[Name] | undefined,
  ) {
    if (value !== undefined) changeProperties({ [name]: value });
  }

  async function editDueDate() {
    const due = toDueFields(values.dueAt);
    const choice = await pickDueDate({ due });
    if (choice) changeProperties({ dueAt: parseDueFields(applyDueChoice(due, choice)) });
  }

  async function editRecurrence() {
    const startDate = getDueDate(toDueFields(values.dueAt)) ?? new Date();
    changeIfPicked(
      "recurrence",
      await pickRecurrence({ recurrence: values.recurrence, startDate }),
    );
  }

  async function editColor() {
    const selected = values.color.toLowerCase();
    const options = COLOR_OPTIONS;
    changeIfPicked("color", await pickOption<string>({ title: "Color", options, selected }));
  }

  async function editApprover() {
    if (task?.needsApproval && task.approverId !== client.userId && !isOwner) {
      return showToast({ message: "Only the approver or the owner can change this." });
    }
    const approverId = await pickPerson(client, {
      title: "Approver",
      sessionId,
      toOptions: toApproverOptions,
      ...(values.needsApproval && {
        selected: values.approverId,
        extraOptions: [NO_APPROVAL_OPTION],
      }),
    });
    if (approverId === undefined) return;
    changeProperties(approverId ? { needsApproval: true, approverId } : { needsApproval: false });
  }

  /** Turns approval on and requests it, in one request. */
  async function askForApproval() {
    const approverId = await pickPerson(client, {
      title: "Ask for approval from",
      sessionId,
      toOptions: toApproverOptions,
      extraOptions: isAlone ? [INVITE_OPTION] : [],
    });
    if (approverId === INVITE_OPTION.value) navigation.navigate("InviteToSession", { sessionId });
    if (approverId) changeProperties({ needsApproval: true, approverId, status: "pending" });
  }

  return {
    editAssignee: async () =>
      changeIfPicked("assigneeId", await pickAssignee(client, sessionId, values.assigneeId)),
    editPriority: async () => changeIfPicked("priority", await pickPriority(values.priority)),
    editSection: async () =>
      changeIfPicked("sectionId", await pickSection(client, sessionId, values.sectionId)),
    editDueDate,
    editRecurrence,
    editColor,
    editApprover,
    askForApproval,
  };
}
