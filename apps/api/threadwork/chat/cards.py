"""Cards: messages that show a task, event, checklist or file."""

from collections.abc import Collection
from uuid import UUID

from threadwork.chat.models import Message, MessageKind
from threadwork.chat.services import append_message, save_quoted_message
from threadwork.core.serializers import OutputSerializer
from threadwork.sessions.models import ItemKind, SyncedItem
from threadwork.sessions.writes import SessionWrite

CARD_KINDS = {
    ItemKind.TASK: MessageKind.TASK_CARD,
    ItemKind.EVENT: MessageKind.EVENT_CARD,
    ItemKind.CHECKLIST: MessageKind.CHECKLIST_CARD,
    ItemKind.FILE: MessageKind.FILE,
}


def post_card(
    write: SessionWrite,
    item: SyncedItem,
    serializer: type[OutputSerializer],
    *,
    preview: str,
    reply_to: Message | None = None,
) -> Message:
    """Save `item` with a new card as its `message`.

    The item is published first, so that clients have it when the card arrives.
    """
    card = Message(kind=CARD_KINDS[item.item_kind], ref_id=item.id, body=preview, reply_to=reply_to)
    # Each model in CARD_KINDS has this foreign key, which is checked at commit.
    item.message_id = card.id  # type: ignore[attr-defined]
    write.save_item(item, serializer)
    return append_message(write, card)


def detach_card(write: SessionWrite, *, message_id: UUID) -> None:
    """Mark a card's item as deleted."""
    card = Message.objects.get(id=message_id)
    if card.ref_id is not None:
        card.ref_id = None
        card.body = ""
        save_quoted_message(write, card)


def detach_cards(write: SessionWrite, *, message_ids: Collection[UUID]) -> None:
    """`detach_card` as a bulk write."""
    write.update_items(Message.objects.filter(id__in=message_ids), ref_id=None, body="")
    write.update_items(Message.objects.filter(reply_to__in=message_ids))
