"""The authorization of each route and socket event. A new operation requires a row here."""

from typing import NamedTuple

import pytest

from testing.clients import ApiClient, create_client, create_token
from testing.live_server import HandshakeRejectedError
from tests.openapi import CLIENT_EVENTS, OPERATIONS
from tests.scenario import create_scenario, roll_back_changes
from tests.valid_requests import build_valid_payload, send_valid_request
from threadwork.sessions.models import Session

OK = "the documented success status"
ARCHIVED = "403 with the code `archived`"


class Outcomes(NamedTuple):
    signed_out: int | str
    non_member: int | str
    # An admin of the session's account, without a grant.
    admin: int | str
    read: int | str
    comment: int | str
    edit: int | str
    owner: int | str
    # The owner, after the session is archived.
    archived: int | str


# fmt: off
#                               signed out, non_member, admin, read, comment, edit, owner, archived
PUBLIC                 = Outcomes(OK,       OK,       OK,    OK,   OK,      OK,   OK,    OK)
SIGNED_IN              = Outcomes(401,      OK,       OK,    OK,   OK,      OK,   OK,    OK)
ACCOUNT_MEMBER         = Outcomes(401,      404,      OK,    OK,   OK,      OK,   OK,    OK)
ACCOUNT_ADMIN          = Outcomes(401,      404,      OK,    403,  403,     403,  OK,    OK)
READ                   = Outcomes(401,      404,      404,   OK,   OK,      OK,   OK,    OK)
COMMENT                = Outcomes(401,      404,      404,   403,  OK,      OK,   OK,    ARCHIVED)
EDIT                   = Outcomes(401,      404,      404,   403,  403,     OK,   OK,    ARCHIVED)
EDIT_EVEN_IF_ARCHIVED  = Outcomes(401,      404,      404,   403,  403,     OK,   OK,    OK)
OWNER                  = Outcomes(401,      404,      404,   403,  403,     403,  OK,    ARCHIVED)
OWNER_EVEN_IF_ARCHIVED = Outcomes(401,      404,      404,   403,  403,     403,  OK,    OK)
# The Comment user is the author and the approver. The owner is the recipient.
AUTHOR = APPROVER      = Outcomes(401,      404,      404,   403,  OK,      403,  403,   ARCHIVED)
AUTHOR_OR_OWNER        = Outcomes(401,      404,      404,   403,  OK,      403,  OK,    ARCHIVED)
RECIPIENT              = Outcomes(401,      404,      404,   404,  404,     404,  OK,    OK)
TOKEN_OWNER            = RECIPIENT
# The owner made the import.
IMPORTER               = RECIPIENT
IMPORTER_WITH_EDIT     = Outcomes(401,      404,      404,   404,  404,     404,  OK,    ARCHIVED)
# The other users have only their own grants.
NON_OWNER              = Outcomes(401,      404,      404,   OK,   OK,      OK,   403,   403)
# The access request is for the Edit level.
BELOW_REQUESTED_LEVEL  = Outcomes(401,      OK,       OK,    OK,   OK,      422,  422,   ARCHIVED)
# With the user whom the request names.
SHARES_ACCOUNT         = Outcomes(401,      422,      OK,    OK,   OK,      OK,   OK,    OK)
# The Read user is invited to the session, at the Edit level.
INVITEE                = Outcomes(401,      403,      403,   OK,   403,     403,  403,   404)
# fmt: on

