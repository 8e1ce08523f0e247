from datetime import UTC, datetime

import pytest
import time_machine

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import GrantFactory, SessionFactory, TaskFactory, create_participant
from threadwork.core import limits
from threadwork.overview.figures import Figure
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db

OVERVIEW_URL = "/me/overview"
TASKS_URL = "/me/overview/tasks"
NO_COUNTS = dict.fromkeys(Figure.values, 0)


@pytest.fixture(autouse=True)
def set_time_to_friday_evening():
    with time_machine.travel("2027-03-12T20:00:00+00:00"):
        yield


def build_due_date(day):
    return {"due_at": datetime(2027, 3, day, tzinfo=UTC), "due_all_day": True}


def build_due_time(day, hour):
    return {"due_at": datetime(2027, 3, day, hour, tzinfo=UTC)}


def get_overview(user, **query):
    return create_client(user).get(OVERVIEW_URL, query).json()


def get_task_page(user, **query):
    return create_client(user).get(TASKS_URL, query).json()


def list_titles(user, **query):
    return [task["title"] for task in get_task_page(user, **query)["results"]]


@pytest.mark.parametrize(
    ("fields", "query", "expected_figures"),
    [
        ({}, {}, {"open"}),
        ({"assignee": None}, {}, {"open", "unassigned"}),
        ({"status": "blocked", **build_due_date(11)}, {}, {"open", "blocked", "overdue"}),
        ({"status": "completed", "assignee": None, **build_due_date(11)}, {}, {"completed"}),
        (build_due_time(12, 19), {}, {"open", "overdue"}),
        (build_due_time(12, 21), {}, {"open", "thisWeek"}),
        (build_due_date(12), {"timeZone": "America/Los_Angeles"}, {"open", "thisWeek"}),
        (build_due_date(12), {"timeZone": "Asia/Tokyo"}, {"open", "overdue"}),
        (build_due_date(14), {}, {"open", "thisWeek"}),
        (build_due_date(14), {"firstWeekday": 7}, {"open"}),
        (build_due_date(15), {"timeZone": "America/Los_Angeles"}, {"open"}),
        (build_due_time(15, 3), {"timeZone": "America/Los_Angeles"}, {"open", "thisWeek"}),
        (build_due_date(19), {"timeZone": "Asia/Tokyo", "firstWeekday": 6}, {"open", "thisWeek"}),
    ],
)
def test_task_is_counted_and_listed_under_the_same_figures(fields, query, expected_figures):
    session = SessionFactory()
    user = session.owner
    TaskFactory(session=session, **{"assignee": user, **fields})

    counts = get_overview(user, **query)["counts"]
    listed_counts = {name: len(list_titles(user, figure=name, **query)) for name in Figure.values}

    assert counts == listed_counts == NO_COUNTS | dict.fromkeys(expected_figures, 1)


def test_time_zone_defaults_to_the_users():
    session = SessionFactory(owner__time_zone="Asia/Tokyo")
    TaskFactory(session=session, **build_due_date(12))

    assert get_overview(session.owner)["counts"]["overdue"] == 1


def test_load_omits_tasks_in_sessions_that_the_viewer_cannot_reach():
    shared_session = SessionFactory()
    admin = shared_session.owner
    member = create_participant(shared_session)
    private_session = SessionFactory(owner=member, account=shared_session.account)
    TaskFactory(session=shared_session, assignee=member, title="Shared")
    TaskFactory(session=private_session, assignee=member, title="Private")

    assert get_overview(admin)["people"][0]["open"] == 1
    assert list_titles(admin, assigneeId=member.id) == ["Shared"]


def test_task_list_of_an_unreachable_session_is_empty():
    page = get_task_page(SessionFactory().owner, sessionId=TaskFactory().session_id)

    assert (page["results"], page["counts"]) == ([], NO_COUNTS)


def test_archived_session_is_omitted():
    session = SessionFactory(archived=True)
    TaskFactory(session=session)

    assert get_overview(session.owner)["counts"] == NO_COUNTS


def test_deleted_task_is_not_counted():
    task = TaskFactory()
    create_client(task.session.owner).delete(f"/tasks/{task.id}")

    assert get_overview(task.session.owner)["counts"] == NO_COUNTS


