import { AccountScreen } from "./AccountScreen";

export const accountScreens = {
  Account: AccountScreen,
};
