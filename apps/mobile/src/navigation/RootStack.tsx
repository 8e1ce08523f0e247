import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { accountScreens } from "../features/accounts/screens";
import { calendarScreens } from "../features/calendar/screens";
import { checklistScreens } from "../features/checklists/screens";
import { fileScreens } from "../features/files/screens";
import { homeScreens } from "../features/home/screens";
import { invitationScreens } from "../features/invitations/screens";
import { linkScreens } from "../features/links/screens";
import { myTaskScreens } from "../features/myTasks/screens";
import { notificationScreens } from "../features/notifications/screens";
import { profileScreens } from "../features/profile/screens";
import { SearchScreen } from "../features/search/SearchScreen";
import { sessionScreens } from "../features/sessions/screens";
import { ChatSlotsProvider } from "../features/sessionScreen/ChatSlotsProvider";
import { getRouteSessionId, SessionGate } from "../features/sessionScreen/SessionGate";
import { SessionScreen } from "../features/sessionScreen/SessionScreen";
import { sharingScreens } from "../features/sharing/screens";
import { taskScreens } from "../features/tasks/screens";
import { teamOverviewScreens } from "../features/teamOverview/screens";
import { transferScreens } from "../features/transfers/screens";
import { trashScreens } from "../features/trash/screens";
import { ErrorBoundary } from "../ui/ErrorBoundary";
import { HomeTabs } from "./HomeTabs";

/** Every screen of a signed-in user. A screen with a `sessionId` parameter is behind SessionGate. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <ChatSlotsProvider>{children}</ChatSlotsProvider>,
  screenLayout({ route, children }) {
    const sessionId = getRouteSessionId(route);
    return (
      <ErrorBoundary key={sessionId}>
        {sessionId ? <SessionGate sessionId={sessionId}>{children}</SessionGate> : children}
      </ErrorBoundary>
    );
  },
  screens: {
    Home: HomeTabs,
    // From iOS 26, the default full-screen back swipe conflicts with the calendar's swipe.
    Session: { screen: SessionScreen, options: { fullScreenGestureEnabled: false } },
    Search: SearchScreen,
    ...accountScreens,
    ...calendarScreens,
    ...checklistScreens,
    ...fileScreens,
    ...homeScreens,
    ...invitationScreens,
    ...linkScreens,
    ...myTaskScreens,
    ...notificationScreens,
    ...profileScreens,
    ...sessionScreens,
    ...sharingScreens,
    ...taskScreens,
    ...teamOverviewScreens,
    ...transferScreens,
    ...trashScreens,
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation
  interface RootNavigator extends RootStackType {}
}
