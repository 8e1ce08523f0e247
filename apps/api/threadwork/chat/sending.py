"""Sends text messages, one or several per transaction."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from django.db import IntegrityError

from threadwork.accounts.models import User
from threadwork.chat.cancellations import require_not_cancelled
from threadwork.chat.models import Message, UsedMessageId
from threadwork.chat.notifications import notify_posted
from threadwork.chat.serializers import MessageSerializer
from threadwork.chat.services import build_text_message, post_text_messages
from threadwork.core.errors import ApplicationError
from threadwork.core.serializers import Payload, serialize_output
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite, lock_session
from threadwork.tasks.discussions import update_discussion_counts
from threadwork.tasks.reserved_cards import post_reserved_card, require_unreserved_id

_USED_IDS = UsedMessageId.objects.values_list("id", flat=True)


@dataclass(kw_only=True)
class MessageDraft:
    user: User
    body: str
    message_id: UUID = field(default_factory=uuid4)
    mentions: Sequence[UUID] = ()
    mentions_everyone: bool = False
    reply_to_id: UUID | None = None


class SentMessage(NamedTuple):
    message: Message
    payload: Payload


def send_message(*, session_id: UUID, **fields: Any) -> Message:
    """`fields` are those of `MessageDraft`."""
    return _write_drafts(session_id, [MessageDraft(**fields)])[0].message


def send_messages(
    session_id: UUID, drafts: Sequence[MessageDraft]
) -> Sequence[Payload | Exception]:
    """Return each draft's payload, or its error. A failed draft does not affect the others."""
    if len(drafts) > 1:
        # A rejected draft, or two with one id, roll the batch back. Each is then written singly.
        with suppress(ApplicationError, IntegrityError):
            return [sent.payload for sent in _write_drafts(session_id, drafts)]
    return [_write_single_draft(session_id, draft) for draft in drafts]


def _write_single_draft(session_id: UUID, draft: MessageDraft) -> Payload | Exception:
    try:
        return _write_drafts(session_id, [draft])[0].payload
    except Exception as error:
        return error


def _write_drafts(session_id: UUID, drafts: Sequence[MessageDraft]) -> list[SentMessage]:
    with lock_session(drafts[0].user, session_id, Level.READ, allow_archived=True) as write:
        # With `IsAnyOf`, PostgreSQL would plan this statement again on each call.
        used_ids = set(_USED_IDS.filter(id__in=[draft.message_id for draft in drafts]))
        messages, new_messages, payloads = [], [], {}
        for draft in drafts:
            message = _find_duplicate(write, draft) if draft.message_id in used_ids else None
            if message is None:
                message = _build_message(write, draft)
                new_messages.append(message)
            else:
                payloads[message.id] = serialize_output(MessageSerializer, message)
            messages.append(message)
        payloads |= post_text_messages(write, new_messages)
        for message in new_messages:
            update_discussion_counts(write, reply=message)
        notify_posted(write, new_messages)
        return [SentMessage(message, payloads[message.id]) for message in messages]


def _find_duplicate(write: SessionWrite, draft: MessageDraft) -> Message | None:
    """The message that `draft` already created. Raises if its id is cancelled or reserved."""
    # Acknowledging a duplicate writes nothing, so it needs only what reading the message needs.
    write.authorize_actor(draft.user, Level.READ, allow_archived=True)
    if existing := write.find_existing_by_id(Message, draft.message_id):
        return existing
    require_not_cancelled(write, draft.message_id)
    require_unreserved_id(draft.message_id)
    return None


def _build_message(write: SessionWrite, draft: MessageDraft) -> Message:
    write.authorize_actor(draft.user, Level.COMMENT)
    post_reserved_card(write, draft.reply_to_id)
    return build_text_message(
        write,
        message_id=draft.message_id,
        body=draft.body,
        mentions=draft.mentions,
        mentions_everyone=draft.mentions_everyone,
        reply_to_id=draft.reply_to_id,
    )
