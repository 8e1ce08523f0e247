import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";

import { usePermissions } from "../../client/hooks/useSession";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";

interface DeletedItemStateProps {
  sessionId: string;
  /** Names the item in a sentence: "task". */
  noun: string;
  action: { label: string; onPress: () => void };
}

/** The content of a deleted item's screen. An editor is also offered the session's trash. */
export function DeletedItemState({ sessionId, noun, action }: DeletedItemStateProps) {
  const navigation = useNavigation();
  const { canEdit } = usePermissions(sessionId);
  return (
    <EmptyState
      icon={Trash}
      tone="neutral"
      title={`This ${noun} was deleted`}
      message={canEdit ? "It may still be in the trash." : "It's no longer in this session."}
      action={action}
    >
      {canEdit && (
        <Button
          variant="plain"
          label="Open trash"
          onPress={() => navigation.navigate("Trash", { sessionId })}
        />
      )}
    </EmptyState>
  );
}
