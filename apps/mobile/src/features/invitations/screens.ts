import { InvitationScreen } from "./InvitationScreen";
import { InviteScreen } from "./InviteScreen";
import { InviteToSessionScreen } from "./InviteToSessionScreen";
import { JoinScreen } from "./JoinScreen";

export const invitationScreens = {
  Invitation: InvitationScreen,
  Invite: InviteScreen,
  InviteToSession: InviteToSessionScreen,
  Join: JoinScreen,
};
