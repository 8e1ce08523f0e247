import Circle from "lucide-react-native/icons/circle";
import CircleDot from "lucide-react-native/icons/circle-dot";
import { View } from "react-native";

import type { Session } from "../../api/types";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { playHaptic } from "../../platform/haptics";
import { Icon } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { changePreferences, useOptimisticSession } from "./useSessionPreferences";

const TITLE = "Notify me about";

const LEVELS: { value: Session["notify"]; label: string; description: string }[] = [
  { value: "all", label: "Everything", description: "Every new message" },
  { value: "relevant", label: "What concerns me", description: "Mentions, replies and my tasks" },
  {
    value: "none",
    label: "Nothing",
    description: "No sound or email. The feed keeps mentions.",
  },
];

export function NotifyLevelPicker({ sessionId }: { sessionId: string }) {
  const client = useClient();
  const isOffline = useIsOffline();
  const selectedLevel = useOptimisticSession(sessionId)?.notify;

  function selectLevel(notify: Session["notify"]) {
    if (notify === selectedLevel) return;
    playHaptic("selection");
    changePreferences(client, { sessionId, changes: { notify } });
  }

  return (
    <View role="radiogroup" aria-label={TITLE}>
      <SectionHeader title={TITLE} />
      {LEVELS.map(({ value, label, description }) => {
        const isSelected = value === selectedLevel;
        return (
          <ListRow
            key={value}
            role="radio"
            aria-checked={isSelected}
            title={label}
            subtitle={description}
            lineCount={0}
            trailing={
              <Icon
                icon={isSelected ? CircleDot : Circle}
                size={22}
                color={isSelected ? "accent" : "muted"}
              />
            }
            isDisabled={isOffline}
            onPress={() => selectLevel(value)}
          />
        );
      })}
    </View>
  );
}
