"""A message's `search_text` holds the names that it mentions, so a new name re-indexes it."""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.chat.models import Message, MessageKind, load_display_names
from threadwork.chat.plain_text import to_plain_text
from threadwork.core.expressions import IsAnyOf
from threadwork.core.scheduling import enqueue_job
from threadwork.core.text import build_search_text
from threadwork.search.models import NameChange

BATCH_SIZE = 500
# A write that read the earlier name has committed by then.
FINAL_PASS_DELAY = timedelta(minutes=1)


def record_name_change(user: User) -> None:
    """Call in the transaction that changes the `display_name` of `user`, who is locked."""
    NameChange.objects.update_or_create(user=user, defaults={"changed_at": timezone.now()})
    enqueue_job(reindex_mentions, str(user.id))


def finish_name_changes() -> None:
    """Recovers a lost job, and the messages that were being written during the change."""
    for change in NameChange.objects.filter(changed_at__lt=timezone.now() - FINAL_PASS_DELAY):
        reindex_mentions(str(change.user_id))
        NameChange.objects.filter(user=change.user_id, changed_at=change.changed_at).delete()


@shared_task
def reindex_mentions(user_id: str) -> None:
    messages = Message.objects.filter(kind=MessageKind.TEXT, mentions__contains=[user_id])
    message_ids = list(messages.values_list("id", flat=True))
    for start in range(0, len(message_ids), BATCH_SIZE):
        _reindex_messages(message_ids[start : start + BATCH_SIZE])


def _reindex_messages(message_ids: list[UUID]) -> None:
    messages = Message.objects.filter(IsAnyOf("id", message_ids))
    rows = list(messages.values_list("id", "revision", "body", "mentions", "search_text"))
    names = load_display_names({user_id for *_, mentions, _ in rows for user_id in mentions})
    for message_id, revision, body, mentions, stored_text in rows:
        search_text = build_search_text([to_plain_text(body, mentions, names)])
        if search_text != stored_text:
            # One row at a time needs no session lock, and `revision` excludes a concurrent edit.
            Message.objects.filter(id=message_id, revision=revision).update(search_text=search_text)
