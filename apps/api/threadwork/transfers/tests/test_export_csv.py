from codecs import BOM_UTF8
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from testing import factories
from testing.assertions import assert_constant_statement_count
from testing.clients import capture_statements, create_client
from threadwork.sessions.models import Level
from threadwork.tasks.models import Task
from threadwork.transfers.exporting import batches
from threadwork.transfers.exporting.task_csv import write_task_csv
from threadwork.transfers.tests.exports import export_csv, parse_csv

pytestmark = pytest.mark.django_db

WEEKLY = {"rule": "FREQ=WEEKLY;BYDAY=MO", "timeZone": "Asia/Tokyo"}
MONDAY = datetime(2027, 3, 15, tzinfo=UTC)


def export_row(**fields):
    [row] = parse_csv(export_csv(factories.TaskFactory(**fields).session))
    return row


def test_file_has_the_byte_order_mark_and_line_ends_that_excel_expects():
    content = export_csv(factories.SessionFactory())

    assert content.startswith(BOM_UTF8 + b'"Title","Description"')
    assert content.endswith(b"\r\n")


@pytest.mark.parametrize("title", ["=SUM(A1:A9)", "+1 555 0100", "-2+3", "@cmd"])
def test_formula_is_written_as_text(title):
    assert export_row(title=title)["Title"] == f"'{title}"


@pytest.mark.parametrize(
    ("fields", "expected_due"),
    [
        ({}, ""),
        ({"due_at": MONDAY, "due_all_day": True}, "2027-03-15"),
        ({"due_at": MONDAY}, "2027-03-14 17:00:00-07:00"),
        ({"due_at": MONDAY, "recurrence": WEEKLY}, "2027-03-15 09:00:00+09:00"),
    ],
)
def test_due_is_in_the_zone_of_the_repeat_or_else_of_the_exporter(fields, expected_due):
    row = export_row(session__owner__time_zone="America/Los_Angeles", **fields)

    assert row["Due"] == expected_due


def test_completed_occurrence_does_not_start_a_second_series():
    row = export_row(
        due_at=MONDAY, recurrence=WEEKLY, status="completed", next_occurrence_id=uuid4()
    )

    assert row["Repeat"] == ""


def test_rows_are_by_status_and_then_in_board_order():
    session = factories.SessionFactory()
    for title, status, order in [("C", "blocked", 0), ("B", "wip", 2), ("A", "wip", 1)]:
        factories.TaskFactory(session=session, title=title, status=status, board_order=order)

    assert [row["Title"] for row in parse_csv(export_csv(session))] == ["A", "B", "C"]


def test_task_that_moves_during_the_export_appears_once(monkeypatch):
    monkeypatch.setattr(batches, "ITEM_BATCH_SIZE", 1)
    session = factories.SessionFactory()
    tasks = factories.TaskFactory.create_batch(3, session=session)
    parts = write_task_csv(Task.objects.filter(session=session), user=session.owner)
    content = next(parts) + next(parts)

    Task.objects.filter(id=tasks[2].id).update(board_order=-1)
    content += b"".join(parts)

    assert [row["Title"] for row in parse_csv(content)] == [task.title for task in tasks]


def test_member_gets_the_address_of_a_co_member():
    session = factories.SessionFactory()

    assert export_row(session=session, assignee=session.owner)["Assignee email"] == (
        session.owner.email
    )


def test_guest_gets_names_without_addresses():
    session = factories.SessionFactory()
    factories.TaskFactory(session=session, assignee=session.owner)
    guest = factories.GrantFactory(session=session, user=factories.UserFactory(), level=Level.READ)

    [row] = parse_csv(export_csv(session, guest.user))

    assert (row["Assignee"], row["Assignee email"]) == (session.owner.display_name, "")


def test_trashed_task_has_no_row():
    task = factories.TaskFactory()
    create_client(task.creator).delete(f"/tasks/{task.id}")

    assert parse_csv(export_csv(task.session)) == []


def test_statement_count_does_not_grow_within_a_batch():
    def capture_export(task_count):
        session = factories.SessionFactory()
        section = factories.SectionFactory(session=session)
        factories.TaskFactory.create_batch(
            task_count, session=session, section=section, assignee=session.owner
        )
        with capture_statements() as statements:
            export_csv(session)
        return statements

    assert_constant_statement_count(capture_export(1), capture_export(5))
