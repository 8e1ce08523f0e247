import { DuplicateSessionScreen } from "./DuplicateSessionScreen";
import { LabelsScreen } from "./LabelsScreen";
import { SessionEditorScreen } from "./SessionEditorScreen";

export const sessionScreens = {
  SessionEditor: SessionEditorScreen,
  DuplicateSession: DuplicateSessionScreen,
  Labels: LabelsScreen,
};
