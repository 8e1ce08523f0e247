from datetime import datetime, timedelta

import pytest

from testing.clients import run_commit_hooks
from testing.concurrency import run_concurrently
from testing.factories import SessionFactory, TaskFactory, create_participant
from threadwork.notifications.models import Notification, NotificationKind
from threadwork.tasks.jobs import send_due_reminders
from threadwork.tasks.reminders import create_due_reminders
from threadwork.tasks.services import update_task

pytestmark = pytest.mark.django_db

DUE_AT = datetime.fromisoformat("2027-03-12T17:00Z")
REMINDER_AT = DUE_AT - timedelta(hours=1)


def create_assigned_task(*, time_zone="UTC", archived=False, **fields):
    session = SessionFactory(archived=archived)
    assignee = create_participant(session, time_zone=time_zone)
    return TaskFactory(**{"session": session, "assignee": assignee, "due_at": DUE_AT, **fields})


def create_date_only_task(due_date, time_zone):
    due_at = datetime.fromisoformat(f"{due_date}T00:00Z")
    return create_assigned_task(time_zone=time_zone, due_at=due_at, due_all_day=True)


def create_read_reminders(*, now):
    """An unread reminder is withdrawn when its task changes, so it could not be counted."""
    create_due_reminders(now=now)
    Notification.objects.update(read=True)


def list_reminded_user_ids():
    reminders = Notification.objects.filter(kind=NotificationKind.DUE_SOON).order_by("created_at")
    return list(reminders.values_list("user_id", flat=True))


def test_job_sends_the_assignee_a_notification_that_opens_the_task(events, time_machine):
    time_machine.move_to(REMINDER_AT)
    task = create_assigned_task(title="Send the deck")

    with run_commit_hooks():
        send_due_reminders()

    [payload] = events.list_payloads(task.assignee, "notification:new")
    assert (payload["kind"], payload["refId"], payload["actorId"]) == (
        "due_soon",
        str(task.id),
        None,
    )


def test_owner_is_reminded_of_their_own_task():
    session = SessionFactory()
    TaskFactory(session=session, assignee=session.owner, due_at=DUE_AT)

    create_due_reminders(now=REMINDER_AT)

    assert list_reminded_user_ids() == [session.owner_id]


@pytest.mark.parametrize(
    ("minutes_until_due", "expected_count"), [(61, 0), (60, 1), (5, 1), (-1, 0), (-5000, 0)]
)
def test_timed_task_is_reminded_only_in_its_last_hour(minutes_until_due, expected_count):
    create_assigned_task()

    create_due_reminders(now=DUE_AT - timedelta(minutes=minutes_until_due))

    assert len(list_reminded_user_ids()) == expected_count


@pytest.mark.parametrize(
    ("time_zone", "due_date", "now", "expected_count"),
    [
        ("UTC", "2027-03-12", "2027-03-11T23:30Z", 0),
        ("UTC", "2027-03-12", "2027-03-12T08:59Z", 0),
        ("UTC", "2027-03-12", "2027-03-12T09:00Z", 1),
        ("UTC", "2027-03-12", "2027-03-13T09:00Z", 0),
        ("Asia/Kathmandu", "2027-03-12", "2027-03-12T03:14Z", 0),
        ("Asia/Kathmandu", "2027-03-12", "2027-03-12T03:15Z", 1),
        ("Pacific/Kiritimati", "2027-03-12", "2027-03-11T19:00Z", 1),
        ("Pacific/Pago_Pago", "2027-03-12", "2027-03-13T10:59Z", 1),
        ("Pacific/Pago_Pago", "2027-03-12", "2027-03-13T11:00Z", 0),
        # Daylight saving transitions: a 23-hour day and a 25-hour day.
        ("America/New_York", "2027-03-14", "2027-03-14T12:59Z", 0),
        ("America/New_York", "2027-03-14", "2027-03-14T13:00Z", 1),
        ("America/New_York", "2027-11-07", "2027-11-07T13:59Z", 0),
        ("America/New_York", "2027-11-07", "2027-11-07T14:00Z", 1),
    ],
)
def test_date_only_task_is_reminded_from_nine_until_local_midnight(
    time_zone, due_date, now, expected_count
):
    create_date_only_task(due_date, time_zone)

    create_due_reminders(now=datetime.fromisoformat(now))

    assert len(list_reminded_user_ids()) == expected_count


@pytest.mark.parametrize(
    "fields", [{"status": "completed"}, {"archived": True}, {"assignee": None}, {"due_at": None}]
)
def test_ineligible_task_is_not_reminded(fields):
    create_assigned_task(**fields)

    create_due_reminders(now=REMINDER_AT)

    assert list_reminded_user_ids() == []


def test_second_run_sends_no_duplicate_reminder():
    task = create_assigned_task()
    create_due_reminders(now=REMINDER_AT)

    create_due_reminders(now=REMINDER_AT + timedelta(minutes=1))

    assert list_reminded_user_ids() == [task.assignee_id]


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_one_reminder():
    task = create_assigned_task()

    run_concurrently(*[lambda: create_due_reminders(now=REMINDER_AT)] * 4)

    assert list_reminded_user_ids() == [task.assignee_id]


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [
        ({"due_at": DUE_AT - timedelta(minutes=10)}, 2),
        ({"due_at": DUE_AT}, 1),
        ({"title": "Renamed", "status": "wip"}, 1),
    ],
)
def test_reminder_is_sent_again_only_for_a_new_due_date(changes, expected_count):
    task = create_assigned_task()
    create_read_reminders(now=REMINDER_AT)
    update_task(user=task.creator, task_id=task.id, **changes)

    create_due_reminders(now=REMINDER_AT)

    assert len(list_reminded_user_ids()) == expected_count


def test_new_due_date_withdraws_an_unread_reminder():
    task = create_assigned_task()
    create_due_reminders(now=REMINDER_AT)

    update_task(user=task.creator, task_id=task.id, due_at=DUE_AT + timedelta(days=1))

    assert list_reminded_user_ids() == []


def test_changing_to_a_later_time_zone_sends_no_duplicate_reminder():
    task = create_date_only_task("2027-03-12", "Europe/Vienna")
    create_due_reminders(now=datetime.fromisoformat("2027-03-12T08:00Z"))
    task.assignee.time_zone = "America/Los_Angeles"
    task.assignee.save()

    create_due_reminders(now=datetime.fromisoformat("2027-03-12T17:00Z"))

    assert list_reminded_user_ids() == [task.assignee_id]


def test_each_assignee_of_a_reassigned_task_is_reminded_once():
    task = create_assigned_task()
    other_participant = create_participant(task.session)
    create_read_reminders(now=REMINDER_AT)

    update_task(user=task.creator, task_id=task.id, assignee_id=other_participant.id)
    create_read_reminders(now=REMINDER_AT)
    update_task(user=task.creator, task_id=task.id, assignee_id=task.assignee_id)
    create_due_reminders(now=REMINDER_AT)

    assert list_reminded_user_ids() == [task.assignee_id, other_participant.id]


def test_changing_a_timed_task_to_date_only_with_the_same_due_at_sends_a_new_reminder():
    utc_midnight = datetime.fromisoformat("2027-01-12T00:00Z")
    task = create_assigned_task(time_zone="America/New_York", due_at=utc_midnight)
    create_read_reminders(now=utc_midnight - timedelta(hours=1))
    update_task(user=task.creator, task_id=task.id, due_all_day=True)

    create_due_reminders(now=datetime.fromisoformat("2027-01-12T14:00Z"))

    assert list_reminded_user_ids() == [task.assignee_id, task.assignee_id]
