import { AccountScreen } from "./AccountScreen";
import { TeamScreen } from "./TeamScreen";

export const accountScreens = {
  Account: AccountScreen,
  Team: TeamScreen,
};
