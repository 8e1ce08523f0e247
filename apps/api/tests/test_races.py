"""A second request runs between a write's checks and its commit."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from time import monotonic
from unittest.mock import patch

import pytest
from django.db import connection, transaction

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import (
    AccountMemberFactory,
    LabelFactory,
    MessageFactory,
    SessionFactory,
    TeamFactory,
    TeamMemberFactory,
    UserFactory,
    create_participant,
)
from threadwork.chat import read_state
from threadwork.chat.models import Message
from threadwork.sessions import labels
from threadwork.sessions import updates as session_updates
from threadwork.sessions.models import AccessRequest, Level
from threadwork.sessions.writes import lock_session
from threadwork.sharing import access_requests, grants

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30


def is_any_statement_blocked():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.rowcount > 0


@contextmanager
def interleave_request(module, function_name, send_request):
    """Before `module.function_name` runs, send a request until it ends or waits for a lock."""
    function = getattr(module, function_name)

    def call_after_request(*arguments, **options):
        future = executor.submit(run_concurrently, send_request)
        deadline = monotonic() + TIMEOUT_SECONDS
        while not (future.done() or is_any_statement_blocked()):
            assert monotonic() < deadline
        return function(*arguments, **options)

    with ThreadPoolExecutor(1) as executor, patch.object(module, function_name, call_after_request):
        yield


def test_member_removed_from_a_team_while_it_is_granted_access_receives_session_delete(events):
    session = SessionFactory()
    team = TeamFactory(account=session.account)
    member = AccountMemberFactory(account=session.account).user
    TeamMemberFactory(team=team, user=member)
    remove_member = partial(
        create_client(session.owner).delete, f"/teams/{team.id}/members/{member.id}"
    )
    body = {"targetType": "team", "targetId": team.id, "level": "read"}

    with interleave_request(grants, "apply_access_change", remove_member):
        create_client(session.owner).post(f"/sessions/{session.id}/grants", body)

    assert "session:delete" in events.list_names(member)


def test_user_deleted_while_their_request_is_approved_keeps_no_grant():
    session, requester = SessionFactory(), UserFactory()
    request = AccessRequest.objects.create(session=session, user=requester, level=Level.READ)
    delete_requester = partial(create_client(requester).delete, "/me")
    client = create_client(session.owner)

    with interleave_request(access_requests, "close_requests", delete_requester):
        response = client.patch(f"/access-requests/{request.id}", {"state": "approved"})

    assert (response.status_code, session.grants.count()) == (200, 0)


def test_user_deleted_while_they_request_access_leaves_no_request():
    session, requester = SessionFactory(), UserFactory()
    client = create_client(requester)

    with interleave_request(access_requests, "_notify_owner", partial(client.delete, "/me")):
        create_client(requester).post(f"/sessions/{session.id}/access-requests", {"level": "read"})

    assert (AccessRequest.objects.count(), session.owner.notifications.count()) == (0, 0)


def test_user_deleted_before_their_access_request_is_stored_leaves_no_request():
    session, requester = SessionFactory(), UserFactory()
    client = create_client(requester)

    with interleave_request(access_requests, "lock_user", partial(client.delete, "/me")):
        create_client(requester).post(f"/sessions/{session.id}/access-requests", {"level": "read"})

    assert AccessRequest.objects.count() == 0


def test_user_deleted_while_they_first_read_a_session_leaves_no_marker():
    session = MessageFactory().session
    reader = create_participant(session)
    delete_reader = partial(create_client(reader).delete, "/me")

    with interleave_request(read_state, "_publish_marker", delete_reader):
        create_client(reader).post(f"/sessions/{session.id}/read", {"sequence": 1})

    assert reader.read_markers.count() == 0


def test_write_that_exceeds_the_lock_timeout_gets_503_and_changes_nothing():
    session = SessionFactory()
    client = create_client(session.owner)

    # Outside a transaction, the request can switch to another connection of the pool.
    @transaction.atomic
    def send_message():
        with connection.cursor() as cursor:
            cursor.execute("SET LOCAL lock_timeout = '10ms'")
        return client.post(f"/sessions/{session.id}/messages", {"body": "Hello"})

    with lock_session(session.owner, session.id, Level.EDIT):
        [response] = run_concurrently(send_message)

    assert (response.status_code, response.json()["code"]) == (503, "server_busy")
    assert Message.objects.count() == 0


def test_label_deleted_while_it_is_added_to_a_session_is_not_found():
    session = SessionFactory()
    label = LabelFactory(account=session.account)
    delete_label = partial(create_client(session.owner).delete, f"/labels/{label.id}")
    client = create_client(session.owner)

    with interleave_request(session_updates, "save_session", delete_label):
        response = client.patch(f"/sessions/{session.id}", {"labelIds": [label.id]})

    assert response.status_code == 404


def add_label_during_request(send_label_request):
    """The response to adding a label to a session, while `send_label_request` changes the label."""
    session = SessionFactory()
    label = LabelFactory(account=session.account)
    responses = []

    def add_label():
        client = create_client(session.owner)
        responses.append(client.patch(f"/sessions/{session.id}", {"labelIds": [label.id]}))

    with interleave_request(labels, "publish_account_update", add_label):
        send_label_request(create_client(session.owner), f"/labels/{label.id}")
    return responses[0]


def test_label_added_to_a_session_while_it_is_renamed_has_the_new_name():
    response = add_label_during_request(lambda client, path: client.patch(path, {"name": "Brand"}))

    assert response.json()["labels"][0]["name"] == "Brand"


def test_label_added_to_a_session_while_it_is_deleted_is_not_found():
    response = add_label_during_request(lambda client, path: client.delete(path))

    assert response.status_code == 404
