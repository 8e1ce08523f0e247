"""Each action, crossed with each level, follower state and toggle of one observer."""

from datetime import datetime
from itertools import product

import pytest
from django.core import mail
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from testing.clients import create_client
from testing.factories import (
    EventFactory,
    MessageFactory,
    SessionFactory,
    TaskFactory,
    create_participant,
)
from threadwork.notifications.jobs import EMAIL_DELAY, email_unread_notifications
from threadwork.notifications.models import Device, SessionPreference
from threadwork.sessions.models import AccessRequest, Level
from threadwork.tasks.models import FollowState

pytestmark = pytest.mark.django_db

LEVELS = ["all", "relevant", "none"]
EMAILED_KINDS = {
    "mentioned",
    "replied",
    "assigned",
    "approval_requested",
    "access_denied",
    "event_invited",
    "event_changed",
}
DUE_AT, END_AT = "2030-03-12T09:00:00Z", "2030-03-12T10:00:00Z"


class Actions:
    """What the session's owner does. The observer has no role in `task`."""

    def __init__(self):
        self.session = SessionFactory(type="full")
        self.observer = create_participant(self.session, Level.COMMENT)
        self.task = TaskFactory(session=self.session)
        self.client = create_client(self.session.owner)

    def post(self, resource, **fields):
        return self.client.post(f"/sessions/{self.session.id}/{resource}", fields)

    def send(self, **fields):
        return self.post("messages", body="Hello", **fields)

    def create_message(self, author=None, **fields):
        return MessageFactory(session=self.session, author=author or self.session.owner, **fields)

    def reply_to_observer(self, **fields):
        return self.send(replyToId=self.create_message(self.observer).id, **fields)

    def reply_to_comment(self):
        return self.send(replyToId=self.create_message(reply_to=self.task.message).id)

    def attach_file(self):
        fields = {"file": SimpleUploadedFile("a.txt", b"a"), "replyToId": self.task.message_id}
        return self.client.post(f"/sessions/{self.session.id}/files", fields, format="multipart")

    def update_task(self, **fields):
        return self.client.patch(f"/tasks/{self.task.id}", fields)

    def request_approval(self, **fields):
        approver_id = self.observer.id
        return self.update_task(
            needsApproval=True, approverId=approver_id, status="pending", **fields
        )

    def update_event(self, **fields):
        event = EventFactory(
            session=self.session,
            start_at=datetime.fromisoformat(DUE_AT),
            attendee_ids=[self.observer.id],
        )
        return self.client.patch(f"/events/{event.id}", fields)

    def update_session(self, **fields):
        return self.client.patch(f"/sessions/{self.session.id}", fields)

    def deny_request(self):
        request = AccessRequest.objects.create(
            session=self.session, user=self.observer, level=Level.EDIT
        )
        return self.client.patch(f"/access-requests/{request.id}", {"state": "denied"})


# The expected kind at the levels all, relevant and none.
SILENT = (None, None, None)
MESSAGE = ("new_messages", None, None)
MENTION = ("mentioned", "mentioned", "mentioned")
REPLY = ("replied", "replied", None)
CHANGE = ("task_changed", "task_changed", None)
STATUS = ("status_changed", "status_changed", None)
ASSIGNMENT = ("assigned", "assigned", "assigned")
APPROVAL = ("approval_requested", "approval_requested", "approval_requested")
INVITATION = ("event_invited", "event_invited", "event_invited")
EVENT_CHANGE = ("event_changed", "event_changed", None)
DENIAL = ("access_denied", "access_denied", "access_denied")

# (action, expected for a follower of the task, expected for anyone else)
CASES = {
    "message": (lambda act: act.send(), MESSAGE, MESSAGE),
    "mention": (lambda act: act.send(mentions=[act.observer.id]), MENTION, MENTION),
    "everyone": (lambda act: act.send(mentionsEveryone=True), MENTION, MENTION),
    "reply": (lambda act: act.reply_to_observer(), REPLY, REPLY),
    "reply with mention": (
        lambda act: act.reply_to_observer(mentions=[act.observer.id]),
        MENTION,
        MENTION,
    ),
    "comment": (lambda act: act.send(replyToId=act.task.message_id), REPLY, MESSAGE),
    "nested comment": (lambda act: act.reply_to_comment(), REPLY, MESSAGE),
    "attachment": (lambda act: act.attach_file(), REPLY, MESSAGE),
    "new checklist": (lambda act: act.post("checklists", title="Pack"), MESSAGE, MESSAGE),
    "new event": (
        lambda act: act.post("events", title="Demo", startAt=DUE_AT, endAt=END_AT),
        MESSAGE,
        MESSAGE,
    ),
    "new event with attendee": (
        lambda act: act.post(
            "events", title="Demo", startAt=DUE_AT, endAt=END_AT, attendeeIds=[act.observer.id]
        ),
        INVITATION,
        INVITATION,
    ),
    "event location": (lambda act: act.update_event(location="Roof"), EVENT_CHANGE, EVENT_CHANGE),
    "event notes": (lambda act: act.update_event(notes="Agenda"), SILENT, SILENT),
    "new task": (lambda act: act.post("tasks", title="Copy", dueAt=DUE_AT), MESSAGE, MESSAGE),
    "new assigned task": (
        lambda act: act.post("tasks", title="Copy", assigneeId=act.observer.id),
        ASSIGNMENT,
        ASSIGNMENT,
    ),
    "completion": (lambda act: act.update_task(status="completed"), CHANGE, SILENT),
    "new due date": (lambda act: act.update_task(dueAt=DUE_AT), CHANGE, SILENT),
    "deletion": (lambda act: act.client.delete(f"/tasks/{act.task.id}"), CHANGE, SILENT),
    "new priority": (lambda act: act.update_task(priority="high"), SILENT, SILENT),
    "assignment with due date": (
        lambda act: act.update_task(assigneeId=act.observer.id, dueAt=DUE_AT),
        ASSIGNMENT,
        ASSIGNMENT,
    ),
    "approval request with assignment": (
        lambda act: act.request_approval(assigneeId=act.observer.id),
        APPROVAL,
        APPROVAL,
    ),
    "session status": (lambda act: act.update_session(status="done"), STATUS, STATUS),
    "session name": (lambda act: act.update_session(name="Renamed"), SILENT, SILENT),
    "denial": (lambda act: act.deny_request(), DENIAL, DENIAL),
}


@pytest.mark.parametrize(
    ("case", "level", "is_following", "is_enabled"),
    list(product(CASES, LEVELS, [True, False], [True, False])),
)
def test_action_reaches_the_expected_channels(time_machine, case, level, is_following, is_enabled):
    perform_action, follower_kinds, other_kinds = CASES[case]
    kind = (follower_kinds if is_following else other_kinds)[LEVELS.index(level)]
    actions = Actions()
    observer = actions.observer
    SessionPreference.objects.create(session=actions.session, user=observer, notify=level)
    FollowState.objects.create(task=actions.task, user=observer, is_following=is_following)
    Device.objects.create(user=observer, prefs={kind: is_enabled} if kind else {})

    assert perform_action(actions).status_code < 300
    time_machine.move_to(timezone.now() + EMAIL_DELAY)
    email_unread_notifications()

    should_push = is_enabled and level != "none"
    entries = create_client(observer).get("/notifications").json()["results"]
    assert [(row["kind"], row["shouldPush"]) for row in entries] == (
        [(kind, should_push)] if kind else []
    )
    assert len(mail.outbox) == int(should_push and kind in EMAILED_KINDS)
    assert not actions.session.owner.notifications.exists()
