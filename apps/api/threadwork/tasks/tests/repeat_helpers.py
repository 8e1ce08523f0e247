from testing.clients import create_client
from testing.factories import SessionFactory
from threadwork.tasks.models import Task
from threadwork.tasks.tests.helpers import patch_task

# A Monday.
TODAY = "2027-03-08"
MONDAYS = "FREQ=WEEKLY;BYDAY=MO"


def build_recurrence(rule, time_zone="Europe/Berlin"):
    return {"rule": rule, "timeZone": time_zone}


def build_due(due):
    """`due` is a date, a UTC time or None."""
    if due is None:
        return {"dueAt": None}
    return {"dueAt": f"{due}Z" if "T" in due else f"{due}T00:00Z", "dueAllDay": "T" not in due}


def format_due(task):
    return task.due_at.strftime("%Y-%m-%d" if task.due_all_day else "%Y-%m-%dT%H:%M")


def post_task(rule, due=TODAY, *, session=None, time_zone="Europe/Berlin", **fields):
    session = session or SessionFactory()
    body = {"title": "Invoice", "recurrence": build_recurrence(rule, time_zone), **build_due(due)}
    return create_client(session.owner).post(f"/sessions/{session.id}/tasks", body | fields)


def create_repeating_task(*arguments, **fields):
    return Task.objects.get(id=post_task(*arguments, **fields).json()["id"])


def complete_task(task):
    """Returns the next occurrence, or None."""
    next_id = patch_task(task, status="completed").json()["nextOccurrenceId"]
    return Task.objects.get(id=next_id) if next_id else None


def list_next_dues(task, count):
    """Completes up to `count` occurrences in a row."""
    dues = []
    while len(dues) < count and (task := complete_task(task)):
        dues.append(format_due(task))
    return dues
