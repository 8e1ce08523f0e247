import pytest
from django.core.cache import caches

from testing.clients import create_client
from testing.factories import MessageFactory, SessionFactory, TaskFactory, create_participant
from tests.openapi import WRITES
from tests.scenario import create_scenario
from tests.valid_requests import create_permitted_client, send_valid_request
from threadwork.core import page_cache
from threadwork.sessions.models import Grant, Level
from threadwork.tasks.models import Task

pytestmark = pytest.mark.django_db


def fetch_messages(user, session, **query):
    return create_client(user).get(f"/sessions/{session.id}/messages", query)


def has_read_messages(response):
    return any("chat_message" in statement for statement in response.statements)


def test_second_member_gets_the_page_without_reading_messages():
    session = MessageFactory().session
    member = create_participant(session, Level.READ)
    first = fetch_messages(session.owner, session)

    second = fetch_messages(member, session)

    assert second.json() == first.json()
    assert not has_read_messages(second)


def test_cached_page_is_denied_to_a_user_who_lost_access_at_the_same_revision():
    session = MessageFactory().session
    member = create_participant(session, Level.READ)
    fetch_messages(member, session)

    Grant.objects.filter(user=member).delete()

    assert fetch_messages(member, session).status_code == 404


def test_each_query_has_its_own_page():
    session = SessionFactory()
    MessageFactory.create_batch(2, session=session)
    fetch_messages(session.owner, session)

    assert len(fetch_messages(session.owner, session, limit=1).json()["results"]) == 1


def test_page_over_the_size_limit_is_not_cached(monkeypatch):
    monkeypatch.setattr(page_cache, "MAX_PAGE_BYTES", 100)
    session = MessageFactory().session
    fetch_messages(session.owner, session)

    assert has_read_messages(fetch_messages(session.owner, session))


def test_page_omits_a_task_that_moved_after_its_card_was_read():
    task = TaskFactory()
    Task.objects.filter(id=task.id).update(session=SessionFactory())

    assert fetch_messages(task.session.owner, task.session).json()["tasks"] == []


@pytest.mark.parametrize("operation_id", WRITES)
def test_write_leaves_no_outdated_page(operation_id):
    scenario = create_scenario()
    reader = create_participant(scenario.session, Level.READ)
    fetch_messages(reader, scenario.session)

    send_valid_request(create_permitted_client(scenario, operation_id), scenario, operation_id)

    page = fetch_messages(reader, scenario.session).json()
    caches["pages"].clear()
    assert page == fetch_messages(reader, scenario.session).json()
