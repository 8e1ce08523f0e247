import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import Bell from "lucide-react-native/icons/bell";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import UserRound from "lucide-react-native/icons/user-round";

import { SessionListScreen } from "../features/home/SessionListScreen";
import { MyTasksScreen } from "../features/myTasks/MyTasksScreen";
import { NotificationsScreen } from "../features/notifications/NotificationsScreen";
import { ProfileScreen } from "../features/profile/ProfileScreen";
import { ErrorBoundary } from "../ui/ErrorBoundary";
import { TabBar, type TabItem } from "./TabBar";

const TAB_ITEMS: Record<string, TabItem> = {
  Sessions: { label: "Sessions", icon: MessagesSquare },
  MyTasks: { label: "My Tasks", icon: CircleCheckBig },
  Notifications: { label: "Notifications", icon: Bell, showsUnreadCount: true },
  Profile: { label: "Profile", icon: UserRound },
};

export const HomeTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  tabBar: (props) => <TabBar {...props} items={TAB_ITEMS} />,
  screens: {
    Sessions: SessionListScreen,
    MyTasks: MyTasksScreen,
    Notifications: NotificationsScreen,
    Profile: ProfileScreen,
  },
});
