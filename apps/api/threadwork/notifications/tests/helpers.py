from testing.clients import create_client, run_commit_hooks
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


def send_text(session, author=None, body="Hello", **fields):
    """Send a message through the API, by default as the owner of `session`, and return its JSON."""
    client = create_client(author or session.owner)
    return client.post(f"/sessions/{session.id}/messages", {"body": body, **fields}).json()


def list_entries(user):
    return create_client(user).get("/notifications").json()["results"]


def format_headline(entry):
    return "".join(span["text"] for span in entry["headline"])


def list_headlines(user):
    return [format_headline(entry) for entry in list_entries(user)]


def list_texts(user):
    """The headline and preview of each entry, newest first."""
    return [(format_headline(entry), entry["preview"]) for entry in list_entries(user)]


def list_kinds(user):
    return [entry["kind"] for entry in list_entries(user)]
