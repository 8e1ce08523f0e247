import { SignInsScreen } from "./SignInsScreen";

export const profileScreens = {
  SignIns: SignInsScreen,
};
