import Clock from "lucide-react-native/icons/clock";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { ScrollView } from "react-native";

import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { useRecentSearches } from "./useRecentSearches";

interface RecentSearchesProps {
  isInSession: boolean;
  onSelect: (text: string) => void;
}

/** What the screen shows before anything is typed. */
export function RecentSearches({ isInSession, onSelect }: RecentSearchesProps) {
  const { searches, removeSearch, clearSearches } = useRecentSearches();
  if (!searches) return null;

  return (
    <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
      {searches.length === 0 ? (
        <EmptyState
          icon={Search}
          title={isInSession ? "Search this session" : "Search everything"}
          message={
            isInSession
              ? "Type words in any order, use “quotes” for a phrase, or just choose a filter."
              : "Find sessions, messages, tasks, events, checklists and files. Use “quotes” for a phrase, or just choose a filter."
          }
        />
      ) : (
        <SectionHeader
          title="Recent searches"
          action={
            <Button
              variant="plain"
              size="small"
              label="Clear"
              accessibilityLabel="Clear recent searches"
              onPress={clearSearches}
            />
          }
        />
      )}
      {searches.map((text) => (
        <ListRow
          key={text}
          icon={Clock}
          title={text}
          lineCount={1}
          onPress={() => onSelect(text)}
          trailingControl={
            <IconButton
              icon={X}
              label={`Remove ${text}`}
              size={18}
              color="muted"
              onPress={() => removeSearch(text)}
            />
          }
        />
      ))}
    </ScrollView>
  );
}
