from uuid import uuid4

import pytest
from django.utils import timezone

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import (
    GrantFactory,
    SectionFactory,
    SessionFactory,
    TaskFactory,
    create_participant,
)
from testing.responses import fetch_changes
from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.sessions.models import Level
from threadwork.tasks.models import Task
from threadwork.tasks.tests.helpers import list_activity, update_tasks
from threadwork.trash.tests.helpers import delete_row

pytestmark = pytest.mark.django_db

DUE_AT = "2027-03-12T00:00:00Z"
FIRST_DUE_DATE = {"dueAt": DUE_AT, "dueAllDay": True, "previous": {"dueAt": None}}


@pytest.fixture
def session():
    return SessionFactory()


def build_lines(*titles, **fields):
    return [{"id": str(uuid4()), "title": title, **fields} for title in titles]


def create_tasks(session, lines):
    return create_client(session.owner).post(f"/sessions/{session.id}/tasks/bulk", {"tasks": lines})


def list_column(status="created"):
    return [task.title for task in Task.objects.filter(status=status).order_by("board_order")]


class TestCreate:
    def test_lines_go_first_in_their_column_in_their_order(self, session):
        TaskFactory(session=session, title="Old")

        create_tasks(session, build_lines("First", "Second"))

        assert list_column() == ["First", "Second", "Old"]

    def test_each_task_gets_a_card(self, session):
        tasks = create_tasks(session, build_lines("First", "Second")).json()["tasks"]

        cards = [(row["id"], row["refId"]) for row in fetch_changes(session)["messages"]]
        assert sorted(cards) == sorted((task["messageId"], task["id"]) for task in tasks)

    def test_each_task_gets_a_creation_entry(self, session):
        create_tasks(session, build_lines("First", "Second"))

        assert [list_activity(task) for task in Task.objects.all()] == [["created"]] * 2

    def test_retry_creates_nothing(self, session):
        lines = build_lines("First", "Second")

        responses = [create_tasks(session, lines).json() for _ in range(2)]

        assert responses[0] == responses[1]
        assert Message.objects.count() == 2

    def test_retry_does_not_restore_a_deleted_task(self, session):
        lines = build_lines("First", "Second")
        create_tasks(session, lines)
        delete_row(Task.objects.get(title="First"))

        response = create_tasks(session, lines)

        assert [task["title"] for task in response.json()["tasks"]] == list_column() == ["Second"]

    def test_id_of_a_task_in_another_session_is_a_conflict(self, session):
        other_task = TaskFactory(title="Theirs")

        response = create_tasks(session, [{"id": other_task.id, "title": "Mine"}])

        assert (response.status_code, list_column()) == (422, ["Theirs"])

    def test_one_invalid_line_creates_nothing_and_is_named(self, session):
        lines = build_lines("First") + build_lines("Second", assigneeId=uuid4())

        response = create_tasks(session, lines)

        assert "“Second”: Choose people" in response.text
        assert list_column() == []

    def test_repeated_id_is_rejected(self, session):
        assert create_tasks(session, build_lines("First") * 2).status_code == 422

    def test_chat_session_is_rejected(self):
        assert "chat_session" in create_tasks(SessionFactory(type="chat"), build_lines("A")).text

    def test_more_than_the_limit_is_rejected(self, session):
        response = create_tasks(session, build_lines(*["Line"] * (limits.BULK_TASKS + 1)))

        assert f"at most {limits.BULK_TASKS} tasks" in response.text

    def test_statement_count_is_constant_up_to_the_limit(self, session):
        fields = {
            "assigneeId": create_participant(session).id,
            "sectionId": SectionFactory(session=session).id,
        }

        small = create_tasks(session, build_lines("First", "Second", **fields))
        large = create_tasks(session, build_lines(*["Line"] * limits.BULK_TASKS, **fields))

        assert len(large.json()["tasks"]) == limits.BULK_TASKS
        assert_constant_statement_count(small.statements, large.statements)


