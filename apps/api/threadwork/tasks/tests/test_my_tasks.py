from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import (
    SessionFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db

MARCH_1, MARCH_12, APRIL_1 = (datetime(2027, *day, tzinfo=UTC) for day in [(3, 1), (3, 12), (4, 1)])
TASKS_URL = "/me/tasks"
DUE_TASKS_URL = "/me/calendar/tasks?dueFrom=2027-03-01T00:00Z&dueTo=2027-04-01T00:00Z"
ALL_URLS = [TASKS_URL, DUE_TASKS_URL]


def list_titles(user, url):
    return [item["title"] for item in create_client(user).get(url).json()["results"]]


def create_due_task(session, assignee):
    TaskFactory(session=session, assignee=assignee, due_at=MARCH_12, title=session.name)


@pytest.mark.parametrize("url", ALL_URLS)
def test_list_includes_owned_and_shared_sessions(url):
    shared_session = SessionFactory(name="Shared")
    user = create_participant(shared_session, Level.READ)
    create_due_task(shared_session, user)
    create_due_task(SessionFactory(name="Owned", owner=user), user)

    assert sorted(list_titles(user, url)) == ["Owned", "Shared"]


@pytest.mark.parametrize("url", ALL_URLS)
def test_list_omits_archived_sessions(url):
    session = SessionFactory(archived=True)
    create_due_task(session, session.owner)

    assert list_titles(session.owner, url) == []


@pytest.mark.parametrize("url", ALL_URLS)
def test_list_omits_sessions_without_access(url):
    user = UserFactory()
    create_due_task(SessionFactory(), user)

    assert list_titles(user, url) == []


@pytest.mark.parametrize("url", ALL_URLS)
def test_list_omits_tasks_of_other_assignees(url):
    session = SessionFactory()
    create_due_task(session, create_participant(session))

    assert list_titles(session.owner, url) == []


@pytest.mark.parametrize(
    ("approval", "expected_titles"), [("requested", ["Review"]), ("none", []), ("approved", [])]
)
def test_approver_gets_a_task_only_while_approval_is_requested(approval, expected_titles):
    session = SessionFactory()
    approver = create_participant(session, Level.COMMENT)
    TaskFactory(
        session=session, title="Review", needs_approval=True, approver=approver, approval=approval
    )

    assert list_titles(approver, TASKS_URL) == expected_titles


@pytest.mark.parametrize(("age_in_days", "expected_count"), [(6, 1), (8, 0)])
def test_completed_task_is_listed_for_a_week(age_in_days, expected_count):
    session = SessionFactory()
    completed_at = timezone.now() - timedelta(days=age_in_days)
    TaskFactory(
        session=session, assignee=session.owner, status="completed", completed_at=completed_at
    )

    assert len(list_titles(session.owner, TASKS_URL)) == expected_count


@pytest.mark.parametrize(("due_at", "expected_count"), [(MARCH_1, 1), (APRIL_1, 0), (None, 0)])
def test_due_range_includes_its_start_and_excludes_its_end(due_at, expected_count):
    session = SessionFactory()
    TaskFactory(session=session, assignee=session.owner, due_at=due_at)

    assert len(list_titles(session.owner, DUE_TASKS_URL)) == expected_count


def test_due_list_requires_a_range():
    assert create_client(UserFactory()).get("/me/calendar/tasks").status_code == 422


def test_cursor_continues_the_list():
    session = SessionFactory()
    TaskFactory(session=session, assignee=session.owner, title="First")
    TaskFactory(session=session, assignee=session.owner, title="Second")
    cursor = create_client(session.owner).get(TASKS_URL, {"limit": 1}).json()["nextCursor"]

    assert list_titles(session.owner, f"{TASKS_URL}?cursor={cursor}") == ["Second"]


def test_statement_count_does_not_grow_with_the_sessions():
    first_session = SessionFactory()
    user = first_session.owner
    create_due_task(first_session, user)
    client = create_client(user)
    small_responses = [client.get(url) for url in ALL_URLS]
    for session in SessionFactory.create_batch(199, owner=user):
        create_due_task(session, user)

    large_responses = [client.get(url) for url in ALL_URLS]

    assert [len(response.json()["results"]) for response in large_responses] == [200, 200]
    for small, large in zip(small_responses, large_responses, strict=True):
        assert_constant_statement_count(small.statements, large.statements)
