from datetime import timedelta

from django.utils import timezone

from dev.seed.timeline import Studio
from threadwork.chat.models import Message
from threadwork.chat.read_state import mark_read
from threadwork.notifications.models import Notification
from threadwork.sessions.access import list_reachable_session_ids

UNREAD_PERIOD = timedelta(minutes=55)


def create_read_markers(studio: Studio) -> None:
    """Mark messages and notifications older than UNREAD_PERIOD as read, for every user."""
    read_until = timezone.now() - UNREAD_PERIOD
    Notification.objects.filter(created_at__lt=read_until).update(read=True)
    for user in studio.users.values():
        for session_id in list_reachable_session_ids(user):
            read_messages = Message.objects.filter(session=session_id, created_at__lt=read_until)
            mark_read(user=user, session_id=session_id, sequence=read_messages.count())
