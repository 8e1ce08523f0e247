import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileUp from "lucide-react-native/icons/file-up";
import UserRound from "lucide-react-native/icons/user-round";
import { StyleSheet, View } from "react-native";

import { useClient } from "../../client/hooks/useClient";
import { openDirectSession } from "../../client/mutations/directSessions";
import { spacing } from "../../theme/tokens";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { pickOption } from "../../ui/overlays/pickOption";
import { showError } from "../../ui/overlays/showError";
import { Text } from "../../ui/Text";
import { useMembers } from "../accounts/useAccounts";
import { toPersonOptions } from "../people/personOptions";

interface AlternativeCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  onPress: () => void;
}

function AlternativeCard({ icon, title, description, onPress }: AlternativeCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Icon icon={icon} size={22} color="muted" />
      <View style={styles.texts}>
        <Text variant="row" weight="semibold">
          {title}
        </Text>
        <Text variant="secondary" color="muted">
          {description}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Card>
  );
}

/** Replaces the form of a new session with an import, which creates the session itself. */
export function ImportCard() {
  const navigation = useNavigation();
  return (
    <AlternativeCard
      icon={FileUp}
      title="Or import tasks"
      description="From Trello, Asana, Todoist or a spreadsheet"
      onPress={() => navigation.dispatch(StackActions.replace("Import", {}))}
    />
  );
}

/** Replaces the form of a new session with the direct session of another member of `accountId`. */
export function DirectSessionCard({ accountId }: { accountId: string }) {
  const navigation = useNavigation();
  const client = useClient();
  const otherMembers = useMembers(accountId).data?.filter(({ id }) => id !== client.userId) ?? [];
  const opening = useMutation({
    mutationFn: (userId: string) => openDirectSession(client, userId),
    onSuccess({ id: sessionId }) {
      if (navigation.isFocused())
        navigation.dispatch(StackActions.replace("Session", { sessionId }));
    },
    onError: showError,
  });
  if (otherMembers.length === 0) return null;

  async function pickMember() {
    const options = toPersonOptions(otherMembers, client.userId);
    const userId = await pickOption({ title: "Message someone", options });
    if (userId) opening.mutate(userId);
  }

  return (
    <AlternativeCard
      icon={UserRound}
      title="Or message someone"
      description="Just between the two of you"
      onPress={() => void pickMember()}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
