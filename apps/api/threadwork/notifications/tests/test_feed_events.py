"""What the feed's socket events carry, and the badge count."""

import pytest

from testing.clients import create_client
from testing.factories import SessionFactory, create_participant
from tests.scenario import create_scenario
from tests.valid_requests import create_permitted_client, send_valid_request
from threadwork.accounts.models import User
from threadwork.notifications import services
from threadwork.notifications.models import Device

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def session():
    return SessionFactory(type="chat")


@pytest.fixture
def reader(session):
    return create_participant(session)


def fetch_feed(user):
    return create_client(user).get("/notifications").json()


def post_message(session, body="Hello", **fields):
    path = f"/sessions/{session.id}/messages"
    return create_client(session.owner).post(path, {"body": body, **fields}).json()


def post_mention(session, user):
    return post_message(session, f"Hi <@{user.id}>", mentions=[user.id])


def mute_session(session, user):
    create_client(user).patch(f"/sessions/{session.id}/preferences", {"notify": "none"})


@pytest.mark.parametrize(
    ("operation_id", "build_input"),
    [
        ("createAccessRequest", lambda user_id: {"note": "For the launch"}),
        ("createEvent", lambda user_id: {"attendeeIds": [user_id]}),
        ("createGrant", lambda user_id: {}),
        ("createTask", lambda user_id: {"assigneeId": user_id, "dueAt": "2027-03-12T09:00Z"}),
        ("decideAccessRequest", lambda user_id: {"state": "approved"}),
        ("decideAccessRequest", lambda user_id: {"state": "denied"}),
        ("decideApproval", lambda user_id: {}),
        ("deleteTask", lambda user_id: {}),
        ("deleteTasks", lambda user_id: {}),
        ("sendMessage", lambda user_id: {"body": f"<@{user_id}>", "mentions": [user_id]}),
        ("transferSession", lambda user_id: {}),
        ("updateEvent", lambda user_id: {"attendeeIds": [user_id], "title": "Renamed"}),
        ("updateSession", lambda user_id: {"status": "done", "name": "Renamed"}),
        ("updateTask", lambda user_id: {"assigneeId": user_id, "title": "Renamed"}),
    ],
)
def test_new_entry_is_published_as_the_feed_lists_it(events, operation_id, build_input):
    scenario = create_scenario()
    client = create_permitted_client(scenario, operation_id)
    events.clear()

    send_valid_request(client, scenario, operation_id, **build_input(scenario.users["edit"].id))

    published = [
        (user, payload)
        for user in User.objects.all()
        for payload in events.list_payloads(user, "notification:new")
    ]
    assert published
    for user, payload in published:
        assert payload in fetch_feed(user)["results"]


def test_renewal_carries_what_changed_in_the_entry(session, reader, events):
    post_message(session, "First")
    post_mention(session, create_participant(session))

    [created] = events.list_payloads(reader, "notification:new")
    [renewal] = events.list_payloads(reader, "notification:renew")
    assert fetch_feed(reader)["results"] == [{**created, **renewal}]


def test_renewal_is_pushed_only_to_users_who_allow_it(session, reader, events):
    other = create_participant(session)
    Device.objects.create(user=other, push_enabled=False)
    post_message(session, "First")

    post_message(session, "Second")

    renewals = [events.list_payloads(user, "notification:renew") for user in (reader, other)]
    assert [payload["shouldPush"] for [payload] in renewals] == [True, False]


def test_reading_a_chat_publishes_the_ids_of_the_read_entries(session, reader, events):
    message = post_message(session)

    create_client(reader).post(f"/sessions/{session.id}/read", {"sequence": message["sequence"]})

    [entry] = fetch_feed(reader)["results"]
    assert events.list_payloads(reader, "notification:update") == [{"readIds": [entry["id"]]}]


def test_too_many_read_entries_are_not_listed(session, reader, events, monkeypatch):
    monkeypatch.setattr(services, "MAX_LISTED_READ_COUNT", 0)
    post_message(session)

    create_client(reader).post("/notifications/read")

    assert events.list_payloads(reader, "notification:update") == [{}]


def test_mention_in_a_muted_session_is_unread_but_not_on_the_badge(session, reader):
    mute_session(session, reader)

    post_mention(session, reader)

    feed = fetch_feed(reader)
    assert (feed["unreadCount"], feed["badgeCount"]) == (1, 0)


def test_muting_a_session_with_an_unread_mention_updates_the_feed(session, reader, events):
    post_mention(session, reader)

    mute_session(session, reader)

    assert events.list_payloads(reader, "notification:update") == [{}]
