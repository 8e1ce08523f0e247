import { LabelsScreen } from "./LabelsScreen";
import { SessionEditorScreen } from "./SessionEditorScreen";

export const sessionScreens = {
  SessionEditor: SessionEditorScreen,
  Labels: LabelsScreen,
};
