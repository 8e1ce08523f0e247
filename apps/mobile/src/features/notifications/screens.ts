import { NotificationSettingsScreen } from "./NotificationSettingsScreen";

export const notificationScreens = {
  NotificationSettings: NotificationSettingsScreen,
};
