import { useNavigation } from "@react-navigation/native";
import SquareKanban from "lucide-react-native/icons/square-kanban";

import { useSessionValue } from "../../client/hooks/useSession";
import { useUser } from "../../client/hooks/useUser";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { useAccounts } from "../accounts/useAccounts";
import { useIsSelecting, useSelectionStore } from "../tasks/selection/selectionStore";
import type { Scope } from "./figures";

/** Names the scope. It needs a `TaskSelection` ancestor. */
export function TeamTasksHeader({ scope, canSelect }: { scope: Scope; canSelect: boolean }) {
  const { accountId, assigneeId, sessionId } = scope;
  const navigation = useNavigation();
  const { selectTasks } = useSelectionStore().getState();
  const isSelecting = useIsSelecting();
  const personName = useUser(assigneeId)?.displayName;
  const sessionName = useSessionValue(sessionId ?? "", (session) => session?.name);
  const accountName = useAccounts().data?.find(({ id }) => id === accountId)?.name;

  return (
    <ScreenHeader
      title={personName ?? sessionName ?? "Team tasks"}
      subtitle={sessionId ? undefined : `In ${accountName ?? "all your sessions"}`}
      actions={
        <>
          {sessionId && (
            <IconButton
              icon={SquareKanban}
              label="Open the session"
              onPress={() => navigation.navigate("Session", { sessionId, view: "tasks" })}
            />
          )}
          {canSelect && !isSelecting && (
            <Button
              variant="plain"
              size="small"
              label="Select"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              onPress={() => selectTasks([])}
            />
          )}
        </>
      }
    />
  );
}
