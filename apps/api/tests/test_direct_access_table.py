"""The authorization of a direct session's routes. Both of its users have the same outcomes."""

import pytest

from testing import factories
from testing.clients import create_client
from tests.openapi import OPERATIONS
from tests.scenario import Scenario
from tests.valid_requests import send_valid_request
from threadwork.accounts.models import Role

OK = "the documented success status"

# The message, the file and the checklist were sent by the caller's counterpart.
PARTICIPANT_OUTCOMES = {
    "getSession": OK,
    "getChanges": OK,
    "listPeople": OK,
    "exportSession": OK,
    "listMessages": OK,
    "sendMessage": OK,
    "addReaction": OK,
    "pinMessage": OK,
    "uploadFile": OK,
    "createChecklist": OK,
    "createSessionImport": 422,
    "updateSession": 403,
    "deleteSession": 403,
    "duplicateSession": 403,
    "listGrantTargets": 403,
    "listGrants": 403,
    "createGrant": 403,
    "updateGrant": 403,
    "deleteGrant": 403,
    "previewDeparture": 403,
    "leaveSession": 403,
    "transferSession": 403,
    "listSessionAccessRequests": 403,
    "listSessionInvitations": 403,
    "inviteToSession": 403,
    "updateMessage": 403,
    "deleteMessage": 403,
    "deleteFile": 403,
    "deleteChecklist": 403,
}


def create_direct_scenario(*, sender_role):
    session = factories.create_direct_session()
    sender = getattr(session, sender_role)
    admin = factories.AccountMemberFactory(account=session.owner.account, role=Role.ADMIN).user
    rows = {
        "sessionId": session,
        "userId": admin,
        "grantId": sender.grants.get(),
        "messageId": factories.MessageFactory(session=session, author=sender),
        "fileId": factories.FileItemFactory(session=session, uploader=sender),
        "checklistId": factories.ChecklistFactory(session=session, creator=sender),
    }
    return Scenario(
        session=session,
        users={"owner": session.owner, "peer": session.peer, "admin": admin},
        ids={name: str(row.id) for name, row in rows.items()},
        sign_in_code="",
    )


def get_outcome(scenario, role, operation_id):
    client = create_client(scenario.users[role])
    status = send_valid_request(client, scenario, operation_id).status_code
    return OK if status == OPERATIONS[operation_id].success_status else status


pytestmark = pytest.mark.django_db
for_both_users = pytest.mark.parametrize(
    ("role", "other_role"), [("owner", "peer"), ("peer", "owner")]
)


@for_both_users
@pytest.mark.parametrize("operation_id", PARTICIPANT_OUTCOMES)
def test_both_users_have_the_same_rights(operation_id, role, other_role):
    scenario = create_direct_scenario(sender_role=other_role)

    assert get_outcome(scenario, role, operation_id) == PARTICIPANT_OUTCOMES[operation_id]


@pytest.mark.parametrize("operation_id", PARTICIPANT_OUTCOMES)
def test_admin_of_their_account_finds_nothing(operation_id):
    scenario = create_direct_scenario(sender_role="owner")

    assert get_outcome(scenario, "admin", operation_id) == 404


@for_both_users
def test_neither_user_can_request_access(role, other_role):
    scenario = create_direct_scenario(sender_role=other_role)

    assert get_outcome(scenario, role, "createAccessRequest") == 403


@pytest.mark.parametrize("role", ["owner", "peer"])
@pytest.mark.parametrize("operation_id", ["deleteMessage", "deleteFile", "deleteChecklist"])
def test_each_user_can_delete_what_they_sent(operation_id, role):
    scenario = create_direct_scenario(sender_role=role)

    assert get_outcome(scenario, role, operation_id) == OK
