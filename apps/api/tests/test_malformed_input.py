"""Bad input, one field at a time in an otherwise valid request, so that the field is processed."""

from base64 import urlsafe_b64encode

import pytest

from testing.clients import create_client, create_token
from tests.openapi import CLIENT_EVENTS, OPERATIONS
from tests.scenario import create_scenario, roll_back_changes
from tests.valid_requests import (
    build_valid_payload,
    create_permitted_client,
    send_request,
    send_valid_request,
)

EXTREME_TEXTS = [
    "",
    "a\x00b",
    "x" * 10_001,
    "9" * 30,
    "NaN",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59Z",
    urlsafe_b64encode(b'["0001-01-01T00:00:00+14:00", "1"]').decode(),
]
# Values that a query string or a multipart body cannot encode.
EXTREME_JSON_VALUES = [None, -1e308, ["\x00"], [{"text": "\x00"}], {"\x00": True}]
LONE_SURROGATE = "\ud800"

WITH_INPUT = [name for name, operation in OPERATIONS.items() if operation.input_fields]
WITH_JSON_BODY = [
    name for name in WITH_INPUT if OPERATIONS[name].has_body and not OPERATIONS[name].is_multipart
]


@pytest.mark.django_db
@pytest.mark.parametrize("operation_id", WITH_INPUT)
def test_extreme_field_value_causes_no_server_error(settings, operation_id):
    settings.RATE_LIMITS = dict.fromkeys(settings.RATE_LIMITS, (1000, 60))
    scenario = create_scenario()
    client = create_permitted_client(scenario, operation_id)
    values = EXTREME_TEXTS + (EXTREME_JSON_VALUES if operation_id in WITH_JSON_BODY else [])

    def get_status(field, value):
        with roll_back_changes():
            return send_valid_request(client, scenario, operation_id, **{field: value}).status_code

    fields = OPERATIONS[operation_id].input_fields
    assert max(get_status(field, value) for field in fields for value in values) < 500


@pytest.mark.django_db
@pytest.mark.parametrize("body", [[], [{}], "text", 1])
def test_body_that_is_not_an_object_is_rejected(body):
    scenario = create_scenario()
    client = create_client(scenario.users["owner"])

    statuses = {
        name: send_request(client, scenario, name, body).status_code for name in WITH_JSON_BODY
    }

    assert statuses == dict.fromkeys(WITH_JSON_BODY, 422)


@pytest.mark.parametrize("event", CLIENT_EVENTS)
def test_socket_payload_that_is_not_an_object_is_rejected(connect_socket, event):
    socket = connect_socket(create_token(create_scenario().users["owner"]))
    payloads = [None, "text", 1, [], b"binary", ("two", "arguments")]

    assert {socket.call(event, payload)["error"]["status"] for payload in payloads} == {422}


@pytest.mark.parametrize("event", CLIENT_EVENTS)
def test_extreme_socket_field_value_causes_no_server_error(connect_socket, event):
    scenario = create_scenario()
    socket = connect_socket(create_token(scenario.users["owner"]))

    acks = [
        socket.call(event, {**build_valid_payload(scenario), field: value})
        for field in ("id", "sessionId", "body", "mentions", "replyToId")
        for value in [*EXTREME_TEXTS, *EXTREME_JSON_VALUES, LONE_SURROGATE, b"binary"]
    ]

    assert {ack["error"]["status"] for ack in acks if "error" in ack} == {422}


@pytest.mark.django_db
def test_every_name_and_title_rejects_invisible_text():
    scenario = create_scenario()

    def send_invisible_text(operation_id, field):
        client = create_permitted_client(scenario, operation_id)
        return send_valid_request(client, scenario, operation_id, **{field: "\u200b"})

    accepted_inputs = [
        (operation_id, field)
        for operation_id in WITH_INPUT
        for field in {"name", "displayName", "title"} & set(OPERATIONS[operation_id].input_fields)
        if field not in send_invisible_text(operation_id, field).json().get("fieldErrors", {})
    ]

    assert accepted_inputs == []
