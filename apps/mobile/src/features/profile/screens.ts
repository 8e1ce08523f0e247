import { CalendarFeedScreen } from "./CalendarFeedScreen";
import { SignInsScreen } from "./SignInsScreen";

export const profileScreens = {
  CalendarFeed: CalendarFeedScreen,
  SignIns: SignInsScreen,
};
