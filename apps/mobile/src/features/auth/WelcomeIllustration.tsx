import Calendar from "lucide-react-native/icons/calendar";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import { View } from "react-native";

import { createStyles } from "../../theme/createStyles";
import { DEFAULT_ITEM_COLOR } from "../../theme/palettes";
import { Avatar } from "../../ui/Avatar";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";

/** An illustration of a message and the task that was created from it. */
export function WelcomeIllustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <Card style={styles.message}>
        <Avatar id="illustration-author" name="Ana" initialCount={1} />
        <View style={styles.grow}>
          <Text weight="bold">Ana</Text>
          <Text>Can we lock pricing by Friday?</Text>
        </View>
      </Card>
      <View style={styles.indented}>
        <Icon icon={CornerDownRight} color="onHeaderMuted" size={24} />
      </View>
      <Card stripeColor={DEFAULT_ITEM_COLOR} style={styles.indented}>
        <Text weight="semibold">Lock pricing</Text>
        <View style={styles.tags}>
          <Tag tone="accent" label="Work In Progress" />
          <Tag icon={Calendar} label="Fri" />
          <View style={styles.grow} />
          <Avatar id="illustration-assignee" name="Ben" initialCount={1} size={22} />
        </View>
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  illustration: { gap: spacing.sm },
  message: { flexDirection: "row", gap: spacing.md, marginRight: spacing.lg },
  indented: { marginLeft: spacing.xl },
  tags: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  grow: { flex: 1 },
}));
