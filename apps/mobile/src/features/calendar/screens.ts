import { EventScreen } from "./EventScreen";

export const calendarScreens = {
  Event: EventScreen,
};
