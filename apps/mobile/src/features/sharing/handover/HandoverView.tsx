import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { StyleSheet, View } from "react-native";

import { getErrorMessage, isPermanentError } from "../../../api/errors";
import { useClient, useIsOffline } from "../../../client/hooks/useClient";
import type { HandoverChoices } from "../../../client/mutations/departures";
import { pluralize } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { EmptyState } from "../../../ui/EmptyState";
import { IconTile } from "../../../ui/IconTile";
import { ListRow } from "../../../ui/ListRow";
import { LoadState } from "../../../ui/LoadState";
import { OfflineBanner } from "../../../ui/OfflineBanner";
import { RecyclerList } from "../../../ui/RecyclerList";
import { Screen } from "../../../ui/Screen";
import { ScreenFooter } from "../../../ui/ScreenFooter";
import { ScreenHeader } from "../../../ui/ScreenHeader";
import { SectionHeader } from "../../../ui/SectionHeader";
import { TapGuard } from "../../../ui/TapGuard";
import { Text } from "../../../ui/Text";
import { findNamesakeIds } from "../../people/identity";
import { toPersonOptions } from "../../people/personOptions";
import { pickPerson } from "../../people/pickPerson";
import { HandoverRow } from "./HandoverRow";
import { HandoverSummary } from "./HandoverSummary";
import {
  isPreviewOutdated,
  useHandover,
  type Departure,
  type DeparturePreview,
  type Handover,
  type SessionHandover,
} from "./useHandover";

interface Section {
  title: string;
  outcomes: SessionHandover["outcome"][];
  color?: "danger";
}

const SECTIONS: Section[] = [
  { title: "Deleted for good", outcomes: ["deleted"], color: "danger" },
  { title: "Who takes what", outcomes: ["transferred", "kept"] },
  { title: "Moves to your personal account", outcomes: ["moved"] },
];

function listRows(
  sessions: SessionHandover[],
): (SessionHandover | (Section & { count: number }))[] {
  return SECTIONS.flatMap((section) => {
    const matches = sessions.filter(({ outcome }) => section.outcomes.includes(outcome));
    return matches.length > 0 ? [{ ...section, count: matches.length }, ...matches] : [];
  });
}

interface HandoverViewProps {
  title: string;
  subtitle?: string;
  departure: Departure;
  /** What happens besides the handover. */
  introduction: string;
  /** Shown below the sessions. */
  note?: string;
  confirmLabel: string;
  /** Sends the request, and leaves the screen on success. */
  onConfirm: (choices: HandoverChoices) => Promise<void>;
}

function SessionList(props: HandoverViewProps & { preview: DeparturePreview; handover: Handover }) {
  const { departure, introduction, note, preview, handover } = props;
  const client = useClient();
  const departingUserId = departure.kind === "member" ? departure.userId : client.userId;
  const namesakeIds = findNamesakeIds(preview.candidates);
  const candidatesById = new Map(preview.candidates.map((user) => [user.id, user]));
  const notes = [
    preview.unlistedSessionCount > 0 &&
      `The same rules apply to ${pluralize(preview.unlistedSessionCount, "more session")}.`,
    preview.approverTaskCount > 0 &&
      "Where the person who takes over can only read, approvals go to the owner.",
    note,
  ];

  async function pickSuccessor(session: SessionHandover) {
    const userId = await pickPerson(client, {
      title: `Who takes over in ${session.name}?`,
      sessionId: session.id,
      selected: session.successorId,
      toOptions: (people, currentUserId) =>
        toPersonOptions(people, currentUserId).filter(({ value }) => value !== departingUserId),
    });
    if (userId) handover.chooseSessionSuccessor(session.id, userId);
  }

  return (
    <RecyclerList
      data={listRows(handover.sessions)}
      keyExtractor={(row) => ("id" in row ? row.id : row.title)}
      getItemType={(row) => ("id" in row ? "session" : "header")}
      renderItem={({ item: row }) =>
        "id" in row ? (
          <HandoverRow
            session={row}
            successor={candidatesById.get(row.successorId ?? "")}
            namesakeIds={namesakeIds}
            reassignTasks={handover.reassignTasks}
            onPickSuccessor={() => void pickSuccessor(row)}
          />
        ) : (
          <SectionHeader title={row.title} count={row.count} color={row.color} />
        )
      }
      ListHeaderComponent={
        <>
          <Text color="secondary" style={styles.paragraph}>
            {introduction}
          </Text>
          <HandoverSummary preview={preview} handover={handover} />
        </>
      }
      ListEmptyComponent={
        <ListRow
          title="Nothing to hand over"
          subtitle="No sessions or open tasks that you can see."
          leading={<IconTile icon={CircleCheck} tone="success" />}
        />
      }
      ListFooterComponent={
        <Text variant="secondary" color="muted" style={styles.paragraph}>
          {notes.filter(Boolean).join(" ")}
        </Text>
      }
    />
  );
}

/** Shows what a departure will do, lets the user choose successors, and confirms it. */
export function HandoverView(props: HandoverViewProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const handover = useHandover(props.departure, props.onConfirm);
  const { query, confirmation } = handover;
  const preview = query.isError ? undefined : query.data;

  function renderContent() {
    if (preview) return <SessionList {...props} preview={preview} handover={handover} />;
    if (query.error && isPermanentError(query.error)) {
      return (
        <EmptyState
          icon={CircleAlert}
          tone="warning"
          title="This isn't possible now"
          message={getErrorMessage(query.error)}
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      );
    }
    return <LoadState query={query} offlineMessage="Reconnect to see what will happen." />;
  }

  return (
    <Screen>
      <ScreenHeader title={props.title} subtitle={props.subtitle} />
      <OfflineBanner detail="Reconnect to continue." />
      {preview && isPreviewOutdated(confirmation.error) && (
        <Banner icon={RefreshCw} message="Something changed meanwhile. Check this list again." />
      )}
      <View style={styles.content}>{renderContent()}</View>
      {preview && (
        <ScreenFooter hasDivider>
          <TapGuard layoutKey={preview.version}>
            <Button
              variant="danger"
              label={props.confirmLabel}
              isLoading={confirmation.isPending}
              isDisabled={isOffline || query.isFetching || confirmation.isSuccess}
              onPress={() => confirmation.mutate()}
            />
          </TapGuard>
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  paragraph: { padding: spacing.gutter },
});