ROUTES = {
    # Sign-in and profile
    "getHealth": PUBLIC,
    "sendSignInCode": PUBLIC,
    "signIn": PUBLIC,
    "signOut": SIGNED_IN,
    "listSignIns": SIGNED_IN,
    "endSignIn": TOKEN_OWNER,
    "getMe": SIGNED_IN,
    "updateMe": SIGNED_IN,
    "deleteMe": SIGNED_IN,
    "previewUserDeletion": SIGNED_IN,
    "deleteMeWithHandover": SIGNED_IN,
    "updateAvatar": SIGNED_IN,
    "deleteAvatar": SIGNED_IN,
    "downloadAvatar": ACCOUNT_MEMBER,
    "listUsers": SIGNED_IN,
    "checkSync": SIGNED_IN,
    # Accounts, teams and labels
    "listAccounts": SIGNED_IN,
    "createAccount": SIGNED_IN,
    "previewAccount": SIGNED_IN,
    "joinAccount": SIGNED_IN,
    "renameAccount": ACCOUNT_ADMIN,
    "rotateInviteCode": ACCOUNT_ADMIN,
    "listMembers": ACCOUNT_MEMBER,
    "setMemberRole": ACCOUNT_ADMIN,
    "removeMember": ACCOUNT_ADMIN,
    "previewMemberRemoval": ACCOUNT_ADMIN,
    "removeMemberWithHandover": ACCOUNT_ADMIN,
    "listTeams": ACCOUNT_MEMBER,
    "createTeam": ACCOUNT_ADMIN,
    "renameTeam": ACCOUNT_ADMIN,
    "deleteTeam": ACCOUNT_ADMIN,
    "addTeamMembers": ACCOUNT_ADMIN,
    "removeTeamMember": ACCOUNT_ADMIN,
    "listLabels": ACCOUNT_MEMBER,
    "createLabel": ACCOUNT_MEMBER,
    "updateLabel": ACCOUNT_MEMBER,
    "deleteLabel": ACCOUNT_MEMBER,
    # Sessions and sharing
    "listSessions": SIGNED_IN,
    "createSession": SIGNED_IN,
    "openDirectSession": SHARES_ACCOUNT,
    "getSession": READ,
    "updateSession": OWNER,
    "deleteSession": OWNER_EVEN_IF_ARCHIVED,
    "duplicateSession": EDIT_EVEN_IF_ARCHIVED,
    "updateSessionPreferences": READ,
    "getChanges": READ,
    "listPeople": READ,
    "listGrantTargets": OWNER_EVEN_IF_ARCHIVED,
    "listGrants": OWNER_EVEN_IF_ARCHIVED,
    "createGrant": OWNER,
    "updateGrant": OWNER,  # The request raises the level.
    "deleteGrant": OWNER_EVEN_IF_ARCHIVED,
    "previewDeparture": NON_OWNER,
    "leaveSession": NON_OWNER,
    "transferSession": OWNER_EVEN_IF_ARCHIVED,
    "createAccessRequest": BELOW_REQUESTED_LEVEL,
    "getOwnAccessRequest": SIGNED_IN,
    "cancelAccessRequest": SIGNED_IN,
    "listAccessRequests": SIGNED_IN,
    "listSessionAccessRequests": OWNER_EVEN_IF_ARCHIVED,
    "decideAccessRequest": OWNER,
    # Invitations
    "listAccountInvitations": ACCOUNT_ADMIN,
    "inviteToAccount": ACCOUNT_ADMIN,
    "listSessionInvitations": OWNER_EVEN_IF_ARCHIVED,
    "inviteToSession": OWNER,
    "resendInvitation": OWNER,
    "withdrawInvitation": OWNER_EVEN_IF_ARCHIVED,
    "listMyInvitations": SIGNED_IN,
    "getInvitation": INVITEE,
    "acceptInvitation": INVITEE,
    "declineInvitation": INVITEE,
    # Chat
    "listMessages": READ,
    "listMentions": READ,
    "listPins": READ,
    "listReplies": READ,
    "getMessage": READ,
    "markRead": READ,
    "markUnread": READ,
    "countUnread": READ,
    "sendMessage": COMMENT,
    "cancelMessageOrUpload": READ,  # The id is of nothing that was posted.
    "updateMessage": AUTHOR,
    "deleteMessage": AUTHOR_OR_OWNER,
    "addReaction": COMMENT,
    "removeReaction": COMMENT,
    "pinMessage": EDIT,
    "unpinMessage": EDIT,
    # Tasks and sections
    "listTasks": READ,
    "getTask": READ,
    "listTaskActivity": READ,
    "listDiscussion": READ,
    "listAttachments": READ,
    "listSubtasks": READ,
    "updateSubtasks": EDIT,
    "getFollowState": READ,
    "followTask": READ,
    "unfollowTask": READ,
    "createTask": EDIT,
    "updateTask": EDIT,
    "deleteTask": EDIT,
    "duplicateTask": EDIT,
    "createTasks": EDIT,
    "updateTasks": EDIT,
    "moveTasks": EDIT,
    "deleteTasks": EDIT,
    "restoreTasks": EDIT,
    "openTaskSession": SIGNED_IN,
    "decideApproval": APPROVER,
    "listSections": READ,
    "getSection": READ,
    "createSection": EDIT,
    "updateSection": EDIT,
    "deleteSection": EDIT,
    # Events and checklists
    "listEvents": READ,
    "getEvent": READ,
    "getEventOccurrence": READ,
    "listEventActivity": READ,
    "createEvent": EDIT,
    "updateEvent": EDIT,
    "deleteEvent": EDIT,
    "listChecklists": READ,
    "getChecklist": READ,
    "createChecklist": EDIT,
    "updateChecklist": EDIT,
    "updateChecklistItem": COMMENT,
    "deleteChecklist": EDIT,
    # Files and folders
    "listFiles": READ,
    "listMedia": READ,
    "getFile": READ,
    "downloadFile": READ,
    "downloadThumbnail": READ,
    "uploadFile": EDIT,
    "updateFile": EDIT,
    "deleteFile": EDIT,
    "listFolders": READ,
    "getFolder": READ,
    "createFolder": EDIT,
    "updateFolder": EDIT,
    "deleteFolder": EDIT,
    # Imports
    "createImport": SIGNED_IN,
    "createSessionImport": EDIT,
    "getImport": IMPORTER,
    "updateImport": IMPORTER_WITH_EDIT,
    "confirmImport": IMPORTER_WITH_EDIT,
    "undoImport": IMPORTER_WITH_EDIT,
    "deleteImport": IMPORTER,
    # Trash
    "listTrash": SIGNED_IN,
    "restoreFromTrash": EDIT,
    "eraseFromTrash": EDIT,
    # Across sessions
    "search": SIGNED_IN,
    "listMyTasks": SIGNED_IN,
    "listMyDueTasks": SIGNED_IN,
    "getOverview": SIGNED_IN,
    "listOverviewTasks": SIGNED_IN,
    "listMyEvents": SIGNED_IN,
    "listMyReminders": SIGNED_IN,
    "listNotifications": SIGNED_IN,
    "markNotificationRead": RECIPIENT,
    "markAllNotificationsRead": SIGNED_IN,
    "getDevice": SIGNED_IN,
    "updateDevice": SIGNED_IN,
    "exportSession": READ,
    "exportMyData": SIGNED_IN,
    "getCalendarFeed": SIGNED_IN,
    "createCalendarFeed": SIGNED_IN,
    "deleteCalendarFeed": SIGNED_IN,
}

