"""Moves a user's read marker, and changes which of their mentions are unread."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.chat.mentions import build_mention_filter
from threadwork.chat.models import Message, ReadMarker, UnreadMention
from threadwork.chat.serializers import SessionReadSerializer
from threadwork.core.errors import InvalidFieldError, NotFoundError
from threadwork.core.realtime import publish_event
from threadwork.core.serializers import serialize_output
from threadwork.notifications.models import Notification
from threadwork.notifications.services import (
    mark_addressed_notifications_read,
    mark_message_notifications_read,
)
from threadwork.sessions.access import get_session
from threadwork.sessions.models import SessionAccess

_NOTIFICATIONS = Notification.objects.filter(user=OuterRef("user"), session=OuterRef("session"))
# Built once, because every open chat repeats the request and building takes longer than the query.
_SESSION_ROWS = SessionAccess.objects.values_list(
    "session__last_sequence", Exists(_NOTIFICATIONS.filter(read=False))
)


@transaction.atomic
def mark_read(
    *,
    user: User,
    session_id: UUID,
    sequence: int,
    mention_sequences: Collection[int] | None = None,
    version: int | None = None,
) -> ReadMarker:
    """Move the marker forward only, so that a delayed request from another device is harmless.

    The mentions and replies in `mention_sequences` become read, also after the marker. By default,
    all up to `sequence` do.
    """
    rows = list(_SESSION_ROWS.filter(user=user, session_id=session_id))
    if not rows:
        raise NotFoundError()
    [(last_sequence, has_unread_notifications)] = rows
    marker = _lock_marker(user, session_id)
    if version is not None and version < marker.version:
        return marker

    sequence = min(sequence, last_sequence)
    seen_mention_count = 0
    if mention_sequences is None:
        seen_mention_count, _ = _list_mentions(marker).filter(sequence__lte=sequence).delete()
    elif mention_sequences:
        is_seen = Q(session=session_id, sequence__in=mention_sequences)
        seen_mention_count, _ = _list_mentions(marker).filter(is_seen).delete()
        seen_ids = Message.objects.filter(is_seen).values_list("id", flat=True)
        mark_addressed_notifications_read(user=user, message_ids=seen_ids)
    has_advanced = sequence > marker.sequence
    if has_advanced:
        marker.sequence = sequence
        marker.is_marked_unread = False
        marker.save(update_fields=["sequence", "is_marked_unread"])
    if has_advanced or seen_mention_count:
        if has_unread_notifications:
            mark_message_notifications_read(user=user, message_ids=_list_read_message_ids(marker))
        _publish_marker(marker)
    return marker


@transaction.atomic
def mark_unread(
    *, user: User, session_id: UUID, sequence: int, version: int | None = None
) -> ReadMarker:
    """Make the message at `sequence` and all later ones unread, with their mentions."""
    session = get_session(user, session_id)
    if not 1 <= sequence <= session.last_sequence:
        raise InvalidFieldError("sequence", "That message isn't in this session.")
    marker = _lock_marker(user, session_id)
    if version is not None and version < marker.version:
        return marker

    marker.sequence = min(marker.sequence, sequence - 1)
    marker.version += 1
    marker.is_marked_unread = True
    marker.save()
    mentions = Message.objects.filter(
        build_mention_filter(user.id), session=session, sequence__gte=sequence
    ).exclude(author=user)
    UnreadMention.objects.bulk_create(
        (
            UnreadMention(session=session, user=user, sequence=mention_sequence)
            for mention_sequence in mentions.values_list("sequence", flat=True)
        ),
        ignore_conflicts=True,
    )
    _publish_marker(marker)
    return marker


def _list_mentions(marker: ReadMarker) -> QuerySet[UnreadMention]:
    return UnreadMention.objects.filter(session=marker.session_id, user=marker.user_id)


def _list_read_message_ids(marker: ReadMarker) -> QuerySet[Message, UUID]:
    """Those up to `marker`, except the mentions that are still unread."""
    messages = Message.objects.filter(session=marker.session_id, sequence__lte=marker.sequence)
    unread_sequences = _list_mentions(marker).values("sequence")
    return messages.exclude(sequence__in=unread_sequences).values_list("id", flat=True)


def _lock_marker(user: User, session_id: UUID) -> ReadMarker:
    markers = ReadMarker.objects.select_for_update()
    marker, is_created = markers.get_or_create(session_id=session_id, user=user)
    if is_created:
        # A concurrent deletion of `user` cannot see the uncommitted row.
        lock_user(user.id)
    return marker


def _publish_marker(marker: ReadMarker) -> None:
    payload = serialize_output(SessionReadSerializer, marker)
    publish_event("session:read", payload, user_ids=[marker.user_id])
