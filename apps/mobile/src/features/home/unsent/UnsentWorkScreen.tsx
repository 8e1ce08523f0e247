import CircleCheck from "lucide-react-native/icons/circle-check";
import FileWarning from "lucide-react-native/icons/file-exclamation-point";
import { ScrollView, StyleSheet, View } from "react-native";

import { useClient } from "../../../client/hooks/useClient";
import { spacing } from "../../../theme/tokens";
import { EmptyState } from "../../../ui/EmptyState";
import { IconTile } from "../../../ui/IconTile";
import { ListRow } from "../../../ui/ListRow";
import { OfflineBanner } from "../../../ui/OfflineBanner";
import { Screen } from "../../../ui/Screen";
import { ScreenHeader } from "../../../ui/ScreenHeader";
import { useBottomInset } from "../../../ui/useBottomInset";
import { UnsentTextCard } from "../../chat/unsent/UnsentTextCard";
import { SessionWorkSection } from "./SessionWorkSection";
import { useSessionWork, useUnreadableWork } from "./useSessionWork";

function UnreadableWorkSection({ storedText }: { storedText: string }) {
  const { unsentWork } = useClient();
  return (
    <View>
      <ListRow
        title="Work that couldn't be opened"
        subtitle="It is damaged, or from a newer version of the app. Copy it to look for your text."
        lineCount={0}
        leading={<IconTile icon={FileWarning} tone="warning" size={36} />}
      />
      <View style={styles.card}>
        <UnsentTextCard
          noun="work"
          status="As stored on this phone"
          body={storedText}
          lineCount={3}
          onDiscard={unsentWork.discardBackups}
        />
      </View>
    </View>
  );
}

/** Every message, upload and draft that exists only on this phone, by session. */
export function UnsentWorkScreen() {
  const sessionWork = useSessionWork();
  const unreadableWork = useUnreadableWork();
  const paddingBottom = useBottomInset();

  return (
    <Screen>
      <ScreenHeader title="Unsent work" subtitle="Saved only on this phone" />
      <OfflineBanner detail="Messages will send later." />
      {sessionWork.length === 0 && unreadableWork === "" ? (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="Nothing is waiting"
          message="Messages, uploads and drafts that haven't been sent appear here."
        />
      ) : (
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
          {unreadableWork !== "" && <UnreadableWorkSection storedText={unreadableWork} />}
          {sessionWork.map((work) => (
            <SessionWorkSection key={work.sessionId} work={work} />
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  card: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
