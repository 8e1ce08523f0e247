import Mail from "lucide-react-native/icons/mail";
import Server from "lucide-react-native/icons/server";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { verifyServer } from "../../api/verifyServer";
import { formatServerUrl } from "../../lib/serverUrl";
import {
  saveCredentials,
  selectServer,
  useCredentialsStore,
} from "../../platform/credentialsStore";
import { useServices } from "../../platform/services";
import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE } from "../../theme/tokens";
import { Button } from "../../ui/Button";
import { FocusedStatusBar } from "../../ui/FocusedStatusBar";
import { Icon } from "../../ui/Icon";
import { promptText } from "../../ui/overlays/promptText";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { SignInEndedNotice } from "./SignInEndedNotice";
import type { SignInScreenProps } from "./signInRoutes";
import { WelcomeIllustration } from "./WelcomeIllustration";

/** Resolves to the chosen server, or to undefined when the user cancels. */
async function promptForServer(currentUrl: string | undefined): Promise<string | undefined> {
  let serverUrl: string | undefined;
  await promptText({
    title: "Choose a server",
    message: "Enter the address of your team's Threadwork server, or paste a link from it.",
    label: "Server address",
    initialValue: currentUrl && formatServerUrl(currentUrl),
    confirmLabel: "Connect",
    inputProps: { keyboardType: "url", autoCapitalize: "none", autoCorrect: false },
    async onSubmit(text) {
      serverUrl = await verifyServer(text);
      selectServer(serverUrl);
    },
  });
  return serverUrl;
}

export function WelcomeScreen({ navigation }: SignInScreenProps<"Welcome">) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const { defaultServerUrl, SignInExtras } = useServices();
  const serverUrl = useCredentialsStore((state) => state.serverUrl) ?? defaultServerUrl;

  async function continueWithEmail() {
    const chosenUrl = serverUrl ?? (await promptForServer(undefined));
    if (chosenUrl) navigation.navigate("Email", { serverUrl: chosenUrl });
  }

  return (
    <Screen>
      <FocusedStatusBar contentColor="light" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.hero, { paddingTop: insets.top }]}>
          {/* With large text, the illustration would push the button off the screen. */}
          <View style={styles.illustration}>{!isLargeText && <WelcomeIllustration />}</View>
          <Text
            role="heading"
            variant="display"
            color="onHeader"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            Threadwork
          </Text>
          <Text variant="row" color="onHeaderMuted">
            Talk it through. Get it done. Keep it all in one place.
          </Text>
        </View>
        <SignInEndedNotice />
        <View style={[styles.actions, { paddingBottom: insets.bottom }]}>
          <Button icon={Mail} label="Continue with email" onPress={continueWithEmail} />
          <Text variant="secondary" color="muted" align="center">
            We&apos;ll email you a 6-digit code. No password needed.
          </Text>
          {SignInExtras && serverUrl && (
            <SignInExtras
              serverUrl={serverUrl}
              onSignedIn={(result) => saveCredentials({ serverUrl, ...result })}
            />
          )}
          <Touchable
            role="button"
            onPress={() => promptForServer(serverUrl)}
            style={styles.serverButton}
          >
            <Icon icon={Server} size={16} color="muted" />
            <Text variant="secondary" color="muted" style={styles.serverLabel}>
              {serverUrl && serverUrl !== defaultServerUrl
                ? `${formatServerUrl(serverUrl)} · Use another server`
                : "Use another server"}
            </Text>
          </Touchable>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, gap: spacing.sm, padding: 32, backgroundColor: colors.header },
  illustration: { flexGrow: 1, justifyContent: "center", paddingVertical: spacing.xxl },
  actions: { gap: spacing.md, padding: 32 },
  serverButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginVertical: spacing.sm,
  },
  serverLabel: { flexShrink: 1 },
}));
