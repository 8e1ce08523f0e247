import Link from "lucide-react-native/icons/link";
import MapPin from "lucide-react-native/icons/map-pin";
import Video from "lucide-react-native/icons/video";

import { findLinks } from "../../../lib/findLinks";
import { useServices } from "../../../platform/services";
import { showToast } from "../../../ui/overlays/showToast";
import { Text } from "../../../ui/Text";
import { TextWithLinks } from "../../links/TextWithLinks";
import { useOpenLink } from "../../links/useOpenLink";
import { findCallUrl } from "../eventLinks";
import { DetailRow } from "./DetailRow";

/** A location opens its call if it has one, its links if it has any, and otherwise the maps app. */
export function LocationRow({ location }: { location: string }) {
  const { links } = useServices();
  const openLink = useOpenLink();
  const callUrl = findCallUrl({ location, notes: "" });

  function openMap() {
    links.openMap(location).catch(() => {
      showToast({ tone: "danger", message: "This phone has no maps app." });
    });
  }

  if (!callUrl && findLinks(location).length > 0) {
    return (
      <DetailRow icon={Link}>
        <TextWithLinks selectable variant="row" text={location} />
      </DetailRow>
    );
  }
  const actionLabel = callUrl ? "Join the call" : "Open in Maps";
  return (
    <DetailRow
      icon={callUrl ? Video : MapPin}
      accessibilityLabel={`${location}, ${actionLabel}`}
      onPress={callUrl ? () => openLink(callUrl) : openMap}
    >
      <Text variant="row" color="accent" align="content">
        {location}
      </Text>
      <Text variant="secondary" color="muted">
        {actionLabel}
      </Text>
    </DetailRow>
  );
}
