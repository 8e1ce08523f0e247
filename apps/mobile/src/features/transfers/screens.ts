import { ImportScreen } from "./ImportScreen";

export const transferScreens = {
  Import: ImportScreen,
};
