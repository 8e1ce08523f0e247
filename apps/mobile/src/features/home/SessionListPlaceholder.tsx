import Archive from "lucide-react-native/icons/archive";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useClient } from "../../client/hooks/useClient";
import { isolateName } from "../../lib/text";
import { EmptyState } from "../../ui/EmptyState";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { useCurrentAccount } from "../accounts/useAccounts";
import { hasFieldFilter, type SessionFilters } from "./sessionFilters";

interface SessionListPlaceholderProps {
  filters: SessionFilters;
  onClearFilters: () => void;
  onCreate: () => void;
}

/** Explains why the list has no rows. */
export function SessionListPlaceholder({
  filters,
  onClearFilters,
  onCreate,
}: SessionListPlaceholderProps) {
  const { sessions, sync } = useClient();
  const account = useCurrentAccount();
  const { isLoaded, error, hasArchivedSessions } = useStore(
    sessions.store,
    useShallow((state) => ({
      isLoaded: state.isLoaded,
      error: state.loadError,
      hasArchivedSessions: Object.values(state.sessions).some(({ archived }) => archived),
    })),
  );

  if (!isLoaded) {
    return (
      <LoadState
        query={{ error, refetch: sync.syncAll }}
        skeleton={<ListSkeleton avatarSize={44} />}
      />
    );
  }
  if (hasFieldFilter(filters)) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No sessions match"
        message="Try another label, status or type."
        action={{ label: "Clear filters", onPress: onClearFilters }}
      />
    );
  }
  if (filters.isArchived) {
    return (
      <EmptyState
        icon={Archive}
        tone="neutral"
        title="No archived sessions"
        message="Archive a finished session from its menu to keep it here, read-only."
      />
    );
  }
  const introduction =
    account?.role === "member"
      ? `Sessions appear here when someone in ${isolateName(account.name)} shares them with you.`
      : "A session keeps a project's chat, tasks, calendar and files in one place.";
  return (
    <EmptyState
      icon={MessagesSquare}
      title={hasArchivedSessions ? "No active sessions" : "No sessions yet"}
      message={hasArchivedSessions ? "Your finished sessions are under Archived." : introduction}
      action={{ label: "Create a session", icon: Plus, onPress: onCreate }}
    />
  );
}
