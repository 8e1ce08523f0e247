import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import { StyleSheet, View } from "react-native";

import type { Conversation } from "../../client/drafts";
import { useIsOffline } from "../../client/hooks/useClient";
import { useDirectUserId, useSessionValue } from "../../client/hooks/useSession";
import { useDraftTexts } from "../../client/hooks/useUnsentWork";
import { useTheme } from "../../theme/ThemeProvider";
import { spacing } from "../../theme/tokens";
import { Banner } from "../../ui/Banner";
import { useBottomInset } from "../../ui/useBottomInset";
import { DraftCard } from "./unsent/UnsentTextCard";

/** Replaces the composer, and shows the text that was in it when the user could last write. */
export function ReadOnlyNotice({ sessionId, cardMessageId }: Conversation) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const paddingBottom = useBottomInset();
  const backgroundColor = useTheme().tones.neutral.background;
  const isArchived = useSessionValue(sessionId, (session) => session?.archived);
  const isDirect = useDirectUserId(sessionId) !== null;
  const drafts = useDraftTexts().filter(
    (draft) => draft.sessionId === sessionId && draft.cardMessageId === cardMessageId,
  );

  if (drafts.length === 0 && cardMessageId) return null;
  // An archived session already has a banner of its own.
  if (drafts.length === 0 && isArchived) return <View style={{ paddingBottom }} />;

  function formatMessage() {
    if (isDirect) return "This person has left Threadwork, so you can't write to them.";
    if (drafts.length === 0) return "You can only read this chat.";
    const reason = isArchived ? "This session was archived" : "Your access was lowered to Read";
    return `${reason}, so this can't be sent.`;
  }

  const canAsk = !isDirect && !isArchived && !isOffline;
  const askAction = {
    label: "Ask to write",
    onPress: () => navigation.navigate("RequestAccess", { sessionId }),
  };

  return (
    <View style={{ paddingBottom, backgroundColor }}>
      <Banner
        tone="neutral"
        icon={Eye}
        message={formatMessage()}
        action={canAsk ? askAction : undefined}
      />
      {drafts.map((draft) => (
        <View key={draft.id} style={styles.draft}>
          <DraftCard draft={draft} lineCount={2} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  draft: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
