import type { StaticScreenProps } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import Tags from "lucide-react-native/icons/tags";
import Trash from "lucide-react-native/icons/trash";
import { useStore } from "zustand";

import type { Label } from "../../api/types";
import { useClient, useIsOffline } from "../../client/hooks/useClient";
import { deleteLabel } from "../../client/mutations/labels";
import { pluralize } from "../../lib/text";
import { Dot } from "../../ui/Dot";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { LoadState } from "../../ui/LoadState";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { confirmAction } from "../../ui/overlays/confirmAction";
import { showError } from "../../ui/overlays/showError";
import { RecyclerList } from "../../ui/RecyclerList";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { useBottomInset } from "../../ui/useBottomInset";
import { showLabelEditor } from "./showLabelEditor";
import { useLabels } from "./useLabels";

function LabelRow({ label }: { label: Label }) {
  const client = useClient();
  const isOffline = useIsOffline();
  const sessionCount = useStore(
    client.sessions.store,
    ({ sessions }) =>
      Object.values(sessions).filter(({ labels }) => labels.some(({ id }) => id === label.id))
        .length,
  );

  async function confirmDeleteLabel() {
    const isConfirmed = await confirmAction({
      title: `Delete “${label.name}”?`,
      message: "It will be removed from every session, for everyone in the account.",
      confirmLabel: "Delete label",
      isDestructive: true,
    });
    if (isConfirmed) await deleteLabel(client, label);
  }

  return (
    <ListRow
      title={label.name}
      subtitle={sessionCount > 0 ? pluralize(sessionCount, "session") : "Not on your sessions"}
      leading={<Dot color={label.color} size={14} />}
      hasDivider
      onPress={isOffline ? undefined : () => void showLabelEditor(label.accountId, label)}
      trailingControl={
        <IconButton
          icon={Trash}
          label={`Delete ${label.name}`}
          color="muted"
          size={20}
          isDisabled={isOffline}
          onPress={() => void confirmDeleteLabel().catch(showError)}
        />
      }
    />
  );
}

/** Creates, renames, recolors and deletes an account's labels. */
export function LabelsScreen({ route }: StaticScreenProps<{ accountId: string }>) {
  const { accountId } = route.params;
  const labels = useLabels(accountId);
  const isOffline = useIsOffline();
  const paddingBottom = useBottomInset();

  function openNewLabel() {
    void showLabelEditor(accountId);
  }

  return (
    <Screen>
      <ScreenHeader
        title="Labels"
        subtitle="Shared by everyone in the account"
        actions={
          <IconButton icon={Plus} label="New label" isDisabled={isOffline} onPress={openNewLabel} />
        }
      />
      <OfflineBanner />
      {!labels.data ? (
        <LoadState query={labels} />
      ) : labels.data.length === 0 ? (
        <EmptyState
          icon={Tags}
          title="No labels yet"
          message="Labels group sessions by client, team or topic, and filter the list."
          action={
            isOffline ? undefined : { label: "Create a label", icon: Plus, onPress: openNewLabel }
          }
        />
      ) : (
        <RecyclerList
          data={labels.data}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <LabelRow label={item} />}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </Screen>
  );
}