SOCKET_EVENTS = {
    "message:send": COMMENT,
    "typing": COMMENT,
    "session:join": READ,
    "session:leave": SIGNED_IN,
}


def collect_outcomes(scenario, get_outcome):
    """Call `get_outcome(token)` once for each column of `Outcomes`."""
    tokens = {role: create_token(user) for role, user in scenario.users.items()}
    outcomes = {role: get_outcome(token) for role, token in {"signed_out": None, **tokens}.items()}
    Session.objects.filter(id=scenario.session.id).update(archived=True)
    return Outcomes(**outcomes, archived=get_outcome(tokens["owner"]))


def classify_error(status, code):
    return ARCHIVED if (status, code) == (403, "archived") else status


def test_every_operation_has_a_row():
    assert sorted(ROUTES) == sorted(OPERATIONS)


def test_every_socket_event_has_a_row():
    assert sorted(SOCKET_EVENTS) == sorted(CLIENT_EVENTS)


@pytest.mark.django_db
@pytest.mark.parametrize("operation_id", ROUTES)
def test_route_authorizes_only_the_expected_callers(operation_id):
    scenario = create_scenario()

    def get_outcome(token):
        with roll_back_changes():
            response = send_valid_request(ApiClient(token), scenario, operation_id)
        if response.status_code == OPERATIONS[operation_id].success_status:
            return OK
        return classify_error(response.status_code, response.json()["code"])

    assert collect_outcomes(scenario, get_outcome) == ROUTES[operation_id]


@pytest.mark.parametrize("event", SOCKET_EVENTS)
def test_socket_event_authorizes_only_the_expected_callers(connect_socket, event):
    scenario = create_scenario()

    def get_outcome(token):
        try:
            error = connect_socket(token).call(event, build_valid_payload(scenario)).get("error")
        except HandshakeRejectedError as handshake_error:
            return 401 if str(handshake_error) == "unauthorized" else str(handshake_error)
        return classify_error(error["status"], error["code"]) if error else OK

    assert collect_outcomes(scenario, get_outcome) == SOCKET_EVENTS[event]


@pytest.mark.django_db
@pytest.mark.parametrize(
    "operation_id",
    [
        "listSessions",
        "listAccessRequests",
        "listMyTasks",
        "listMyDueTasks",
        "getOverview",
        "listOverviewTasks",
        "listMyEvents",
        "listNotifications",
        "listTrash",
        "search",
    ],
)
def test_list_across_sessions_omits_a_session_without_access(operation_id):
    scenario = create_scenario()

    is_listed = {
        role: scenario.ids["sessionId"]
        in send_valid_request(create_client(scenario.users[role]), scenario, operation_id).text
        for role in ("non_member", "admin", "owner")
    }

    assert is_listed == {"non_member": False, "admin": False, "owner": True}
