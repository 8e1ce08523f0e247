import { ExportMyDataScreen } from "./export/ExportMyDataScreen";
import { ExportSessionScreen } from "./export/ExportSessionScreen";
import { ImportScreen } from "./ImportScreen";

export const transferScreens = {
  Import: ImportScreen,
  ExportSession: ExportSessionScreen,
  ExportMyData: ExportMyDataScreen,
};
