from datetime import UTC, datetime

import pytest

from testing import factories
from testing.clients import create_client
from threadwork.tasks.models import Task
from threadwork.transfers.tests.import_helpers import (
    build_workbook,
    create_file_preview,
    get_examples,
    import_file,
    import_task,
    preview_file,
)

pytestmark = pytest.mark.django_db

AMBIGUOUS_DATE = "Task,Due\nPaint,03/04/2027"
TWO_SHEETS = build_workbook(
    {"Spring": [["Task", "Due"], ["Sow", ""]], "Fall": [["Due", "Task"], ["", "Reap"]]}
)


def list_titles():
    return list(Task.objects.order_by("board_order").values_list("title", flat=True))


def list_fields(preview):
    return [column["field"] for column in preview["columns"]]


def test_row_becomes_a_task_with_its_fields(session):
    user = factories.create_participant(session, display_name="Mia Holt")

    task = import_task(
        session,
        "Task,Owner,Deadline,Status,Priority,Phase,Notes,Cost\n"
        'Paint,Mia,2027-03-15,Done,High,Hall,"Two\ncoats",120',
    )

    assert (task.title, task.assignee, task.section.name) == ("Paint", user, "Hall")
    assert (task.status, task.priority) == ("completed", "high")
    assert (task.due_at, task.due_all_day) == (datetime(2027, 3, 15, tzinfo=UTC), True)
    assert task.description == "Two\ncoats\n\nCost: 120"


@pytest.mark.parametrize(
    "header", ["Name, DUE DATE ,Assigned to", "task_name,DueDate,OWNER:", "Title,Due (d/m/y),Who"]
)
def test_header_is_recognized_in_other_spellings(session, header):
    preview = preview_file(session, f"{header}\nPaint,,")

    assert list_fields(preview) == ["title", "due", "assignee"]


@pytest.mark.parametrize(
    ("content", "expected_fields"),
    [
        ("Задача;Срок\nОтправить счёт;15.02.2027", ["title", "due"]),
        ("タスク,期限\n請求書を送る,2027/02/15", ["title", "due"]),
        ("Задача;Начало;Срок\nСчёт;14.02.2027;15.02.2027", ["title", "extra", "extra"]),
        ("Task,Invoiced\nPaint,2027-02-15", ["title", "extra"]),
    ],
)
def test_only_date_column_is_due_when_no_header_is_known(session, content, expected_fields):
    assert list_fields(preview_file(session, content)) == expected_fields


def test_row_number_is_not_taken_for_the_title(session):
    preview = preview_file(session, "Item,Job,Due\n1,Paint,")

    assert list_fields(preview) == ["extra", "title", "due"]


@pytest.mark.parametrize(
    "content",
    [
        "Hall plan\n\nOwner:,Mia\n\nTask,Due\nPaint,\n,\n\n",
        "Hall plan\nTask\nPaint",
        "Task,Cost\nPaint,120\nTotal,120",
        "Task,Cost\nTask,Cost\nPaint,120",
        "Task,May,June\nPaint,To do,Done",
    ],
)
def test_rows_around_the_table_become_no_task(session, content):
    import_file(session, content)

    assert list_titles() == ["Paint"]


def test_row_without_a_title_is_reported_with_its_values(session):
    result = import_file(session, "Task,Notes\nPaint,\n\n,Ask Mia")

    assert (result["counts"]["skipped"], get_examples(result, "no_title")) == (
        1,
        ["Row 4: Ask Mia"],
    )


def test_unreadable_date_is_kept_and_reported_with_its_row(session):
    result = import_file(session, "Task,Due\nPaint,TBD")

    assert Task.objects.get().description == "Due: TBD"
    assert get_examples(result, "unreadable_date") == ["Row 2: TBD"]


def test_values_without_a_match_are_kept_in_the_description(session):
    task = import_task(session, "Task,Status,Owner,Priority,Repeat\nPaint,Drying,Noor,P2,At times")

    assert task.description == "Repeat: At times\nStatus: Drying\nAssignee: Noor\nPriority: P2"


def test_one_date_settles_the_order_of_its_column(session):
    import_file(session, AMBIGUOUS_DATE + "\nSand,15/04/2027")

    assert {task.due_at.month for task in Task.objects.all()} == {4}


