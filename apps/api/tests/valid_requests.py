"""A valid request for every operation and socket event, within a `Scenario`."""

from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile

from testing.clients import create_client
from tests.openapi import OPERATIONS
from tests.scenario import SIGN_IN_EMAIL
from threadwork.files.tests.helpers import encode_image, read_body

START_AT, END_AT = "2027-03-12T00:00:00Z", "2027-03-13T00:00:00Z"
TASKS_CSV = b"Task,Due\nWrite copy,2027-03-12\n"
# For each operation that the owner may not call, the key in `Scenario.users` of a user who may.
PERMITTED_ROLES = {
    "acceptInvitation": "read",
    "createAccessRequest": "read",
    "declineInvitation": "read",
    "getInvitation": "read",
    "decideApproval": "comment",
    "leaveSession": "read",
    "previewDeparture": "read",
    "updateMessage": "comment",
}


def create_permitted_client(scenario, operation_id):
    return create_client(scenario.users[PERMITTED_ROLES.get(operation_id, "owner")])


def build_valid_input(scenario, operation_id):
    """The body, or the query of a GET. Operations that require no input have no entry."""
    user_id = scenario.ids["userId"]
    # A direct session has no task.
    task_id = scenario.ids.get("taskId")
    inputs = {
        "addTeamMembers": {"userIds": [user_id]},
        "cancelMessageOrUpload": {"id": str(uuid4())},
        "countUnread": {"afterSequence": 0},
        "createAccessRequest": {"level": "edit"},
        "createAccount": {"name": "Studio"},
        "createChecklist": {"title": "Packing", "items": [{"text": "Badges"}]},
        "createEvent": {"title": "Review", "startAt": START_AT, "endAt": END_AT},
        "createFolder": {"name": "Drafts"},
        "createGrant": {"targetType": "user", "targetId": user_id, "level": "read"},
        "createImport": {"file": SimpleUploadedFile("tasks.csv", TASKS_CSV)},
        "createLabel": {"name": "Client", "color": "#1264a3"},
        "createSection": {"name": "Design"},
        "createSession": {"name": "Offsite", "type": "full"},
        "createSessionImport": {"file": SimpleUploadedFile("tasks.csv", TASKS_CSV)},
        "createTask": {"title": "Write copy"},
        "createTasks": {"tasks": [{"id": str(uuid4()), "title": "Write copy"}]},
        "createTeam": {"name": "Design"},
        "decideAccessRequest": {"state": "approved"},
        "decideApproval": {"approval": "approved"},
        "deleteTasks": {"taskIds": [task_id]},
        "duplicateSession": {"name": "Relaunch", "startDate": "2027-09-06"},
        "getChanges": {"afterRevision": 0},
        "inviteToAccount": {"email": "guest@example.com"},
        "inviteToSession": {"email": "guest@example.com", "level": "read"},
        "joinAccount": {"inviteCode": scenario.session.owner.account.invite_code},
        "listMyDueTasks": {"dueFrom": START_AT, "dueTo": END_AT},
        "listMyEvents": {"endsAfter": START_AT, "startsBefore": END_AT},
        "listUsers": {"ids": user_id},
        "markRead": {"sequence": 1},
        "openDirectSession": {"userId": user_id},
        "markUnread": {"sequence": 1},
        "moveTasks": {"tasks": [{"id": task_id, "sessionId": scenario.ids["sessionId"]}]},
        "previewAccount": {"inviteCode": scenario.session.owner.account.invite_code},
        "renameAccount": {"name": "Studio"},
        "renameTeam": {"name": "Design"},
        "restoreTasks": {"taskIds": [task_id]},
        "search": {"q": scenario.session.name},
        "sendMessage": {"body": "Hello"},
        "sendSignInCode": {"email": SIGN_IN_EMAIL},
        "setMemberRole": {"role": "admin"},
        "signIn": {"email": SIGN_IN_EMAIL, "code": scenario.sign_in_code},
        "transferSession": {"userId": scenario.users.get("edit", scenario.session.owner).id},
        "updateAvatar": {"file": SimpleUploadedFile("me.jpg", encode_image())},
        "updateChecklist": {"title": "Renamed"},
        "updateChecklistItem": {"done": True},
        "updateEvent": {"title": "Renamed"},
        "updateFile": {"name": "Renamed"},
        "updateFolder": {"name": "Renamed"},
        "updateGrant": {"level": "edit"},
        "updateLabel": {"name": "Renamed"},
        "updateMessage": {"body": "Edited"},
        "updateSection": {"name": "Renamed"},
        "updateSession": {"name": "Renamed"},
        "updateSessionPreferences": {"notify": "none", "pinned": True},
        "updateSubtasks": {"items": [{"text": "Proofread"}]},
        "updateTask": {"title": "Renamed"},
        "updateTasks": {"tasks": [{"id": task_id, "priority": "high"}]},
        "uploadFile": {"file": SimpleUploadedFile("notes.txt", b"Notes")},
    }
    return inputs.get(operation_id, {})


def build_valid_payload(scenario):
    """Valid for every client event, because each ignores the fields that it does not declare."""
    return {"id": str(uuid4()), "sessionId": scenario.ids["sessionId"], "body": "Hello"}


def send_valid_request(client, scenario, operation_id, **overrides):
    data = {**build_valid_input(scenario, operation_id), **overrides}
    return send_request(client, scenario, operation_id, data)


def send_request(client, scenario, operation_id, data):
    """Send `data` to the operation, with path parameters from `scenario.ids`."""
    operation = OPERATIONS[operation_id]
    path = operation.path.format(**scenario.ids, emoji="👍")
    send = getattr(client, operation.method.lower())
    if operation.has_body:
        response = send(path, data, format="multipart" if operation.is_multipart else "json")
    else:
        response = send(path, query_params=data)
    # Reading a download closes its file. An export, which has no length, has opened nothing yet,
    # and is written in a thread that cannot see the test's transaction.
    if response.streaming and response.has_header("Content-Length"):
        read_body(response)
    return response
