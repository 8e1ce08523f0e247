import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { isRightToLeft } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { getSnippetLineCount } from "./highlight";
import { HighlightedText } from "./HighlightedText";
import { selectMatchedDetails } from "./searchTerms";

interface Detail {
  text: string;
  icon: LucideIcon;
}

interface MatchedDetailsProps {
  title: string;
  /** The item's other searched texts. */
  details: readonly Detail[];
  query: string;
}

/** Shows why an item matched, when its title does not. */
export function MatchedDetails({ title, details, query }: MatchedDetailsProps) {
  return selectMatchedDetails(title, details, query).map(({ text, icon }, index) => (
    <View key={index} style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} size={14} color="muted" />
      </View>
      <Text
        variant="secondary"
        color="secondary"
        numberOfLines={getSnippetLineCount(query)}
        align={isRightToLeft(text) ? "right" : "left"}
        style={styles.text}
      >
        <HighlightedText text={text} query={query} />
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs, paddingTop: spacing.xs },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
