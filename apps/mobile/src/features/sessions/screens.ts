import { SessionEditorScreen } from "./SessionEditorScreen";

export const sessionScreens = {
  SessionEditor: SessionEditorScreen,
};
