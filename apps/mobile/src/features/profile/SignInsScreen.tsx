import Smartphone from "lucide-react-native/icons/smartphone";
import { ScrollView, StyleSheet } from "react-native";

import { useServices } from "../../platform/services";
import { spacing } from "../../theme/tokens";
import { ListRow } from "../../ui/ListRow";
import { ListSkeleton } from "../../ui/ListSkeleton";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SectionHeader } from "../../ui/SectionHeader";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { useBottomInset } from "../../ui/useBottomInset";
import { useNow } from "../../ui/useNow";
import { SignInRow } from "./SignInRow";
import { describeSignInDate, getDeviceName } from "./signInText";
import { useSignIns, type SignIn } from "./useSignIns";

function SignInList({ signIns }: { signIns: SignIn[] }) {
  const { deviceName } = useServices();
  const bottomInset = useBottomInset();
  const now = useNow();
  const current = signIns.find(({ isCurrent }) => isCurrent);
  const others = signIns.filter(({ isCurrent }) => !isCurrent);

  return (
    <ScrollView contentContainerStyle={{ paddingBottom: bottomInset }}>
      <SectionHeader title="This phone" />
      {current && (
        <ListRow
          icon={Smartphone}
          title={deviceName ?? getDeviceName(current)}
          subtitle={describeSignInDate(current, now)}
          trailing={<Tag tone="success" label="In use" />}
        />
      )}
      <SectionHeader title="Other phones" />
      {others.map((signIn) => (
        <SignInRow key={signIn.id} signIn={signIn} />
      ))}
      {others.length === 0 && <ListRow title="You're not signed in anywhere else." />}
      <Text variant="secondary" color="muted" style={styles.note}>
        If you lose a phone, sign it out here from another one. A phone that you don&apos;t use for
        90 days is signed out automatically.
      </Text>
    </ScrollView>
  );
}

/** The phones that are signed in as the user. */
export function SignInsScreen() {
  const signIns = useSignIns();
  return (
    <Screen>
      <ScreenHeader title="Signed-in phones" />
      <OfflineBanner />
      {signIns.data ? (
        <SignInList signIns={signIns.data} />
      ) : (
        <LoadState
          query={signIns}
          skeleton={<ListSkeleton rowCount={3} />}
          offlineMessage="Connect to see where you're signed in."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.gutter } });
