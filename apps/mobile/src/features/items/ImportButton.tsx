import { useNavigation } from "@react-navigation/native";
import FileUp from "lucide-react-native/icons/file-up";

import { Button } from "../../ui/Button";

/** An empty state's second action. Without `sessionId` the import creates a session. */
export function ImportButton({ sessionId }: { sessionId?: string }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="plain"
      size="small"
      icon={FileUp}
      label="Import tasks"
      onPress={() => navigation.navigate("Import", { sessionId })}
    />
  );
}
