import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";

import { useIsOffline } from "../../client/hooks/useClient";
import { FloatingButton } from "../../ui/FloatingButton";
import { IconButton } from "../../ui/IconButton";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showError } from "../../ui/overlays/showError";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";
import { useQuickAdd } from "../tasks/quickAdd/useQuickAdd";
import type { GroupName } from "./taskGroups";
import { TaskList } from "./TaskList";
import { useMyTasks } from "./useMyTasks";

/** Each new `requestedAt` clears the filters and scrolls to `groupName`. */
type Props = StaticScreenProps<{ groupName: GroupName; requestedAt: number } | undefined>;

/** The My Tasks tab. */
export function MyTasksScreen({ route: { params } }: Props) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { query, tasks } = useMyTasks();
  const openQuickAdd = useQuickAdd();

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
      {tasks ? (
        <TaskList
          key={params?.requestedAt}
          tasks={tasks}
          initialGroupName={params?.groupName}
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
      ) : (
        <LoadState query={query} skeleton={<ListSkeleton avatarSize={22} />} />
      )}
    </Screen>
  );
}
