"""Imported comments and their cards have negative sequence numbers, which precede the chat.

Discussions and search include them. The chat's history and the unread counts do not.
"""

from collections.abc import Sequence

from django.db.models import Min

from threadwork.chat.models import Message
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.sessions.staged_writes import StagedWrite


def insert_imported_messages(staged: StagedWrite, messages: Sequence[Message]) -> None:
    """`messages` is oldest first. Needs no session lock, because staged writes run in turn."""
    earlier_imports = Message.objects.filter(session=staged.session, sequence__lt=0)
    min_sequence = earlier_imports.aggregate(sequence=Min("sequence", default=0))["sequence"]
    revision = staged.reserve_bulk_revision()
    for sequence, message in enumerate(messages, start=min_sequence - len(messages)):
        message.session, message.author_id = staged.session, staged.actor_id
        message.sequence, message.revision = sequence, revision
    Message.objects.bulk_create(messages, batch_size=INSERT_BATCH_SIZE)
