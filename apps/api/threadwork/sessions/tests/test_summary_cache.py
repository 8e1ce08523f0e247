import pytest
from django.core.cache import caches

from testing.clients import create_client
from testing.factories import (
    LabelFactory,
    MessageFactory,
    SessionFactory,
    create_direct_session,
    create_participant,
)
from tests.openapi import WRITES
from tests.scenario import create_scenario
from tests.valid_requests import create_permitted_client, send_valid_request
from threadwork.accounts.models import User
from threadwork.chat.models import Message
from threadwork.sessions import shared_summaries, summaries
from threadwork.sessions.models import Grant, Label, Level, Session, SessionLabel

pytestmark = pytest.mark.django_db


def fetch_session(user, session):
    return create_client(user).get(f"/sessions/{session.id}")


def fetch_sessions(user):
    return create_client(user).get("/sessions").json()["results"]


def has_read_last_message(response):
    return any('"chat_message"."body"' in statement for statement in response.statements)


def run_after_authorization(monkeypatch, write):
    """Run `write` between the statement that reads the viewer's rows and the next one."""

    def write_and_attach(rows):
        write()
        return shared_summaries.attach_shared_summaries(rows)

    monkeypatch.setattr(summaries, "attach_shared_summaries", write_and_attach)


def test_second_member_gets_the_session_without_reading_its_last_message():
    session = MessageFactory().session
    member = create_participant(session)
    first = fetch_session(session.owner, session)

    second = fetch_session(member, session)

    assert second.json()["lastMessage"] == first.json()["lastMessage"]
    assert (has_read_last_message(first), has_read_last_message(second)) == (True, False)


def test_second_member_gets_their_own_fields():
    session = MessageFactory().session
    member = create_participant(session, Level.READ)
    fetch_session(session.owner, session)

    summary = fetch_session(member, session).json()

    assert (summary["level"], summary["unreadCount"]) == ("read", 1)


def test_list_combines_cached_and_uncached_sessions_in_order():
    owner = SessionFactory().owner
    cached_session = SessionFactory.create_batch(3, owner=owner)[0]
    fetch_session(owner, cached_session)

    listed_ids = [summary["id"] for summary in fetch_sessions(owner)]

    assert listed_ids == [str(session.id) for session in Session.objects.order_by("id")]


def test_cached_session_is_denied_to_a_user_who_lost_access_at_the_same_revision():
    session = SessionFactory()
    member = create_participant(session)
    fetch_session(member, session)

    Grant.objects.filter(user=member).delete()

    assert fetch_session(member, session).status_code == 404


def test_label_that_was_renamed_at_the_same_revision_has_its_new_name():
    session = SessionFactory()
    SessionLabel.objects.create(session=session, label=LabelFactory(account=session.account))
    fetch_session(session.owner, session)

    Label.objects.update(name="Renamed")

    assert fetch_session(session.owner, session).json()["labels"][0]["name"] == "Renamed"


def test_direct_session_has_the_name_that_changed_at_the_same_revision():
    session = create_direct_session()
    fetch_session(session.owner, session)

    User.objects.filter(id=session.peer_id).update(display_name="Renamed")

    assert fetch_session(session.owner, session).json()["name"] == "Renamed"


def test_summary_over_the_size_limit_is_not_cached(monkeypatch):
    monkeypatch.setattr(shared_summaries, "MAX_SUMMARY_BYTES", 100)
    session = MessageFactory().session
    fetch_session(session.owner, session)

    assert has_read_last_message(fetch_session(session.owner, session))


def test_message_sent_during_the_request_is_in_none_of_its_fields(monkeypatch):
    first_message = MessageFactory()
    session = first_message.session
    member = create_participant(session)
    run_after_authorization(monkeypatch, lambda: MessageFactory(session=session))

    summary = fetch_session(member, session).json()

    assert summary["lastMessage"]["id"] == str(first_message.id)
    assert (summary["revision"], summary["unreadCount"]) == (first_message.revision, 1)


def test_session_erased_during_the_request_is_not_listed(monkeypatch):
    session = SessionFactory()
    run_after_authorization(monkeypatch, Session.objects.all().delete)

    assert fetch_sessions(session.owner) == []


@pytest.mark.parametrize("operation_id", WRITES)
def test_write_leaves_no_outdated_summary(operation_id):
    scenario = create_scenario()
    session = scenario.session
    SessionLabel.objects.create(session=session, label_id=scenario.ids["labelId"])
    # The last message quotes the one that the message routes change.
    MessageFactory(session=session, reply_to=Message.objects.get(id=scenario.ids["messageId"]))
    reader = scenario.users["edit"]
    fetch_sessions(reader)

    send_valid_request(create_permitted_client(scenario, operation_id), scenario, operation_id)

    cached_summaries = fetch_sessions(reader)
    caches["summaries"].clear()
    assert cached_summaries == fetch_sessions(reader)
