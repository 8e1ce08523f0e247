import { EventEditorScreen } from "./EventEditorScreen";
import { EventScreen } from "./EventScreen";

export const calendarScreens = {
  Event: EventScreen,
  EventEditor: EventEditorScreen,
};
