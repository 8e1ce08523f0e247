import { FileScreen } from "./FileScreen";

export const fileScreens = {
  File: FileScreen,
};
