import { AccessRequestsScreen } from "./AccessRequestsScreen";
import { RequestAccessScreen } from "./RequestAccessScreen";
import { SharingScreen } from "./SharingScreen";

export const sharingScreens = {
  Sharing: SharingScreen,
  AccessRequests: AccessRequestsScreen,
  RequestAccess: RequestAccessScreen,
};
