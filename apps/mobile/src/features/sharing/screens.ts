import { AccessRequestsScreen } from "./AccessRequestsScreen";
import { LeaveAccountScreen } from "./handover/LeaveAccountScreen";
import { LeaveSessionScreen } from "./handover/LeaveSessionScreen";
import { RemoveMemberScreen } from "./handover/RemoveMemberScreen";
import { RequestAccessScreen } from "./RequestAccessScreen";
import { SharingScreen } from "./SharingScreen";

export const sharingScreens = {
  Sharing: SharingScreen,
  AccessRequests: AccessRequestsScreen,
  RequestAccess: RequestAccessScreen,
  LeaveAccount: LeaveAccountScreen,
  LeaveSession: LeaveSessionScreen,
  RemoveMember: RemoveMemberScreen,
};
