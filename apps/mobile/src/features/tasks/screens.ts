import { TaskScreen } from "./TaskScreen";

export const taskScreens = {
  Task: TaskScreen,
};