def test_ambiguous_date_raises_a_question(session):
    [question] = preview_file(session, AMBIGUOUS_DATE)["questions"]

    assert question["text"] == "Is 03/04/2027 in March or April?"
    assert [option["label"] for option in question["options"]] == ["4 March", "3 April"]


def test_open_question_blocks_the_confirmation(session):
    preview = create_file_preview(session, AMBIGUOUS_DATE)

    response = create_client(session.owner).post(f"/imports/{preview.id}/confirm")

    assert (response.status_code, response.json()["code"]) == (422, "import_blocked")


@pytest.mark.parametrize(("order", "month"), [("month_first", 3), ("day_first", 4)])
def test_answer_sets_the_date_order(session, order, month):
    task = import_task(session, AMBIGUOUS_DATE, answers=[{"id": "date_order", "value": order}])

    assert task.due_at.month == month


def test_questions_follow_a_corrected_column(session):
    preview = preview_file(session, AMBIGUOUS_DATE, columns=[{"index": 1, "field": "extra"}])

    assert (preview["questions"], preview["blocker"]) == ([], None)


def test_two_sheets_of_tasks_raise_a_question(session):
    assert preview_file(session, TWO_SHEETS)["blocker"].endswith("Which sheet has your tasks?")


def test_only_the_chosen_sheet_is_imported(session):
    result = import_file(session, TWO_SHEETS, answers=[{"id": "sheet", "value": "1"}])

    assert (list_titles(), get_examples(result, "other_sheet")) == (["Reap"], ["Spring"])


def test_only_sheet_with_tasks_needs_no_answer(session):
    workbook = build_workbook({"About": [["Our plan"]], "Plan": [["Task", "Due"], ["Sow", ""]]})

    assert import_task(session, workbook).title == "Sow"


def test_list_without_a_header_keeps_its_first_row(session):
    import_file(session, "Paint\nSand", answers=[{"id": "header", "value": "no"}])

    assert list_titles() == ["Paint", "Sand"]


def test_corrected_column_takes_the_field_from_the_guessed_one(session):
    task = import_task(session, "Task,Job\nT-1,Paint", columns=[{"index": 1, "field": "title"}])

    assert (task.title, task.description) == ("Paint", "Task: T-1")


def test_corrections_accumulate(session):
    user, client = factories.create_participant(session), create_client(session.owner)
    preview = create_file_preview(session, "Task,Status,Owner\nPaint,Drying,N")
    path = f"/imports/{preview.id}"
    client.patch(path, {"statuses": [{"value": "Drying", "status": "wip"}]})

    client.post(f"{path}/confirm", {"people": [{"name": "N", "userId": user.id}]})

    assert Task.objects.values_list("status", "assignee", "description").get() == (
        "wip",
        user.id,
        "",
    )


def test_person_cannot_be_mapped_to_a_user_without_access(session):
    people = [{"name": "Noor", "userId": factories.UserFactory().id}]

    assert "people" in preview_file(session, "Task,Owner\nPaint,Noor", people=people)["fieldErrors"]


def test_section_of_the_same_name_is_reused(session):
    section = factories.SectionFactory(session=session, name="Hall")

    assert import_task(session, "Task,Section\nPaint,HALL").section == section


def test_postponed_repeating_task_keeps_its_due_date(session):
    task = import_task(
        session,
        "Title,Due,Time zone,Repeat\n"
        "Water,2027-03-16 09:00+01:00,Europe/Berlin,FREQ=WEEKLY;BYDAY=MO",
    )

    assert task.due_at == datetime(2027, 3, 16, 8, tzinfo=UTC)
    assert task.recurrence == {"rule": "FREQ=WEEKLY;BYDAY=MO", "timeZone": "Europe/Berlin"}


@pytest.mark.parametrize("separator", [", ", ",", "; ", " | "])
def test_separator_in_a_list_of_one_column_stays_in_the_title(separator):
    session = factories.SessionFactory()
    titles = [f"Buy milk{separator}eggs", f"Call Ana{separator}Ben{separator}Cleo"]

    import_file(session, "\n".join(["Task", *titles]))

    assert sorted(Task.objects.values_list("title", flat=True)) == titles


def test_separator_in_a_list_without_a_header_stays_in_the_title():
    session = factories.SessionFactory()
    titles = ["Book the venue", "Buy milk, eggs", "Call Ana"]

    import_file(session, "\n".join(titles), answers=[{"id": "header", "value": "no"}])

    assert sorted(Task.objects.values_list("title", flat=True)) == titles
