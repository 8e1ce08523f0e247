import { SectionsScreen } from "./sections/SectionsScreen";
import { TaskScreen } from "./TaskScreen";

export const taskScreens = {
  Task: TaskScreen,
  Sections: SectionsScreen,
};