class TestUpdate:
    def test_each_task_takes_its_own_values_across_sessions(self, session):
        first = TaskFactory(session=session, due_at=timezone.now())
        second = TaskFactory(session=SessionFactory(owner=session.owner))
        values = [
            {"id": first.id, "dueAt": None},
            {"id": second.id, "dueAt": DUE_AT, "dueAllDay": True},
        ]

        create_client(session.owner).post("/tasks/bulk-update", {"tasks": values})

        stored = [Task.objects.get(id=task.id) for task in (first, second)]
        assert [(task.due_at and task.due_at.day, task.due_all_day) for task in stored] == [
            (None, False),
            (12, True),
        ]

    def test_due_date_that_differs_from_previous_stops_the_update_of_all(self, session):
        unchanged = TaskFactory(session=session)
        changed = TaskFactory(session=session, due_at=timezone.now())

        response = update_tasks(session.owner, [unchanged, changed], **FIRST_DUE_DATE)

        assert response.status_code == 409
        assert [row["itemId"] for row in response.json()["conflicts"]] == [str(changed.id)]
        assert Task.objects.get(id=unchanged.id).due_at is None

    def test_retry_with_previous_is_no_conflict(self, session):
        tasks = TaskFactory.create_batch(2, session=session)

        responses = [update_tasks(session.owner, tasks, **FIRST_DUE_DATE) for _ in range(2)]

        assert [response.status_code for response in responses] == [200, 200]

    def test_changes_sync_by_revision(self, session):
        tasks = TaskFactory.create_batch(2, session=session)

        update_tasks(session.owner, tasks, priority="high")

        synced_tasks = fetch_changes(session, session.revision)["tasks"]
        assert [task["priority"] for task in synced_tasks] == ["high"] * 2

    def test_changes_are_in_the_activity(self, session):
        tasks = TaskFactory.create_batch(2, session=session)

        update_tasks(session.owner, tasks, sectionId=SectionFactory(session=session).id)

        assert [list_activity(task) for task in tasks] == [["created", "section"]] * 2

    def test_retry_writes_nothing(self, session):
        tasks = TaskFactory.create_batch(2, session=session)

        responses = [update_tasks(session.owner, tasks, status="completed") for _ in range(2)]

        assert responses[0].json() == responses[1].json()

    def test_new_status_puts_the_tasks_first_in_their_order(self, session):
        TaskFactory(session=session, title="Old", status="wip")
        tasks = [TaskFactory(session=session, title=title) for title in ("First", "Second")]

        update_tasks(session.owner, tasks, status="wip")

        assert list_column("wip") == ["First", "Second", "Old"]

    def test_task_that_needs_approval_stops_the_completion_of_all(self, session):
        other_session = SessionFactory(owner=session.owner)
        tasks = [
            TaskFactory(session=session),
            TaskFactory(session=other_session, title="Budget", needs_approval=True),
        ]

        response = update_tasks(session.owner, tasks, status="completed")

        assert "“Budget”: Needs approval first" in response.text
        assert list_column("completed") == []

    def test_section_of_another_session_is_rejected(self, session):
        tasks = [TaskFactory(session=session)]

        assert update_tasks(session.owner, tasks, sectionId=SectionFactory().id).status_code == 422

    @pytest.mark.parametrize(("level", "expected_status"), [(None, 404), (Level.COMMENT, 403)])
    def test_every_session_needs_edit(self, session, level, expected_status):
        tasks = [TaskFactory(session=session), TaskFactory()]
        if level:
            GrantFactory(session=tasks[1].session, user=session.owner, level=level)

        response = update_tasks(session.owner, tasks, status="wip")

        assert (response.status_code, list_column("wip")) == (expected_status, [])

    def test_deleted_task_stops_the_request(self, session):
        tasks = TaskFactory.create_batch(2, session=session)
        delete_row(tasks[1])

        response = update_tasks(session.owner, tasks, status="wip")

        assert (response.status_code, list_column("wip")) == (404, [])

    def test_more_sessions_than_the_limit_are_rejected(self, session, monkeypatch):
        monkeypatch.setattr(limits, "BULK_SESSIONS", 1)
        tasks = [TaskFactory(session=SessionFactory(owner=session.owner)) for _ in range(2)]

        assert "at most 1 sessions" in update_tasks(session.owner, tasks, status="wip").text

    def test_statement_count_is_constant(self, session):
        fields = {"assigneeId": create_participant(session).id, "status": "wip", "dueAt": DUE_AT}
        tasks = TaskFactory.create_batch(10, session=session)

        small = update_tasks(session.owner, tasks[:2], **fields)
        large = update_tasks(session.owner, tasks[2:], **fields)

        assert len(list_column("wip")) == 10
        assert_constant_statement_count(small.statements, large.statements)


def test_conflict_names_who_changed_the_due_date():
    task = TaskFactory()
    editor = create_participant(task.session)
    update_tasks(editor, [task], dueAt="2030-03-12T09:00:00Z")

    response = update_tasks(
        task.session.owner, [task], dueAt="2030-03-13T09:00:00Z", previous={"dueAt": None}
    )

    assert response.json()["conflicts"][0]["changedById"] == str(editor.id)
