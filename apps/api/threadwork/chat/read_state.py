"""Moves a user's read marker, and changes which of their mentions are unread."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.chat.mentions import build_mention_filter
from threadwork.chat.models import Message, ReadMarker, UnreadMention
from threadwork.chat.serializers import SessionReadSerializer
from threadwork.core.errors import InvalidFieldError
from threadwork.core.realtime import publish_event
from threadwork.core.serializers import serialize_output
from threadwork.notifications.services import (
    mark_addressed_notifications_read,
    mark_message_notifications_read,
)
from threadwork.sessions.access import get_session
from threadwork.sessions.models import Session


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
    session = get_session(user, session_id)
    marker = _lock_marker(user, session)
    if version is not None and version < marker.version:
        return marker

    sequence = min(sequence, session.last_sequence)
    unread_mentions = UnreadMention.objects.filter(session=session, user=user)
    is_seen = (
        Q(sequence__lte=sequence)
        if mention_sequences is None
        else Q(sequence__in=mention_sequences)
    )
    seen_mention_count, _ = unread_mentions.filter(is_seen).delete()
    has_advanced = sequence > marker.sequence
    if has_advanced:
        marker.sequence = sequence
        marker.is_marked_unread = False
        marker.save(update_fields=["sequence", "is_marked_unread"])
    messages = Message.objects.filter(session=session)
    if mention_sequences:
        seen_ids = messages.filter(is_seen).values_list("id", flat=True)
        mark_addressed_notifications_read(user=user, message_ids=seen_ids)
    if has_advanced or seen_mention_count:
        read_messages = messages.filter(sequence__lte=marker.sequence).exclude(
            sequence__in=unread_mentions.values("sequence")
        )
        mark_message_notifications_read(
            user=user, message_ids=read_messages.values_list("id", flat=True)
        )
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
    marker = _lock_marker(user, session)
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


def _lock_marker(user: User, session: Session) -> ReadMarker:
    markers = ReadMarker.objects.select_for_update()
    marker, is_created = markers.get_or_create(session=session, user=user)
    if is_created:
        # A concurrent deletion of `user` cannot see the uncommitted row.
        lock_user(user.id)
    return marker


def _publish_marker(marker: ReadMarker) -> None:
    payload = serialize_output(SessionReadSerializer, marker)
    publish_event("session:read", payload, user_ids=[marker.user_id])
