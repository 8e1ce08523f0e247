from testing.clients import run_commit_hooks
from threadwork.chat.sending import send_message
from threadwork.notifications.models import Notification, NotificationKind, RefKind


def send_mention(session, user, text="hello"):
    """Send a message from the owner of `session` that mentions `user`."""
    with run_commit_hooks():
        return send_message(
            user=session.owner,
            session_id=session.id,
            body=f"<@{user.id}> {text}",
            mentions=[user.id],
        )


def create_notification(session, user, kind=NotificationKind.SHARED, task=None, **fields):
    fields.setdefault("actor", session.owner)
    if task:
        fields.update(ref_kind=RefKind.TASK, ref_id=task.id)
    return Notification.objects.create(session=session, user=user, kind=kind, **fields)
