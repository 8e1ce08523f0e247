import { useNavigation } from "@react-navigation/native";
import MailOpen from "lucide-react-native/icons/mail-open";
import { View } from "react-native";

import { isolateName } from "../../lib/text";
import { createStyles } from "../../theme/createStyles";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { useReceivedInvitations } from "./useInvitations";

/** The next ones appear as these are answered, so that strangers cannot fill the screen. */
const MAX_CARD_COUNT = 3;

/** The user's newest open invitations, above the Session List. */
export function InvitationCards() {
  const styles = useStyles();
  const navigation = useNavigation();
  const invitations = useReceivedInvitations().data ?? [];

  return invitations.slice(-MAX_CARD_COUNT).map(({ id, name, senderEmail }) => (
    <View key={id} style={styles.card}>
      <ListRow
        role="button"
        title={`You're invited to ${isolateName(name)}`}
        subtitle={`From ${senderEmail}`}
        leading={<IconTile icon={MailOpen} tone="accent" />}
        hasChevron
        onPress={() => navigation.navigate("Invitation", { invitationId: id })}
      />
    </View>
  ));
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: {
    marginTop: spacing.md,
    marginHorizontal: spacing.gutter,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
}));
