"""Requests that schemathesis generates from openapi.yaml, both valid and invalid."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from requests import Request
from schemathesis import GenerationMode

from tests.openapi import OPERATIONS, SCHEMA
from tests.scenario import create_scenario, roll_back_changes
from tests.valid_requests import (
    build_valid_input,
    create_permitted_client,
    send_request,
    send_valid_request,
)

pytestmark = pytest.mark.django_db

EXAMPLE_COUNT = 15
# Input fields that refer to a row, with the key of that row in `Scenario.ids`.
REFERENCE_FIELDS = {
    "accountId": "accountId",
    "around": "messageId",
    "folderId": "folderId",
    "labelId": "labelId",
    "parentId": "folderId",
    "replyToId": "messageId",
    "sectionId": "sectionId",
    "sessionId": "sessionId",
    "sourceMessageId": "messageId",
    "targetId": "userId",
}


def replace_references(scenario, fields):
    """A generated UUID matches no row, and would stop the request at its first lookup."""
    real_ids = {field: scenario.ids[key] for field, key in REFERENCE_FIELDS.items()}
    real_ids |= dict.fromkeys(("assigneeId", "approverId"), str(scenario.users["edit"].id))
    return {
        field: real_ids.get(field, value) if isinstance(value, str) else value
        for field, value in fields.items()
    }


def assert_documented(operation_id, response):
    """Fail unless the status and the body of `response` are as openapi.yaml declares them."""
    assert response.status_code in (
        OPERATIONS[operation_id].success_status,
        403,
        404,
        409,
        422,
        429,
    )
    if not response.streaming and response.content:
        SCHEMA.find_operation_by_id(operation_id).validate_response(
            schemathesis.Response(
                status_code=response.status_code,
                headers={"content-type": [response["Content-Type"]]},
                content=response.content,
                request=Request(OPERATIONS[operation_id].method, "http://testserver").prepare(),
                elapsed=0,
                verify=False,
            )
        )


def test_every_response_to_a_valid_request_is_as_documented(subtests):
    scenario = create_scenario()

    # Deletions run last, because a rollback does not restore stored bytes.
    for operation_id in sorted(OPERATIONS, key=lambda name: OPERATIONS[name].method == "DELETE"):
        with subtests.test(operation_id), roll_back_changes():
            client = create_permitted_client(scenario, operation_id)
            response = send_valid_request(client, scenario, operation_id)
            assert response.status_code == OPERATIONS[operation_id].success_status
            assert_documented(operation_id, response)


@pytest.mark.parametrize(
    "operation_id",
    [
        name
        for name, operation in OPERATIONS.items()
        if operation.input_fields and not operation.is_multipart
    ],
)
def test_response_to_a_generated_request_is_as_documented(operation_id):
    scenario = create_scenario()
    client = create_permitted_client(scenario, operation_id)
    operation = SCHEMA.find_operation_by_id(operation_id)
    is_query = not OPERATIONS[operation_id].has_body
    cases = [operation.as_strategy(generation_mode=mode) for mode in GenerationMode]

    @given(strategies.one_of(cases))
    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    def check_case(case):
        data = case.query if is_query else case.body
        if not isinstance(data, dict):
            data = {}
        fields = replace_references(scenario, data)
        if is_query:
            fields = {name: value for name, value in fields.items() if value is not None}
        with roll_back_changes():
            response = send_request(
                client, scenario, operation_id, build_valid_input(scenario, operation_id) | fields
            )
        assert_documented(operation_id, response)

    check_case()
