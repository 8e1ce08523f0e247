import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Info from "lucide-react-native/icons/info";
import Pin from "lucide-react-native/icons/pin";
import Search from "lucide-react-native/icons/search";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useState } from "react";

import { useDirectUserId, usePermissions, useSessionValue } from "../../client/hooks/useSession";
import { IconButton } from "../../ui/IconButton";
import { Sheet } from "../../ui/overlays/Sheet";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { PinnedSheet } from "../chat/PinnedSheet";
import { useSessionMenu } from "../sessions/useSessionMenu";
import { DirectTitle } from "./DirectTitle";
import { SessionAbout } from "./SessionAbout";
import { SessionSubtitle } from "./SessionSubtitle";

/** The session's name, status menu and actions. */
export function SessionHeader({ sessionId }: { sessionId: string }) {
  const navigation = useNavigation();
  const name = useSessionValue(sessionId, (session) => session?.name);
  const { canManage } = usePermissions(sessionId);
  const directUserId = useDirectUserId(sessionId);
  const showMenu = useSessionMenu(sessionId);
  const [openSheet, setOpenSheet] = useState<"about" | "pinned" | null>(null);

  function openMenu() {
    showMenu([
      !directUserId && {
        label: "About this session",
        icon: Info,
        onPress: () => setOpenSheet("about"),
      },
      { label: "Pinned messages", icon: Pin, onPress: () => setOpenSheet("pinned") },
    ]);
  }

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <>
      <ScreenHeader
        title={directUserId ? undefined : name}
        hasDivider={false}
        actions={
          <>
            <IconButton
              icon={Search}
              label="Search in session"
              onPress={() => navigation.navigate("Search", { sessionId })}
            />
            {canManage && (
              <IconButton
                icon={UserRoundPlus}
                label="Share"
                onPress={() => navigation.navigate("Sharing", { sessionId })}
              />
            )}
            <IconButton icon={Ellipsis} label="Session menu" onPress={openMenu} />
          </>
        }
      >
        {directUserId ? (
          <DirectTitle sessionId={sessionId} userId={directUserId} name={name} />
        ) : (
          <SessionSubtitle sessionId={sessionId} />
        )}
      </ScreenHeader>
      <Sheet
        isOpen={openSheet === "about"}
        onClose={closeSheet}
        title="About this session"
        isPadded
      >
        <SessionAbout sessionId={sessionId} />
      </Sheet>
      <PinnedSheet sessionId={sessionId} isOpen={openSheet === "pinned"} onClose={closeSheet} />
    </>
  );
}
