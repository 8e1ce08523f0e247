"""The convention for client-generated ids, on every operation whose success status is 201."""

from uuid import uuid4

import pytest

from testing.clients import create_client
from tests.openapi import OPERATIONS
from tests.scenario import create_scenario
from tests.valid_requests import create_permitted_client, send_valid_request

pytestmark = pytest.mark.django_db

CREATES = [name for name, operation in OPERATIONS.items() if operation.success_status == 201]
# Omits messages, which are soft-deleted, and access requests, which have no delete route.
DELETE_PATHS = {
    "createChecklist": "/checklists",
    "createEvent": "/events",
    "createFolder": "/folders",
    "createGrant": "/grants",
    "createLabel": "/labels",
    "createSection": "/sections",
    "createSession": "/sessions",
    "createTask": "/tasks",
    "createTeam": "/teams",
    "duplicateTask": "/tasks",
    "uploadFile": "/files",
}


def send_create(scenario, operation_id, item_id):
    client = create_permitted_client(scenario, operation_id)
    if operation_id == "createTasks":
        tasks = [{"id": item_id, "title": "Write copy"}]
        return send_valid_request(client, scenario, operation_id, tasks=tasks)
    return send_valid_request(client, scenario, operation_id, id=item_id)


def get_created_item(operation_id, body):
    return body["tasks"][0] if operation_id in ("createTasks", "duplicateTask") else body


@pytest.mark.parametrize("operation_id", CREATES)
def test_duplicate_create_returns_the_same_item(operation_id):
    scenario, item_id = create_scenario(), str(uuid4())
    created = send_create(scenario, operation_id, item_id).json()

    duplicate = send_create(scenario, operation_id, item_id)

    assert (duplicate.status_code, duplicate.json()) == (201, created)
    assert get_created_item(operation_id, created)["id"] == item_id


@pytest.mark.parametrize("operation_id", CREATES)
def test_duplicate_create_publishes_no_event(operation_id, events):
    scenario, item_id = create_scenario(), str(uuid4())
    send_create(scenario, operation_id, item_id)
    events.clear()

    send_create(scenario, operation_id, item_id)

    assert events.emitted == []


@pytest.mark.parametrize("operation_id", CREATES)
def test_id_from_another_account_is_rejected(operation_id):
    item_id = str(uuid4())
    send_create(create_scenario(), operation_id, item_id)

    response = send_create(create_scenario(), operation_id, item_id)

    assert (response.status_code, response.json()["code"]) == (422, "conflict")


@pytest.mark.parametrize("operation_id", DELETE_PATHS)
def test_duplicate_create_does_not_restore_a_deleted_item(operation_id):
    scenario, item_id = create_scenario(), str(uuid4())
    send_create(scenario, operation_id, item_id)
    create_client(scenario.users["owner"]).delete(f"{DELETE_PATHS[operation_id]}/{item_id}")

    assert send_create(scenario, operation_id, item_id).status_code == 404
