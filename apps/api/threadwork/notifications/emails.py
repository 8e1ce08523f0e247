from collections.abc import Sequence

from django.conf import settings
from django.core.mail import EmailMessage

from threadwork.accounts.models import User
from threadwork.notifications.feed import FeedEntry
from threadwork.notifications.models import (
    DELETION_OUTCOMES,
    Notification,
    NotificationKind,
    RefKind,
)

MAX_LISTED_ENTRY_COUNT = 20
FOOTER = "To choose what Threadwork emails you, open Profile, then Notifications."

_LINK_PARAMETERS: dict[str, str] = {
    RefKind.MESSAGE: "message",
    RefKind.TASK: "task",
    RefKind.EVENT: "event",
    RefKind.ACCESS_REQUEST: "request",
}


def create_unread_email(user: User, entries: Sequence[FeedEntry]) -> EmailMessage:
    """A plain-text email, so that no user text is interpreted as markup."""
    paragraphs = [
        f"{entry.title}\n{entry.preview}\n{_build_link(entry.notification)}"
        for entry in entries[:MAX_LISTED_ENTRY_COUNT]
    ]
    if len(entries) > MAX_LISTED_ENTRY_COUNT:
        paragraphs.append(f"And {len(entries) - MAX_LISTED_ENTRY_COUNT} more in the app.")
    return EmailMessage(
        subject=_format_subject(entries),
        body="\n\n".join([*paragraphs, FOOTER]),
        to=[str(user.email)],
        headers={"Auto-Submitted": "auto-generated"},
    )


def _format_subject(entries: Sequence[FeedEntry]) -> str:
    # Splitting removes every kind of line break, which a header cannot hold.
    title = " ".join(entries[0].title.split())
    return title if len(entries) == 1 else f"{title}, and {len(entries) - 1} more"


def _build_link(notification: Notification) -> str:
    session_url = f"{settings.PUBLIC_URL}/s/{notification.session_id}"
    # The session opens at the first unread message, which precedes that of `new_messages`.
    if notification.ref_kind is None or notification.kind == NotificationKind.NEW_MESSAGES:
        return session_url
    if notification.outcome in DELETION_OUTCOMES:
        return session_url
    return f"{session_url}?{_LINK_PARAMETERS[notification.ref_kind]}={notification.ref_id}"
