import { CalendarFeedScreen } from "./CalendarFeedScreen";
import { DeleteUserScreen } from "./DeleteUserScreen";
import { SignInsScreen } from "./SignInsScreen";

export const profileScreens = {
  CalendarFeed: CalendarFeedScreen,
  DeleteUser: DeleteUserScreen,
  SignIns: SignInsScreen,
};
