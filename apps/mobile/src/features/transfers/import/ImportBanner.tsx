import { useNavigation } from "@react-navigation/native";
import FileUp from "lucide-react-native/icons/file-up";

import { isJobActive } from "../../../client/recentImports";
import { Banner } from "../../../ui/Banner";
import { describeState } from "./importText";
import { useImports, useRecentEntries } from "./useImports";

/** Leads to the newest active import: of `sessionId`, or of any session without it. */
export function ImportBanner({ sessionId }: { sessionId?: string }) {
  const navigation = useNavigation();
  const activeEntries = useRecentEntries().filter(({ state }) => isJobActive(state));
  const taskImport = useImports(activeEntries).find(
    (candidate) =>
      isJobActive(candidate.state) && (!sessionId || candidate.sessionId === sessionId),
  );
  if (!taskImport) return null;
  return (
    <Banner
      tone="accent"
      icon={FileUp}
      message={describeState(taskImport)}
      action={{
        label: "View",
        onPress: () => navigation.navigate("Import", { sessionId, importId: taskImport.id }),
      }}
    />
  );
}
