import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useSessionValue } from "../../client/hooks/useSession";
import { showToast } from "../../ui/overlays/showToast";
import { LEVELS } from "../people/levels";
import { RequestAccess } from "./RequestAccess";

/** Requests a higher level in an accessible session, and closes when the user's level changes. */
export function RequestAccessScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const { sessionId } = route.params;
  const navigation = useNavigation();
  const level = useSessionValue(sessionId, (session) => session?.level);
  const [initialLevel] = useState(level);

  useEffect(() => {
    if (!level || level === initialLevel) return;
    showToast({ message: `You now have ${LEVELS[level].label} access` });
    navigation.goBack();
  }, [initialLevel, level, navigation]);

  return level === initialLevel && <RequestAccess sessionId={sessionId} currentLevel={level} />;
}
