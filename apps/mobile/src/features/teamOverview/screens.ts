import { TeamTasksScreen } from "./TeamTasksScreen";

export const teamOverviewScreens = {
  TeamTasks: TeamTasksScreen,
};
