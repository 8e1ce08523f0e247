import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useStore } from "zustand";

import { useClient } from "../../../client/hooks/useClient";
import { pluralize } from "../../../lib/text";
import { Banner } from "../../../ui/Banner";
import { useSessionWork, useUnreadableWork } from "./useSessionWork";

/** Leads to the unsent work that needs a decision, whose session may have no row in the list. */
export function UnsentWorkBanner() {
  const navigation = useNavigation();
  const blockedCount = useSessionWork().reduce((sum, work) => sum + work.blockedCount, 0);
  const hasUnreadableWork = useUnreadableWork() !== "";
  const isLoading = useStore(
    useClient().sessions.store,
    ({ isLoaded, loadError }) => !isLoaded && loadError === null,
  );
  if (isLoading || (blockedCount === 0 && !hasUnreadableWork)) return null;

  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={
        blockedCount > 0
          ? `${pluralize(blockedCount, "item hasn't", "items haven't")} been sent.`
          : "Some unsent work couldn't be opened."
      }
      action={{ label: "Review", onPress: () => navigation.navigate("UnsentWork") }}
    />
  );
}
