import { AccessRequestsScreen } from "./AccessRequestsScreen";
import { SharingScreen } from "./SharingScreen";

export const sharingScreens = {
  Sharing: SharingScreen,
  AccessRequests: AccessRequestsScreen,
};
