"""The exports of Trello, Asana and Todoist."""

from datetime import UTC, datetime

import pytest
import time_machine

from testing import factories
from threadwork.chat.models import Message
from threadwork.notifications.models import Notification
from threadwork.tasks.models import Task
from threadwork.transfers.tests.import_helpers import (
    get_examples,
    import_file,
    import_task,
    list_subtasks,
    preview_file,
)

pytestmark = pytest.mark.django_db

ASANA_HEADER = "Task ID,Created At,Completed At,Name,Section/Column,Due Date,Tags,Parent task\n"
TODOIST_HEADER = "TYPE,CONTENT,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,TIMEZONE,DEADLINE\n"


def build_board(*cards, **parts):
    """Each of `cards` overrides the fields of a card in the list "To Do"."""
    names = {"todo": "To Do", "wait": "With the printer", "later": "Backlog", "old": "Old"}
    return {
        "name": "Fair",
        "lists": [{"id": key, "name": name, "closed": key == "old"} for key, name in names.items()],
        "members": [{"id": "m1", "fullName": "Mia Holt"}, {"id": "m2", "fullName": "Noor Aziz"}],
        "cards": [{"id": "c1", "name": "Paint", "idList": "todo", **card} for card in cards],
        **parts,
    }


def build_comment(text, date="2027-01-05T09:00:00.000Z"):
    return {
        "type": "commentCard",
        "date": date,
        "memberCreator": {"id": "m1", "fullName": "Mia Holt"},
        "data": {"text": text, "card": {"id": "c1"}},
    }


def list_comments(task):
    return list(Message.objects.filter(reply_to=task.message_id).order_by("sequence"))


def test_trello_cards_keep_their_order(session):
    import_file(session, build_board({"name": "Second", "pos": 9.5}, {"name": "First", "pos": 2}))

    assert [task.title for task in Task.objects.order_by("board_order")] == ["First", "Second"]


def test_archived_trello_cards_are_reported_as_skipped(session):
    board = build_board({}, {"name": "Closed", "closed": True}, {"name": "Old", "idList": "old"})

    result = import_file(session, board)

    assert (Task.objects.count(), get_examples(result, "archived")) == (1, ["Closed", "Old"])


def test_trello_list_without_a_status_becomes_a_section(session):
    import_file(session, build_board({}, {"idList": "wait"}))

    assert set(Task.objects.values_list("section__name", flat=True)) == {None, "With the printer"}


def test_trello_lists_with_the_same_status_stay_apart_as_sections(session):
    import_file(session, build_board({}, {"idList": "later"}))

    assert set(Task.objects.values_list("section__name", flat=True)) == {"To Do", "Backlog"}


def test_trello_list_mapped_to_a_status_is_no_section(session):
    statuses = [{"value": "With the printer", "status": "blocked"}]

    task = import_task(session, build_board({"idList": "wait"}), statuses=statuses)

    assert (task.status, task.section) == ("blocked", None)


def test_trello_card_with_a_complete_due_date_is_completed(session):
    task = import_task(session, build_board({"due": "2027-02-01T12:00:00Z", "dueComplete": True}))

    assert (task.status, task.due_at) == ("completed", datetime(2027, 2, 1, 12, tzinfo=UTC))


def test_first_trello_member_is_the_assignee_and_the_rest_is_kept(session):
    user = factories.create_participant(session, display_name="Mia Holt")
    card = {
        "idMembers": ["m1", "m2"],
        "labels": [{"name": "Hall", "color": "green"}, {"name": "", "color": "red"}],
        "attachments": [{"name": "Plan.pdf", "url": "https://example.com/plan"}],
        "customFieldItems": [{"idCustomField": "f1", "idValue": "o1", "value": None}],
    }
    fields = [{"id": "f1", "name": "Size", "options": [{"id": "o1", "value": {"text": "Big"}}]}]

    task = import_task(session, build_board(card, customFields=fields))

    assert task.assignee == user
    assert task.description.splitlines() == [
        "Other members: Noor Aziz",
        "Labels: Hall, red",
        "Size: Big",
        "Attachment: Plan.pdf https://example.com/plan",
    ]


def test_trello_checklists_become_subtasks_in_order(session):
    items = [{"name": "Two", "pos": 2}, {"name": "One", "pos": 1, "state": "complete"}]
    checklists = [
        {"idCard": "c1", "pos": 2, "checkItems": [{"name": "Three"}]},
        {"idCard": "c1", "pos": 1, "checkItems": items},
    ]

    task = import_task(session, build_board({}, checklists=checklists))

    assert list_subtasks(task) == [("One", True), ("Two", False), ("Three", False)]
    assert task.description == ""


def test_trello_comments_are_the_importers_and_name_their_author_oldest_first(session):
    actions = [build_comment("Later", "2027-01-06T09:00:00.000Z"), build_comment("Earlier")]

    task = import_task(session, build_board({}, actions=actions))

    assert [(comment.author, comment.body) for comment in list_comments(task)] == [
        (session.owner, "Mia Holt wrote on 5 Jan 2027:\nEarlier"),
        (session.owner, "Mia Holt wrote on 6 Jan 2027:\nLater"),
    ]
    assert task.reply_count == 2


