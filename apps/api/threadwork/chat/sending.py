"""Sends text messages, alone or several in one transaction."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from django.contrib.postgres.expressions import ArraySubquery
from django.db import IntegrityError, transaction
from django.db.models import QuerySet

from threadwork.accounts.models import User
from threadwork.chat.models import Message
from threadwork.chat.services import post_text_message
from threadwork.core.compiled_queries import compile_model_query
from threadwork.core.errors import ApplicationError, NotFoundError
from threadwork.core.expressions import IsAnyOf
from threadwork.core.idempotency import find_existing
from threadwork.sessions.access import require_unarchived
from threadwork.sessions.models import Level, Session
from threadwork.sessions.writes import SessionWrite, select_for_write
from threadwork.tasks.replies import update_reply_count


@dataclass(kw_only=True)
class MessageDraft:
    user: User
    body: str
    message_id: UUID = field(default_factory=uuid4)
    mentions: Sequence[UUID] = ()
    reply_to_id: UUID | None = None


def send_messages(
    session_id: UUID, drafts: Sequence[MessageDraft]
) -> Sequence[Message | Exception]:
    """Return each draft's message, or the error that refused it. The others are unaffected."""
    try:
        return _write_drafts(session_id, drafts)
    except ApplicationError as refusal:
        if len(drafts) == 1:
            return [refusal]
    except IntegrityError:
        # A repeat was in this batch, or committed while this batch waited for the lock.
        pass
    return [_write_alone(session_id, draft) for draft in drafts]


def _write_alone(session_id: UUID, draft: MessageDraft) -> Message | Exception:
    try:
        return _write_drafts(session_id, [draft])[0]
    except Exception as error:
        return error


@compile_model_query
def _lock_with_stored_ids(session_id: Any, message_ids: Any) -> QuerySet[Session]:
    stored_ids = Message.objects.filter(IsAnyOf("id", message_ids)).values("id")
    sessions = select_for_write(Session.objects.filter(id=session_id))
    return sessions.annotate(stored_ids=ArraySubquery(stored_ids))


@transaction.atomic
def _write_drafts(session_id: UUID, drafts: Sequence[MessageDraft]) -> list[Message]:
    message_ids = [draft.message_id for draft in drafts]
    sessions: list[Any] = _lock_with_stored_ids(session_id=session_id, message_ids=message_ids)
    if not sessions:
        raise NotFoundError()
    write = SessionWrite(sessions[0], drafts[0].user.id)
    messages = [
        _write_draft(write, draft, is_repeat=draft.message_id in sessions[0].stored_ids)
        for draft in drafts
    ]
    write.finish()
    return messages


def _write_draft(write: SessionWrite, draft: MessageDraft, *, is_repeat: bool) -> Message:
    write.actor_id = draft.user.id
    write.require_level(Level.COMMENT)
    require_unarchived(write.session)
    if is_repeat:
        expected = {"session_id": write.session.id, "author_id": write.actor_id}
        if existing := find_existing(Message, draft.message_id, **expected):
            return existing
    message = post_text_message(
        write,
        message_id=draft.message_id,
        body=draft.body,
        mentions=draft.mentions,
        reply_to_id=draft.reply_to_id,
    )
    update_reply_count(write, reply=message)
    return message


def send_message(*, session_id: UUID, **fields: Any) -> Message:
    """`fields` are those of `MessageDraft`."""
    [outcome] = send_messages(session_id, [MessageDraft(**fields)])
    if isinstance(outcome, Exception):
        raise outcome
    return outcome
