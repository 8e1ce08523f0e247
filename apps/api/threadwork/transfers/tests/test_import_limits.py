"""What exceeds a limit of a task or a session is kept as text."""

import pytest

from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.tasks.models import Section, Task
from threadwork.transfers.tests.import_helpers import import_file, import_task, list_subtasks

pytestmark = pytest.mark.django_db


def test_section_beyond_the_limit_is_kept_in_the_description(session):
    rows = "".join(f"\nPaint,Room {index}" for index in range(limits.SESSION_SECTIONS + 1))

    import_file(session, "Task,Section" + rows)

    assert Section.objects.count() == limits.SESSION_SECTIONS
    assert Task.objects.get(section=None).description == "Section: Room 100"


def test_long_title_is_kept_whole_in_the_description(session):
    title = "word " * 60 + "end"

    task = import_task(session, f"Task\n{title}")

    assert len(task.title) <= limits.TASK_TITLE
    assert task.description == f"Title: {title}"


def test_long_description_continues_in_comments(session):
    notes = "0123456789" * 1500

    task = import_task(session, f"Task,Notes\nPaint,{notes}")

    comments = Message.objects.filter(reply_to=task.message_id).order_by("sequence")
    assert task.description + "".join(comment.body for comment in comments) == notes


def test_subtask_beyond_the_limit_is_kept_in_the_description(session):
    cell = "\n".join(f"[ ] Step {index}" for index in range(limits.CHECKLIST_ITEMS + 1))

    task = import_task(session, f'Task,Subtasks\nPaint,"{cell}"')

    assert len(list_subtasks(task)) == task.subtask_count == limits.CHECKLIST_ITEMS
    assert task.description == "Subtask: Step 200"