def test_imported_comment_notifies_nobody(session):
    user = factories.create_participant(session)

    import_file(session, build_board({}, actions=[build_comment(f"@everyone <@{user.id}>")]))

    assert not Notification.objects.exists()


@pytest.mark.parametrize(("action_count", "is_reported"), [(999, False), (1000, True)])
def test_full_trello_history_is_reported(session, action_count, is_reported):
    preview = preview_file(session, build_board({}, actions=[{"type": "x"}] * action_count))

    assert any(entry["kind"] == "missing_comments" for entry in preview["report"]) is is_reported


def test_asana_task_with_a_completion_date_is_completed(session):
    task = import_task(session, ASANA_HEADER + "1,2027-01-04,2027-01-08,Paint,Hall,,,")

    assert (task.status, task.completed_at) == ("completed", datetime(2027, 1, 8, tzinfo=UTC))


def test_asana_subtasks_of_any_depth_belong_to_the_top_task(session):
    rows = "1,,,Paint,,,,\n2,,2027-01-08,Sand,,,,Paint\n3,,,Buy paper,,,,Sand"

    task = import_task(session, ASANA_HEADER + rows)

    assert list_subtasks(task) == [("Sand", True), ("Buy paper", False)]


def test_asana_subtask_belongs_to_the_nearest_parent_of_that_name(session):
    import_file(session, ASANA_HEADER + "1,,,Paint,Hall,,,\n2,,,Paint,Roof,,,\n3,,,Sand,,,,Paint")

    assert Task.objects.get(subtask_count=1).section.name == "Roof"


def test_details_of_an_asana_subtask_are_kept_in_the_description(session):
    task = import_task(session, ASANA_HEADER + "1,,,Paint,,,,\n2,,,Sand,,2027-02-01,dusty,Paint")

    assert task.description == "Subtask “Sand”: Due: 2027-02-01; Tags: dusty"


def test_asana_tasks_that_are_each_others_parent_are_both_kept(session):
    task = import_task(session, ASANA_HEADER + "1,,,Paint,,,,Sand\n2,,,Sand,,,,Paint")

    assert (task.title, list_subtasks(task)) == ("Paint", [("Sand", False)])


@pytest.mark.parametrize(
    ("value", "priority"), [("1", "critical"), ("2.0", "high"), ("3", "medium"), ("4", "medium")]
)
def test_todoist_priority_1_is_the_highest(session, value, priority):
    assert import_task(session, TODOIST_HEADER + f"task,Pay,{value},1").priority == priority


def test_todoist_rows_belong_to_the_section_and_task_above(session):
    rows = (
        "meta,view_style=list\nsection,Admin\ntask,Pay,4,1\nnote,By card,,,Mia (7)\ntask,Sign,4,2"
    )

    task = import_task(session, TODOIST_HEADER + rows)

    assert (task.section.name, list_subtasks(task)) == ("Admin", [("Sign", False)])
    assert [comment.body for comment in list_comments(task)] == ["Mia wrote:\nBy card"]


def test_todoist_labels_move_to_the_description(session):
    task = import_task(session, TODOIST_HEADER + "task,Ask @mia to pay @bills @home,4,1")

    assert (task.title, task.description) == ("Ask @mia to pay", "Labels: bills, home")


def test_todoist_deadline_is_the_due_date_of_a_task_without_a_date(session):
    task = import_task(session, TODOIST_HEADER + "task,Pay,4,1,,,,,2027-03-15")

    assert task.due_at == datetime(2027, 3, 15, tzinfo=UTC)


@time_machine.travel(datetime(2027, 3, 10, 12, tzinfo=UTC))
def test_todoist_repeat_starts_on_its_next_day_in_its_zone(session):
    task = import_task(session, TODOIST_HEADER + "task,Water,4,1,,,every monday at 9am,Asia/Tokyo")

    assert task.recurrence == {"rule": "FREQ=WEEKLY;BYDAY=MO", "timeZone": "Asia/Tokyo"}
    assert task.due_at == datetime(2027, 3, 15, 0, tzinfo=UTC)


@pytest.mark.parametrize(
    ("markdown", "expected_description"),
    [
        ("Ask for **two quotes**.", "Ask for two quotes."),
        ("See [the plan](https://example.com/a)", "See the plan (https://example.com/a)"),
        ('[https://example.com](https://example.com "smartCard-inline")', "https://example.com"),
        ("2**3**4, `**code**` and ~~cancelled~~", "2**3**4, `**code**` and ~~cancelled~~"),
    ],
)
def test_trello_description_has_no_bold_or_link_marks(markdown, expected_description):
    board = {"lists": [], "cards": [{"id": "card", "name": "Book", "desc": markdown}]}

    assert import_task(factories.SessionFactory(), board).description == expected_description
