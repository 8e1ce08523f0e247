import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { useIsOffline } from "../../client/hooks/useClient";
import { spacing } from "../../theme/tokens";
import { FloatingButton } from "../../ui/FloatingButton";
import { IconButton } from "../../ui/IconButton";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showError } from "../../ui/overlays/showError";
import { Screen } from "../../ui/Screen";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { TabHeader } from "../../ui/TabHeader";
import { useAccounts } from "../accounts/useAccounts";
import { useQuickAdd } from "../tasks/quickAdd/useQuickAdd";
import { TeamOverview } from "../teamOverview/TeamOverview";
import type { GroupName } from "./taskGroups";
import { TaskList } from "./TaskList";
import { useMyTasks } from "./useMyTasks";

/** Each new `requestedAt` shows Mine, clears its filters and scrolls to `groupName`. */
type Props = StaticScreenProps<{ groupName: GroupName; requestedAt: number } | undefined>;

function OwnTasks({ initialGroupName }: { initialGroupName: GroupName | undefined }) {
  const isOffline = useIsOffline();
  const { query, tasks } = useMyTasks();
  const openQuickAdd = useQuickAdd();
  if (!tasks) return <LoadState query={query} skeleton={<ListSkeleton avatarSize={22} />} />;

  return (
    <TaskList
      tasks={tasks}
      initialGroupName={initialGroupName}
      floatingButton={
        !isOffline && (
          <FloatingButton
            label="Task"
            accessibilityLabel="New task"
            onPress={() => void openQuickAdd()}
          />
        )
      }
      onRefresh={() => query.refetch({ throwOnError: true }).catch(showError)}
    />
  );
}

function TaskViews({ initialGroupName }: { initialGroupName: GroupName | undefined }) {
  const [view, setView] = useState<"mine" | "team">("mine");
  const [teamAccountId, setTeamAccountId] = useState<string>();
  const isAlone = useAccounts().data?.every(({ memberCount }) => memberCount === 1);
  const options = [
    { value: "mine", label: "Mine" },
    { value: "team", label: isAlone ? "Overview" : "Team" },
  ] as const;
  return (
    <>
      <SegmentedControl
        label="Whose tasks"
        options={options}
        value={view}
        onChange={setView}
        isFullWidth
        style={styles.viewSwitch}
      />
      {view === "mine" ? (
        <OwnTasks initialGroupName={initialGroupName} />
      ) : (
        <TeamOverview accountId={teamAccountId} onChangeAccount={setTeamAccountId} />
      )}
    </>
  );
}

/** The My Tasks tab. */
export function MyTasksScreen({ route: { params } }: Props) {
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader
        title="My Tasks"
        actions={
          <IconButton
            icon={CalendarDays}
            label="My calendar"
            color="onHeader"
            onPress={() => navigation.navigate("MyCalendar")}
          />
        }
      />
      <OfflineBanner />
      <TaskViews key={params?.requestedAt} initialGroupName={params?.groupName} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { marginTop: 6, marginHorizontal: spacing.gutter },
});
