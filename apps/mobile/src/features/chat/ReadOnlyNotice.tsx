import Eye from "lucide-react-native/icons/eye";
import { View } from "react-native";

import { useSessionValue } from "../../client/hooks/useSession";
import { useTheme } from "../../theme/ThemeProvider";
import { Banner } from "../../ui/Banner";
import { useBottomInset } from "../../ui/useBottomInset";

/** Replaces the composer. An archived session already has a banner of its own. */
export function ReadOnlyNotice({ sessionId }: { sessionId: string }) {
  const paddingBottom = useBottomInset();
  const backgroundColor = useTheme().tones.neutral.background;
  const isArchived = useSessionValue(sessionId, (session) => session?.archived);
  if (isArchived) return <View style={{ paddingBottom }} />;
  return (
    <View style={{ paddingBottom, backgroundColor }}>
      <Banner tone="neutral" icon={Eye} message="You can read this chat, but not write in it." />
    </View>
  );
}
