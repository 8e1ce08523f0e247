import { ChecklistScreen } from "./ChecklistScreen";

export const checklistScreens = {
  Checklist: ChecklistScreen,
};
