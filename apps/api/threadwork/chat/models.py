from collections.abc import Collection
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.utils import timezone

from threadwork.accounts.models import User
from threadwork.chat.plain_text import MENTION_TOKEN, to_plain_text
from threadwork.core import limits
from threadwork.core.models import SearchTextField, create_choice_constraint
from threadwork.sessions.models import ItemKind, Session, SyncedItem

# Filtering on this lets PostgreSQL use the `message_with_mentions` index.
HAS_MENTIONS = ~Q(mentions=[])
# A token has 39 code points, and up to MESSAGE_MENTIONS tokens count as one each in MESSAGE_BODY.
UNCOUNTED_TOKEN_LENGTH = 38
MAX_STORED_BODY_LENGTH = limits.MESSAGE_BODY + limits.MESSAGE_MENTIONS * UNCOUNTED_TOKEN_LENGTH


def load_display_names(user_ids: Collection[UUID]) -> dict[UUID, str]:
    if not user_ids:
        return {}
    return dict(User.objects.filter(id__in=user_ids).values_list("id", "display_name"))


def build_preview(body: str) -> str:
    """The first MESSAGE_PREVIEW code points of `body`, without a partial mention token."""
    end = limits.MESSAGE_PREVIEW
    for token in MENTION_TOKEN.finditer(body):
        if token.start() < end < token.end():
            end = token.start()
    return body[:end]


class MessageKind(models.TextChoices):
    TEXT = "text"
    TASK_CARD = "task_card"
    EVENT_CARD = "event_card"
    CHECKLIST_CARD = "checklist_card"
    FILE = "file"
    SYSTEM = "system"


# The body of the system message that announces an outsider, who is its author.
OUTSIDER_JOINED_BODY = "joined from outside the account"


class Message(SyncedItem):
    """Messages are soft-deleted, so `sequence` runs 1, 2, 3... in each session without gaps.

    Rows are removed only with their whole session. Foreign keys to Message therefore use
    DO_NOTHING, which lets Django delete a session's messages without loading them.
    """

    item_kind = ItemKind.MESSAGE
    creator_field = "author"

    # Negative for a message that is not in the chat: see `imported_messages.py`.
    sequence = models.IntegerField()
    author = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    kind = models.CharField(max_length=16, choices=MessageKind, default=MessageKind.TEXT)
    body = models.CharField(max_length=MAX_STORED_BODY_LENGTH)
    search_text = SearchTextField()
    mentions = ArrayField(models.UUIDField(), default=list)
    mentions_everyone = models.BooleanField(default=False, db_default=False)
    # A card's item. Null once the item or the card is deleted.
    ref_id = models.UUIDField(null=True)
    reply_to = models.ForeignKey(
        "self", models.DO_NOTHING, null=True, related_name="replies", db_index=False
    )
    # [{"emoji": str, "user_ids": [str]}], in order of first use. The session lock serializes
    # updates, and a page of messages needs no further query.
    reactions = models.JSONField(default=list)
    pinned_at = models.DateTimeField(null=True)
    edited_at = models.DateTimeField(null=True)
    deleted = models.BooleanField(default=False)

    class Meta(SyncedItem.Meta):
        indexes = [
            *SyncedItem.Meta.indexes,
            models.Index(name="message_author", fields=["author", "session"]),
            models.Index(
                name="message_replies", fields=["reply_to"], condition=Q(reply_to__isnull=False)
            ),
            models.Index(
                name="message_pinned",
                fields=["session", "pinned_at"],
                condition=Q(pinned_at__isnull=False),
            ),
            models.Index(
                name="message_with_mentions", fields=["session", "sequence"], condition=HAS_MENTIONS
            ),
            models.Index(
                name="message_to_everyone",
                fields=["session", "sequence"],
                condition=Q(mentions_everyone=True),
            ),
            GinIndex(name="message_mentions", fields=["mentions"]),
        ]
        constraints = [
            create_choice_constraint("kind", MessageKind),
            models.UniqueConstraint(name="message_sequence", fields=["session", "sequence"]),
            models.CheckConstraint(
                name="message_deleted_has_no_text",
                condition=Q(deleted=False) | Q(body="", search_text=""),
            ),
        ]

    @property
    def searchable_texts(self) -> list[str]:
        """Takes one statement if the message has `mentions`. See `search/name_changes.py`."""
        if self.kind != MessageKind.TEXT:
            return []
        return [to_plain_text(self.body, self.mentions, load_display_names(self.mentions))]

    @property
    def preview(self) -> str:
        return build_preview(self.body)


class ReadMarker(models.Model):
    session = models.ForeignKey(
        Session, models.CASCADE, related_name="read_markers", db_index=False
    )
    user = models.ForeignKey(User, models.CASCADE, related_name="read_markers")
    sequence = models.PositiveIntegerField(default=0)
    # Incremented by each "mark as unread". A request that carries an older version is ignored.
    version = models.PositiveIntegerField(default=0, db_default=0)
    # Until `sequence` advances, the unread count is at least 1, even after the user's own message.
    is_marked_unread = models.BooleanField(default=False, db_default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="readmarker_unique", fields=["session", "user"])
        ]


class UnreadMention(models.Model):
    """A message that mentions `user`, who has not seen it. It can precede their read marker."""

    session = models.ForeignKey(Session, models.CASCADE, related_name="+", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="unread_mentions")
    sequence = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="unreadmention_unique", fields=["session", "user", "sequence"]
            )
        ]


class Cancellation(models.Model):
    """The id of a message or upload that `user` cancelled. It rejects a request still in flight."""

    pk = models.CompositePrimaryKey("item_id", "user_id")
    item_id = models.UUIDField()
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)


class UsedMessageId(models.Model):
    """A database view with the ids of messages, of cancellations and of the cards that tasks
    reserve. The SQL is in the migration `used_message_ids`.
    """

    id = models.UUIDField(primary_key=True)

    class Meta:
        managed = False
        db_table = "chat_used_message_id"
