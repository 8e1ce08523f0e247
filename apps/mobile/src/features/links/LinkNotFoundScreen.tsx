import { useNavigation } from "@react-navigation/native";
import Link2Off from "lucide-react-native/icons/link-2-off";

import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";

export function LinkNotFoundScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title="Link" />
      <EmptyState
        icon={Link2Off}
        title="This link doesn't work"
        message="Part of it may be missing. Ask the sender to copy it again."
        action={{
          label: "Go to Sessions",
          onPress: () => navigation.navigate("Home", { screen: "Sessions" }, { pop: true }),
        }}
      />
    </Screen>
  );
}
