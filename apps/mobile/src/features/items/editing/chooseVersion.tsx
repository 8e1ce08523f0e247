import { StyleSheet, View } from "react-native";

import { useClient } from "../../../client/hooks/useClient";
import { useUser } from "../../../client/hooks/useUser";
import { formatListTimestamp } from "../../../lib/dateFormat";
import { getFirstName, isolateName, truncateText } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { presentOverlay } from "../../../ui/overlays/overlayStore";
import { SheetBody } from "../../../ui/overlays/SheetBody";
import { TapGuard } from "../../../ui/TapGuard";
import { Text } from "../../../ui/Text";
import type { ConflictChoice, ConflictVersions } from "./conflicts";
import { VersionCard } from "./VersionCard";

/** A longer name would not fit in half a row of buttons. */
const MAX_NAME_LENGTH = 16;

/** The sheet's words for the author of the stored version, who can be unknown or the user. */
function useAuthorLabels({ changedById, label, theirText }: ConflictVersions) {
  const { userId } = useClient();
  const author = useUser(changedById);
  const change = theirText === undefined ? `deleted this ${label}` : `changed the ${label}`;
  if (changedById === userId) {
    return { title: `You ${change} elsewhere`, heading: "Saved", keepLabel: "Keep saved" };
  }
  const name =
    author && isolateName(truncateText(getFirstName(author.displayName), MAX_NAME_LENGTH));
  return {
    title: `${name ?? "Someone"} ${change}${theirText === undefined ? "" : " too"}`,
    heading: name ? `${name}’s` : "Theirs",
    keepLabel: name ? `Keep ${name}’s` : "Keep theirs",
  };
}

interface ConflictSheetProps {
  versions: ConflictVersions;
  onChoose: (choice: ConflictChoice) => void;
}

function ConflictSheet({ versions, onChoose }: ConflictSheetProps) {
  const { theirText, myText, changedAt, canKeepBoth, index, count } = versions;
  const { title, heading, keepLabel } = useAuthorLabels(versions);
  const progress = count > 1 ? ` (${index + 1} of ${count})` : "";

  return (
    <SheetBody title={title} isPadded>
      <Text color="muted" style={styles.message}>
        {`Nothing is lost. Choose what to keep${progress}.`}
      </Text>
      <View style={styles.group}>
        <VersionCard
          heading={changedAt ? `${heading} · ${formatListTimestamp(changedAt)}` : heading}
          text={theirText}
          otherText={myText}
        />
        <VersionCard heading="Yours" text={myText} otherText={theirText} />
      </View>
      <TapGuard layoutKey={String(index)}>
        <View style={styles.group}>
          {canKeepBoth && <Button label="Keep both and edit" onPress={() => onChoose("both")} />}
          <View style={styles.buttons}>
            <Button
              label={theirText === undefined ? "Leave it deleted" : keepLabel}
              variant="secondary"
              size="small"
              onPress={() => onChoose("theirs")}
              style={styles.button}
            />
            <Button
              label={myText === undefined ? "Delete it" : "Keep mine"}
              variant="secondary"
              size="small"
              onPress={() => onChoose("mine")}
              style={styles.button}
            />
          </View>
        </View>
      </TapGuard>
    </SheetBody>
  );
}

/** Shows both versions. Resolves to the user's choice, or to undefined when dismissed. */
export function chooseVersion(versions: ConflictVersions): Promise<ConflictChoice | undefined> {
  const options = { label: "Choose what to keep", isDraggedByHandleOnly: true };
  return presentOverlay<ConflictChoice>(options, (close) => (
    <ConflictSheet versions={versions} onChoose={close} />
  ));
}

const styles = StyleSheet.create({
  // Offsets the padding between the sheet's title and its body.
  message: { marginTop: -spacing.sm },
  group: { gap: spacing.sm },
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1 },
});
