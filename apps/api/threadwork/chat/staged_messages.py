"""Adds thousands of messages to a chat in a staged write. See `sessions/staged_writes.py`.

The messages get their sequence numbers under the session lock, which rewrites each index entry.
The search index would take most of that time, so `search_text` is filled after the commit.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from threadwork.chat.models import Message
from threadwork.core.expressions import IsAnyOf
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.core.text import build_search_text
from threadwork.sessions.staged_writes import StagedWrite
from threadwork.sessions.writes import SessionWrite

# Staged messages have temporary sequence numbers above this, which no chat reaches.
STAGED_SEQUENCE_OFFSET = 2**30


def stage_messages(staged: StagedWrite, messages: Sequence[Message]) -> None:
    """Follow it with `append_staged_messages`, and after the commit with `index_messages`."""
    revision = staged.reserve_bulk_revision()
    for sequence, message in enumerate(messages, start=STAGED_SEQUENCE_OFFSET + 1):
        message.session, message.author_id = staged.session, staged.actor_id
        message.sequence, message.revision = sequence, revision
        message.is_staged = True
    Message.objects.bulk_create(messages, batch_size=INSERT_BATCH_SIZE)


def append_staged_messages(write: SessionWrite) -> None:
    """Move the staged messages to the end of the chat."""
    session = write.session
    messages = Message.objects.filter(session=session, sequence__gt=STAGED_SEQUENCE_OFFSET)
    session.last_sequence += messages.update(
        sequence=F("sequence") - STAGED_SEQUENCE_OFFSET + session.last_sequence,
        created_at=timezone.now(),
    )


def index_messages(message_ids: Collection[UUID]) -> None:
    """Fill `search_text`. A rerun resumes."""
    # The filter also excludes a message that is edited or deleted meanwhile.
    unindexed = Message.objects.filter(search_text="", deleted=False)
    for message in unindexed.filter(IsAnyOf("id", message_ids)):
        search_text = build_search_text(message.searchable_texts)
        # One row at a time needs no session lock, and cannot deadlock with a bulk write.
        unindexed.filter(id=message.id).update(search_text=search_text)
