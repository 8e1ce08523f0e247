import Stamp from "lucide-react-native/icons/stamp";
import { StyleSheet, View } from "react-native";

import type { Task } from "../../api/types";
import { useSessionValue } from "../../client/hooks/useSession";
import { useUser } from "../../client/hooks/useUser";
import { getFirstName, isolateName, truncateText } from "../../lib/text";
import { Icon } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { useIsSelecting } from "../tasks/selection/selectionStore";
import { useOpenItem } from "./useOpenItem";

/** A longer name would truncate the requester's. */
const MAX_SESSION_NAME_LENGTH = 28;

/** A task that waits for the user's decision. */
export function ApprovalRow({ task }: { task: Task }) {
  const { openTask } = useOpenItem();
  const isSelecting = useIsSelecting();
  const requester = useUser(task.approvalRequesterId);
  const sessionName = useSessionValue(task.sessionId, (session) => session?.name ?? "");
  const shortName = isolateName(truncateText(sessionName, MAX_SESSION_NAME_LENGTH));
  return (
    <ListRow
      title={task.title}
      subtitle={
        requester ? `${shortName} · from ${getFirstName(requester.displayName)}` : shortName
      }
      leading={
        <View style={styles.icon}>
          <Icon icon={Stamp} size={22} color="warning" />
        </View>
      }
      hasChevron
      isDisabled={isSelecting}
      onPress={() => openTask(task)}
    />
  );
}

// Aligns the title with those that follow a checkbox.
const styles = StyleSheet.create({ icon: { marginRight: 3 } });