def test_account_filter_omits_sessions_of_other_accounts():
    own_session, outside_session = SessionFactory.create_batch(2)
    user = own_session.owner
    GrantFactory(session=outside_session, user=user)
    TaskFactory(session=own_session, title="Own")
    TaskFactory(session=outside_session, title="Outside")

    assert get_overview(user)["counts"]["open"] == 2
    assert get_overview(user, accountId=user.account_id)["counts"]["open"] == 1
    assert list_titles(user, accountId=user.account_id) == ["Own"]


def test_people_are_ordered_by_overdue_tasks_and_end_with_idle_editors():
    session = SessionFactory()
    busy_user, late_user = create_participant(session), create_participant(session, Level.READ)
    create_participant(session, Level.COMMENT)
    TaskFactory.create_batch(2, session=session, assignee=busy_user, **build_due_date(13))
    TaskFactory(session=session, assignee=late_user, **build_due_date(1))

    assert get_overview(session.owner)["people"] == [
        {"userId": str(late_user.id), "open": 1, "overdue": 1, "thisWeek": 0},
        {"userId": str(busy_user.id), "open": 2, "overdue": 0, "thisWeek": 2},
        {"userId": str(session.owner_id), "open": 0, "overdue": 0, "thisWeek": 0},
    ]


def test_disabled_editor_is_not_listed_as_idle():
    session = TaskFactory().session
    create_participant(session, is_active=False)

    people = get_overview(session.owner)["people"]

    assert [person["userId"] for person in people] == [str(session.owner_id)]


@pytest.mark.parametrize(
    ("due_fields", "expected_date"),
    [
        ([{}, build_due_date(1)], None),
        ([build_due_date(16), build_due_date(20)], "2027-03-16"),
        ([build_due_date(16), build_due_time(16, 3)], "2027-03-15"),
        ([{"status": "completed", **build_due_date(16)}], None),
    ],
)
def test_next_due_date_is_the_first_local_date_of_an_upcoming_task(due_fields, expected_date):
    session = SessionFactory()
    for fields in due_fields:
        TaskFactory(session=session, **fields)

    [row] = get_overview(session.owner, timeZone="America/Los_Angeles")["sessions"]

    assert row["nextDueDate"] == expected_date


def test_outside_viewer_gets_no_address_of_a_member():
    session = TaskFactory().session
    outsider = SessionFactory().owner
    GrantFactory(session=session, user=outsider)

    emails = {user["id"]: user["email"] for user in get_overview(outsider)["users"]}

    assert emails == {str(session.owner_id): None, str(outsider.id): outsider.email}


def test_counts_include_sessions_beyond_the_row_limit(monkeypatch):
    monkeypatch.setattr(limits, "OVERVIEW_ROWS", 1)
    late_task = TaskFactory(**build_due_date(1))
    user = late_task.session.owner
    TaskFactory(session=SessionFactory(owner=user))

    overview = get_overview(user)

    assert [row["sessionId"] for row in overview["sessions"]] == [str(late_task.session_id)]
    assert (overview["sessionCount"], overview["counts"]["open"]) == (2, 2)


def test_pages_run_from_the_earliest_due_date_to_undated_tasks():
    session = SessionFactory()
    TaskFactory(session=session, title="Undated 1")
    TaskFactory(session=session, title="Undated 2")
    TaskFactory(session=session, title="Later", **build_due_date(20))
    TaskFactory(session=session, title="Earlier", **build_due_date(1))

    pages = [get_task_page(session.owner, limit=1)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_task_page(session.owner, limit=1, cursor=cursor))

    titles = [page["results"][0]["title"] for page in pages]
    assert titles == ["Earlier", "Later", "Undated 1", "Undated 2"]


def test_task_page_counts_every_figure_of_its_person():
    session = SessionFactory()
    TaskFactory(session=session, assignee=session.owner, status="blocked")
    TaskFactory(session=session, assignee=create_participant(session), status="blocked")

    page = get_task_page(session.owner, assigneeId=session.owner_id, figure="overdue")

    assert page["counts"] == NO_COUNTS | {"open": 1, "blocked": 1}


@pytest.mark.parametrize("url", [OVERVIEW_URL, TASKS_URL])
def test_statement_count_does_not_grow_with_the_sessions_and_people(url):
    user = SessionFactory().owner
    client = create_client(user)
    responses = []
    for session_count in (1, 30):
        for session in SessionFactory.create_batch(session_count, owner=user):
            TaskFactory(session=session, assignee=create_participant(session))
        responses.append(client.get(url))

    assert [response.json()["counts"]["open"] for response in responses] == [1, 31]
    assert_constant_statement_count(responses[0].statements, responses[1].statements)
