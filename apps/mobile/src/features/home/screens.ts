import { UnsentWorkScreen } from "./unsent/UnsentWorkScreen";

export const homeScreens = { UnsentWork: UnsentWorkScreen };
