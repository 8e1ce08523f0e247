"""Cards: messages that show a task, event, checklist or file."""

from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db.models import OuterRef, QuerySet, TextField, UUIDField

from threadwork.chat.models import Message, MessageKind
from threadwork.chat.notifications import withdraw_message_notifications
from threadwork.chat.services import append_message, append_messages, save_quoted_message
from threadwork.core.expressions import IsAnyOf, ValueById
from threadwork.sessions.items import get_item_type
from threadwork.sessions.models import SyncedItem
from threadwork.sessions.writes import SessionWrite


def build_card(item: SyncedItem, preview: str) -> Message:
    return Message(kind=get_item_type(item.item_kind).card_kind, ref_id=item.id, body=preview)


def post_card(
    write: SessionWrite,
    item: SyncedItem,
    *,
    preview: str,
    reply_to: Message | None = None,
) -> Message:
    """Save `item` with a new card as its `message`.

    The item is published first, so that clients have it when the card arrives.
    """
    card = build_card(item, preview)
    card.reply_to = reply_to
    # Each model with a `card_kind` has this foreign key, which is checked at commit.
    item.message_id = card.id  # type: ignore[attr-defined]
    write.save_item(item)
    return append_message(write, card)


def insert_with_cards(
    write: SessionWrite, items: Sequence[Any], *, preview_field: str
) -> list[Message]:
    """`post_card` for new `items` of one kind. Several are a bulk write."""
    if len(items) == 1:
        return [post_card(write, items[0], preview=getattr(items[0], preview_field))]
    for item in items:
        item.message = build_card(item, getattr(item, preview_field))
    cards = [item.message for item in items]
    write.insert_items(items)
    append_messages(write, cards)
    return cards


def post_cards(write: SessionWrite, items: QuerySet[Any], *, preview_field: str) -> None:
    """`post_card` as a bulk write, in the order of `items`, which are already saved."""
    card_kind = get_item_type(items.model.item_kind).card_kind
    cards = {
        item_id: Message(kind=card_kind, ref_id=item_id, body=preview)
        for item_id, preview in items.values_list("id", preview_field)
    }
    if cards:
        card_ids = {item_id: card.id for item_id, card in cards.items()}
        write.update_items(items, message=ValueById("id", card_ids, UUIDField()))
        append_messages(write, list(cards.values()))


def rename_card(write: SessionWrite, *, message_id: UUID, preview: str) -> None:
    """Keep a card's `body`, which quotes and previews show, equal to the name of its item."""
    card = Message.objects.filter(id=message_id, ref_id__isnull=False).exclude(body=preview).first()
    if card is not None:
        card.body = preview
        save_quoted_message(write, card)


def detach_card(write: SessionWrite, *, message_id: UUID) -> None:
    """Mark a card's item as deleted."""
    card = Message.objects.filter(id=message_id, ref_id__isnull=False).first()
    if card is not None:
        card.ref_id = None
        card.body = ""
        save_quoted_message(write, card)
        withdraw_message_notifications(write, [card.id])


def detach_cards(write: SessionWrite, *, message_ids: Collection[UUID]) -> None:
    """`detach_card` as a bulk write."""
    write.update_items(Message.objects.filter(IsAnyOf("id", message_ids)), ref_id=None, body="")
    write.update_items(Message.objects.filter(IsAnyOf("reply_to", message_ids)))
    withdraw_message_notifications(write, message_ids)


def convert_cards_to_system_messages(write: SessionWrite, phrases: Mapping[UUID, str]) -> None:
    """`phrases` has the new text by card id. `reattach_cards` reverses it."""
    cards = Message.objects.filter(IsAnyOf("id", phrases), deleted=False)
    body = ValueById("id", phrases, TextField())
    write.update_items(cards, kind=MessageKind.SYSTEM, ref_id=None, body=body, pinned_at=None)
    write.update_items(Message.objects.filter(IsAnyOf("reply_to", phrases)))
    withdraw_message_notifications(write, phrases.keys())


def reattach_card(write: SessionWrite, card: Message, *, item_id: UUID, preview: str) -> None:
    """Reverse `detach_card`, unless the card itself was deleted. Publish its item first."""
    if not card.deleted:
        card.ref_id = item_id
        card.body = preview
        save_quoted_message(write, card)


def reattach_cards(write: SessionWrite, items: QuerySet[Any], *, preview_field: str) -> None:
    """`reattach_card` as a bulk write, for the `message` of each of `items`."""
    cards = Message.objects.filter(id__in=items.values("message"), deleted=False)
    # Without the filters of `items`, whose index PostgreSQL might otherwise scan once per card.
    item = items.model._base_manager.filter(message=OuterRef("id"))
    kind = get_item_type(items.model.item_kind).card_kind
    write.update_items(cards, kind=kind, ref_id=item.values("id"), body=item.values(preview_field))
    write.update_items(Message.objects.filter(reply_to__in=cards))
