import pytest

from testing.clients import create_client, create_token
from tests.openapi import OPERATIONS
from tests.scenario import create_scenario, roll_back_changes
from tests.valid_requests import build_valid_payload, send_valid_request

pytestmark = pytest.mark.django_db

SCOPES = {
    **{name: "write" for name, operation in OPERATIONS.items() if operation.method != "GET"},
    "uploadFile": "upload",
    "updateAvatar": "upload",
    "deleteAvatar": "upload",
    "createImport": "import",
    "createSessionImport": "import",
    "updateImport": "import",
    "confirmImport": "import",
    "undoImport": "import",
    "deleteImport": "import",
    "duplicateSession": "duplicate_session",
    "sendSignInCode": "sign_in_code",
    "signIn": "sign_in",
    "createAccessRequest": "access_request",
    "cancelAccessRequest": "access_request",
    "previewAccount": "join_account",
    "joinAccount": "join_account",
}


def set_rate_limit(settings, scope, max_count):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, scope: (max_count, 3600)}


@pytest.mark.parametrize("scope", sorted(set(SCOPES.values())))
def test_every_write_of_a_scope_is_rejected_over_its_limit(settings, scope):
    scenario = create_scenario()
    client = create_client(scenario.users["owner"])
    operation_ids = [name for name in SCOPES if SCOPES[name] == scope]
    set_rate_limit(settings, scope, 0)

    def get_status(operation_id):
        with roll_back_changes():
            return send_valid_request(client, scenario, operation_id).status_code

    assert {name: get_status(name) for name in operation_ids} == dict.fromkeys(operation_ids, 429)


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("event", "scope"), [("message:send", "write"), ("typing", "typing")])
def test_socket_event_is_rejected_over_its_limit(settings, connect_socket, event, scope):
    scenario = create_scenario()
    socket = connect_socket(create_token(scenario.users["owner"]))
    set_rate_limit(settings, scope, 0)

    assert socket.call(event, build_valid_payload(scenario))["error"]["status"] == 429
