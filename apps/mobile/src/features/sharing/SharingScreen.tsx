import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import KeyRound from "lucide-react-native/icons/key-round";
import Link from "lucide-react-native/icons/link";
import Share from "lucide-react-native/icons/share";
import { StyleSheet, View } from "react-native";

import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { usePeople, usePermissions, useSessionValue } from "../../client/hooks/useSession";
import { useServices } from "../../platform/services";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { showError } from "../../ui/overlays/showError";
import { Screen } from "../../ui/Screen";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SectionHeader } from "../../ui/SectionHeader";
import { buildShareUrl, copyLink } from "../items/sessionLinks";
import { GrantManager } from "./GrantManager";
import { PeopleList } from "./PeopleList";

function AccessList({ sessionId }: { sessionId: string }) {
  const { isOwner } = usePermissions(sessionId);
  const people = usePeople(sessionId);
  if (!people.data) return <LoadState query={people} />;
  if (isOwner) return <GrantManager sessionId={sessionId} people={people.data} />;

  const ownerFirst = [...people.data].sort(
    (a, b) => Number(b.level === "owner") - Number(a.level === "owner"),
  );
  return (
    <PeopleList
      people={ownerFirst}
      header={<SectionHeader title="Who has access" count={ownerFirst.length} />}
    />
  );
}

/** Lists the users with access to a session. */
export function SharingScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const { sessionId } = route.params;
  const navigation = useNavigation();
  const { serverUrl } = useClient();
  const { links } = useServices();
  const isOffline = useIsOffline();
  const { isOwner, canEdit } = usePermissions(sessionId);
  const name = useSessionValue(sessionId, (session) => session?.name ?? "");
  const isArchived = useSessionValue(sessionId, (session) => session?.archived);

  function shareLink() {
    links.shareText(buildShareUrl(serverUrl, { sessionId })).catch(showError);
  }

  return (
    <Screen>
      <ScreenHeader
        title={isOwner ? `Share ${name}` : `People in ${name}`}
        actions={<IconButton icon={Share} label="Send link" onPress={shareLink} />}
      />
      <OfflineBanner />
      {isArchived && isOwner && (
        <Banner
          tone="neutral"
          icon={Archive}
          message="Archived. You can only lower or remove access."
        />
      )}
      <View style={styles.content}>
        <AccessList sessionId={sessionId} />
      </View>
      <ScreenFooter hasDivider>
        {!canEdit && !isArchived && (
          <Button
            label="Ask for more access"
            icon={KeyRound}
            isDisabled={isOffline}
            onPress={() => navigation.navigate("RequestAccess", { sessionId })}
          />
        )}
        <Button
          variant="secondary"
          label="Copy link"
          icon={Link}
          onPress={() => void copyLink(serverUrl, { sessionId })}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
