"""Sends text messages, one or several per transaction."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from django.db import IntegrityError

from threadwork.accounts.models import User
from threadwork.chat.cancellations import require_not_cancelled
from threadwork.chat.models import Cancellation, Message
from threadwork.chat.notifications import notify_posted
from threadwork.chat.services import post_text_message
from threadwork.core.errors import ApplicationError
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite, lock_session
from threadwork.tasks.discussions import update_discussion_counts
from threadwork.tasks.reserved_cards import (
    post_reserved_card,
    require_unreserved_id,
    select_card_ids,
)


@dataclass(kw_only=True)
class MessageDraft:
    user: User
    body: str
    message_id: UUID = field(default_factory=uuid4)
    mentions: Sequence[UUID] = ()
    mentions_everyone: bool = False
    reply_to_id: UUID | None = None


def send_message(*, session_id: UUID, **fields: Any) -> Message:
    """`fields` are those of `MessageDraft`."""
    [message] = _write_drafts(session_id, [MessageDraft(**fields)])
    return message


def send_messages(
    session_id: UUID, drafts: Sequence[MessageDraft]
) -> Sequence[Message | Exception]:
    """Return each draft's message, or its error. A failed draft does not affect the others."""
    if len(drafts) > 1:
        # A rejected draft, or two with one id, roll the batch back. Each is then written singly.
        with suppress(ApplicationError, IntegrityError):
            return _write_drafts(session_id, drafts)
    return [_write_single_draft(session_id, draft) for draft in drafts]


def _write_single_draft(session_id: UUID, draft: MessageDraft) -> Message | Exception:
    try:
        return _write_drafts(session_id, [draft])[0]
    except Exception as error:
        return error


def _write_drafts(session_id: UUID, drafts: Sequence[MessageDraft]) -> list[Message]:
    with lock_session(drafts[0].user, session_id, Level.READ, allow_archived=True) as write:
        draft_ids = [draft.message_id for draft in drafts]
        stored = Message.objects.filter(id__in=draft_ids).values_list("id", flat=True)
        cancelled = Cancellation.objects.filter(item_id__in=draft_ids).values_list("item_id")
        used_ids = set(stored.union(cancelled, select_card_ids(draft_ids), all=True))
        previous_sequence = write.session.last_sequence
        messages = [
            _write_draft(write, draft, is_id_used=draft.message_id in used_ids) for draft in drafts
        ]
        notify_posted(write, [row for row in messages if row.sequence > previous_sequence])
        return messages


def _write_draft(write: SessionWrite, draft: MessageDraft, *, is_id_used: bool) -> Message:
    if is_id_used:
        # Acknowledging a duplicate writes nothing, so it needs only what reading the message needs.
        write.authorize_actor(draft.user, Level.READ, allow_archived=True)
        if existing := write.find_existing_by_id(Message, draft.message_id):
            return existing
        require_not_cancelled(write, draft.message_id)
        require_unreserved_id(draft.message_id)
    write.authorize_actor(draft.user, Level.COMMENT)
    post_reserved_card(write, draft.reply_to_id)
    message = post_text_message(
        write,
        message_id=draft.message_id,
        body=draft.body,
        mentions=draft.mentions,
        mentions_everyone=draft.mentions_everyone,
        reply_to_id=draft.reply_to_id,
    )
    update_discussion_counts(write, reply=message)
    return message
