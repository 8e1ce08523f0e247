import Stamp from "lucide-react-native/icons/stamp";
import UserCheck from "lucide-react-native/icons/user-check";

import { useClient } from "../../../client/hooks/useClient";
import { usePeople } from "../../../client/hooks/useSession";
import { useUser } from "../../../client/hooks/useUser";
import { SwitchRow } from "../../../ui/SwitchRow";
import { toPersonOptions } from "../../people/personOptions";
import { UserAvatar } from "../../people/UserAvatar";
import { ChoiceField } from "./ChoiceField";
import { useFieldProps, type TaskFieldProps } from "./fieldProps";

/** `isLocked` is true when only the approver or the owner may change these fields. */
export function ApprovalFields({
  sessionId,
  control,
  isDisabled,
  isLocked,
}: TaskFieldProps & { isLocked: boolean }) {
  const { userId } = useClient();
  const { data: people = [] } = usePeople(sessionId);
  const needsApproval = useFieldProps(control, "needsApproval");
  const approverId = useFieldProps(control, "approverId");
  const approver = useUser(approverId.value);
  const eligiblePeople = people.filter(({ level }) => level !== "read");

  return (
    <>
      {!isDisabled && (
        <SwitchRow
          {...needsApproval}
          icon={Stamp}
          label="Approval needed"
          description={isLocked ? "Only the approver or the owner can change this." : undefined}
          isDisabled={isLocked}
        />
      )}
      {needsApproval.value && (
        <ChoiceField
          {...approverId}
          icon={UserCheck}
          label="Approver"
          options={toPersonOptions(eligiblePeople, userId)}
          valueLabel={approver?.displayName}
          valuePrefix={<UserAvatar userId={approverId.value} size={24} />}
          isDisabled={isDisabled || isLocked}
        />
      )}
    </>
  );
}
