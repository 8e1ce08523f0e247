import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { Avatar } from "../../ui/Avatar";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { Text } from "../../ui/Text";

interface InvitationOfferProps {
  /** Of the account or session. */
  target: { id: string; name: string };
  heading: string;
  /** The lines under the name. */
  details: string[];
  explanation: string;
  /** The buttons. */
  children: ReactNode;
}

export function InvitationOffer(props: InvitationOfferProps) {
  const { target, heading, details, explanation, children } = props;
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Avatar id={target.id} name={target.name} size={72} initialCount={1} />
        <View style={styles.texts}>
          <Text color="muted" align="center">
            {heading}
          </Text>
          <Text role="heading" variant="title" align="center">
            {target.name}
          </Text>
        </View>
        <View style={styles.texts}>
          {details.map((detail) => (
            <Text key={detail} color="secondary" align="center">
              {detail}
            </Text>
          ))}
        </View>
        <Text variant="secondary" color="muted" align="center">
          {explanation}
        </Text>
      </ScrollView>
      <ScreenFooter>{children}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  texts: { alignSelf: "stretch", gap: 2 },
});
