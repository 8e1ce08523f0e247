import { useNavigation, type StaticScreenProps } from "@react-navigation/native";

import { ImportDetails } from "./import/ImportDetails";
import { ImportStart } from "./import/ImportStart";

type Props = StaticScreenProps<{ sessionId?: string; importId?: string }>;

/** Imports a file's tasks. Without `sessionId` it creates a session. */
export function ImportScreen({ route }: Props) {
  const { sessionId, importId } = route.params;
  const navigation = useNavigation();

  function showStart(targetId = sessionId) {
    navigation.setParams({ sessionId: targetId, importId: undefined });
  }

  return importId ? (
    <ImportDetails key={importId} importId={importId} onShowStart={showStart} />
  ) : (
    <ImportStart
      sessionId={sessionId}
      onOpenImport={(id) => navigation.setParams({ importId: id })}
    />
  );
}
