import { TeamTasksScreen } from "./TeamTasksScreen";

export const teamOverviewScreens = {
  // From iOS 26, a swipe anywhere goes back by default, which conflicts with a row's.
  TeamTasks: { screen: TeamTasksScreen, options: { fullScreenGestureEnabled: false } },
};
