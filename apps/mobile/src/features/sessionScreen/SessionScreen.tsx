import { useIsFocused, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { memo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useSessionValue } from "../../client/hooks/useSession";
import { useServices } from "../../platform/services";
import { ErrorBoundary } from "../../ui/ErrorBoundary";
import { OfflineBanner } from "../../ui/OfflineBanner";
import { Screen } from "../../ui/Screen";
import { ViewTabs } from "../../ui/ViewTabs";
import type { SessionViewName, SessionViewProps } from "../items/sessionViews";
import { ImportBanner } from "../transfers/import/ImportBanner";
import { ArchivedBanner } from "./ArchivedBanner";
import { SessionHeader } from "./SessionHeader";
import { getSessionViews, type SessionView } from "./views";

type Props = StaticScreenProps<{ sessionId: string; view?: SessionViewName; messageId?: string }>;

const OFFLINE_DETAILS: Partial<Record<SessionViewName, string>> = {
  chat: "Messages will send later.",
  todo: "Ticks will send later.",
};

/** Mounts its view when it is first shown, and keeps it mounted afterwards. */
const LazyPage = memo(function LazyPage({
  view,
  ...viewProps
}: SessionViewProps & { view: SessionView }) {
  const [wasActive, setWasActive] = useState(viewProps.isActive);
  if (viewProps.isActive && !wasActive) setWasActive(true);
  return <ErrorBoundary>{wasActive && <view.Component {...viewProps} />}</ErrorBoundary>;
});

export function SessionScreen({ route }: Props) {
  const { sessionId, view: requestedView, messageId } = route.params;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { Pager } = useServices();
  const type = useSessionValue(sessionId, (session) => session?.type);
  const isArchived = useSessionValue(sessionId, (session) => session?.archived);
  const mentionCount = useSessionValue(
    sessionId,
    (session) => session?.unreadMentionSequences.length,
  );

  const views = getSessionViews(type);
  const tabs = views.map((view) =>
    view.value === "mentions" ? { ...view, badge: mentionCount } : view,
  );
  const currentView = views.find(({ value }) => value === requestedView);
  const currentName = currentView?.value ?? "chat";

  function showView(view: SessionViewName | undefined) {
    Keyboard.dismiss();
    navigation.setParams({ view });
  }

  return (
    <Screen>
      <SessionHeader sessionId={sessionId} />
      <ViewTabs tabs={tabs} value={currentName} onChange={showView} />
      {isArchived ? (
        <ArchivedBanner sessionId={sessionId} />
      ) : (
        <OfflineBanner detail={OFFLINE_DETAILS[currentName]} />
      )}
      <ImportBanner sessionId={sessionId} />
      <Pager
        // The native pager cannot change its set of pages.
        key={type}
        index={views.findIndex(({ value }) => value === currentName)}
        onIndexChange={(index) => showView(views[index]?.value)}
        scrollEnabled={!currentView?.hasHorizontalGestures}
      >
        {views.map((view) => (
          <View key={view.value} collapsable={false} style={styles.page}>
            <LazyPage
              view={view}
              sessionId={sessionId}
              messageId={messageId}
              isActive={isFocused && view.value === currentName}
            />
          </View>
        ))}
      </Pager>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
