from functools import partial
from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import SessionFactory, UserFactory, create_participant
from threadwork.sessions.access import get_levels
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def request_access(user, session_id, level="edit", **fields):
    body = {"level": level, **fields}
    return create_client(user).post(f"/sessions/{session_id}/access-requests", body)


def decide_request(decider, requester, **body):
    request = requester.access_requests.latest("created_at")
    return create_client(decider).patch(f"/access-requests/{request.id}", body)


def get_own_request(user, session_id):
    return create_client(user).get(f"/sessions/{session_id}/access-requests/mine").json()["request"]


def list_notification_kinds(user):
    return [notification.kind for notification in user.notifications.all()]


def test_request_is_listed_for_the_owner():
    session = SessionFactory()

    request = request_access(UserFactory(), session.id, note="For the launch").json()

    [listed] = create_client(session.owner).get("/access-requests").json()["results"]
    assert listed.items() >= request.items()


def test_request_is_published_to_the_owner(events):
    session = SessionFactory()

    request_access(UserFactory(), session.id)

    assert events.list_names(session.owner) == ["access-request:update", "notification:new"]


def test_list_includes_the_requesting_users():
    session = SessionFactory()
    request_access(UserFactory(display_name="Cam"), session.id)

    page = create_client(session.owner).get(f"/sessions/{session.id}/access-requests").json()

    assert [user["displayName"] for user in page["users"]] == ["Cam"]


@pytest.mark.parametrize("session_state", ["open", "archived", "nonexistent"])
def test_responses_do_not_disclose_whether_the_session_exists(session_state):
    session, user = SessionFactory(archived=session_state == "archived"), UserFactory()
    session_id = uuid4() if session_state == "nonexistent" else session.id

    first, duplicate = request_access(user, session_id), request_access(user, session_id)

    assert (first.status_code, duplicate.status_code) == (201, 422)
    assert get_own_request(user, session_id) == first.json()


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_leave_one_pending():
    session, user = SessionFactory(), UserFactory()
    send_request = partial(request_access, user, session.id)

    responses = run_concurrently(send_request, send_request)

    assert sorted(response.status_code for response in responses) == [201, 422]
    assert list_notification_kinds(session.owner) == ["access_request"]


def test_duplicate_request_id_is_idempotent():
    session, user, request_id = SessionFactory(), UserFactory(), uuid4()
    request_access(user, session.id, id=request_id)

    response = request_access(user, session.id, id=request_id)

    assert (response.status_code, session.owner.notifications.count()) == (201, 1)


def test_requests_are_throttled(settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "access_request": (1, 3600)}
    user = UserFactory()
    request_access(user, SessionFactory().id)

    assert request_access(user, SessionFactory().id).status_code == 429


@pytest.mark.parametrize(
    ("level", "expected_status"), [("read", 422), ("comment", 422), ("edit", 201)]
)
def test_participant_can_only_request_a_higher_level(level, expected_status):
    session = SessionFactory()

    response = request_access(create_participant(session, Level.COMMENT), session.id, level)

    assert response.status_code == expected_status


def test_archived_session_rejects_a_participants_request():
    session = SessionFactory(archived=True)

    response = request_access(create_participant(session, Level.READ), session.id)

    assert response.json()["code"] == "archived"


@pytest.mark.parametrize(
    ("body", "expected_level"), [({}, Level.EDIT), ({"level": "read"}, Level.READ)]
)
def test_approval_grants_the_chosen_level(body, expected_level):
    session, user = SessionFactory(), UserFactory()
    request_access(user, session.id, "edit")

    decide_request(session.owner, user, state="approved", **body)

    assert get_levels(session.id)[user.id] == expected_level


@pytest.mark.parametrize("body", [{}, {"level": "read"}])
def test_approval_notifies_the_requester(body):
    session, user = SessionFactory(), UserFactory()
    request_access(user, session.id, "edit")

    decide_request(session.owner, user, state="approved", **body)

    assert list_notification_kinds(user) == ["shared"]


def test_approval_raises_an_existing_grant():
    session = SessionFactory()
    user = create_participant(session, Level.READ)
    request_access(user, session.id, "edit")

    decide_request(session.owner, user, state="approved")

    assert user.grants.get().level == Level.EDIT


def test_approval_notifies_a_requester_who_already_had_access():
    session = SessionFactory()
    user = create_participant(session, Level.READ)
    request_access(user, session.id, "edit")

    decide_request(session.owner, user, state="approved")

    assert list_notification_kinds(user) == ["shared"]


def test_approval_never_lowers_a_level():
    session = SessionFactory()
    user = create_participant(session, Level.COMMENT)
    request_access(user, session.id, "edit")

    response = decide_request(session.owner, user, state="approved", level="read")

    assert response.status_code == 422
    assert (user.grants.get().level, user.access_requests.get().state) == (Level.COMMENT, "pending")


def test_denial_gives_no_access():
    session, user = SessionFactory(), UserFactory()
    request_access(user, session.id)

    decide_request(session.owner, user, state="denied")

    assert get_own_request(user, session.id)["state"] == "denied"
    assert user.id not in get_levels(session.id)


def test_denied_user_can_request_again():
    session, user = SessionFactory(), UserFactory()
    request_access(user, session.id)
    decide_request(session.owner, user, state="denied")

    request_access(user, session.id, "read")

    assert get_own_request(user, session.id)["state"] == "pending"


def test_decision_is_final():
    session, user = SessionFactory(), UserFactory()
    request_access(user, session.id)
    decide_request(session.owner, user, state="denied")

    assert decide_request(session.owner, user, state="approved").json()["code"] == "conflict"


def test_decision_marks_the_owners_notification_read():
    session, user = SessionFactory(), UserFactory()
    request_access(user, session.id)

    decide_request(session.owner, user, state="denied")

    assert session.owner.notifications.get().read


def test_requester_cannot_decide():
    session, user = SessionFactory(), UserFactory()
    request_access(user, session.id)

    assert decide_request(user, user, state="approved").status_code == 404


def test_list_omits_archived_sessions():
    session = SessionFactory(archived=True)
    request_access(UserFactory(), session.id)

    assert create_client(session.owner).get("/access-requests").json()["results"] == []


def test_list_omits_the_sessions_of_other_owners():
    request_access(UserFactory(), SessionFactory().id)

    assert create_client(SessionFactory().owner).get("/access-requests").json()["results"] == []
