from typing import ClassVar
from uuid import UUID

from django.db import models
from django.db.models import Q
from django.db.models.functions import Greatest, Least, Lower, Now
from django.utils import timezone

from threadwork.accounts.models import Account, Team, User
from threadwork.core import limits
from threadwork.core.models import (
    BaseModel,
    SearchTextField,
    create_choice_constraint,
    create_color_constraint,
    create_not_empty_constraint,
)

# The `Tombstone.kind` of a row that is not a `SyncedItem`.
UNSYNCED_KIND = ""


class Level(models.IntegerChoices):
    """Ordered: each level includes the ones below it."""

    READ = 1
    COMMENT = 2
    EDIT = 3
    OWNER = 4


class SessionType(models.TextChoices):
    CHAT = "chat"
    FULL = "full"


class SessionStatus(models.TextChoices):
    ACTIVE = "active"
    ON_HOLD = "on_hold"
    DONE = "done"


class TargetType(models.TextChoices):
    USER = "user"
    TEAM = "team"
    ACCOUNT = "account"


class AccessRequestState(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    DENIED = "denied"


class ItemKind(models.TextChoices):
    MESSAGE = "message"
    TASK = "task"
    SECTION = "section"
    EVENT = "event"
    CHECKLIST = "checklist"
    FOLDER = "folder"
    FILE = "file"


class Label(BaseModel):
    account = models.ForeignKey(Account, models.CASCADE, related_name="labels")
    name = models.CharField(max_length=limits.LABEL_NAME)
    color = models.CharField(max_length=7)

    class Meta:
        constraints = [
            create_not_empty_constraint("name"),
            create_color_constraint(),
            models.UniqueConstraint("account", Lower("name"), name="label_unique_name"),
        ]


class UntrashedSessionManager(models.Manager["Session"]):
    def get_queryset(self) -> models.QuerySet["Session"]:
        return super().get_queryset().filter(is_trashed=False)


class Session(BaseModel):
    """A direct session has a `peer` and no `account`. Its `owner` is the user who started it, and
    has no owner's rights: both users have access through a grant.
    """

    account = models.ForeignKey(Account, models.PROTECT, null=True, related_name="sessions")
    owner = models.ForeignKey(User, models.PROTECT, related_name="owned_sessions")
    peer = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    name = models.CharField(max_length=limits.SESSION_NAME)
    description = models.TextField(default="")
    type = models.CharField(max_length=16, choices=SessionType)
    status = models.CharField(max_length=16, choices=SessionStatus, default=SessionStatus.ACTIVE)
    archived = models.BooleanField(default=False)
    is_trashed = models.BooleanField(default=False, db_default=False)
    search_text = SearchTextField()
    # Advanced once per content event; see `SessionWrite`.
    revision = models.PositiveIntegerField(default=0)
    # The highest revision of an expired tombstone. A client below it cannot sync, and reloads.
    pruned_revision = models.PositiveIntegerField(default=0, db_default=0)
    last_sequence = models.PositiveIntegerField(default=0)
    # Of the tasks outside the trash. `SessionWrite` keeps them current.
    task_count = models.PositiveIntegerField(default=0, db_default=0)
    completed_task_count = models.PositiveIntegerField(default=0, db_default=0)
    # The number of users with access. `SessionWrite` and `change_access` keep it current.
    people_count = models.PositiveIntegerField(default=1, db_default=1)
    # The time of the last message, or of the last change to the session's own fields.
    updated_at = models.DateTimeField(default=timezone.now)

    objects = UntrashedSessionManager()
    with_trash = models.Manager["Session"]()

    class Meta:
        indexes = [
            models.Index(name="session_trashed", fields=["id"], condition=Q(is_trashed=True))
        ]
        constraints = [
            create_not_empty_constraint("name"),
            create_choice_constraint("type", SessionType),
            create_choice_constraint("status", SessionStatus),
            models.CheckConstraint(
                name="session_has_account_or_peer",
                condition=Q(account__isnull=False, peer=None)
                | Q(account=None, peer__isnull=False, type=SessionType.CHAT),
            ),
            models.UniqueConstraint(
                Least("owner", "peer"),
                Greatest("owner", "peer"),
                name="session_unique_direct_pair",
                condition=Q(peer__isnull=False),
            ),
        ]

    @property
    def is_direct(self) -> bool:
        return self.peer_id is not None

    def get_account(self) -> Account:
        """Not for a direct session. A caller with the Owner level never has one."""
        if self.account is None:
            raise ValueError(f"Session {self.id} is direct, so it has no account.")
        return self.account

    def get_direct_user_id(self, viewer_id: UUID) -> UUID | None:
        """The user other than `viewer_id` in a direct session, and None in any other session."""
        return self.owner_id if viewer_id == self.peer_id else self.peer_id

    @property
    def searchable_texts(self) -> list[str]:
        return [self.name]


class SessionLabel(models.Model):
    session = models.ForeignKey(
        Session, models.CASCADE, related_name="session_labels", db_index=False
    )
    label = models.ForeignKey(Label, models.CASCADE, related_name="session_labels")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="sessionlabel_unique", fields=["session", "label"])
        ]


class Grant(BaseModel):
    """Access for exactly one of `user`, `team` and `account`."""

    session = models.ForeignKey(Session, models.CASCADE, related_name="grants", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, null=True, related_name="grants")
    team = models.ForeignKey(Team, models.CASCADE, null=True, related_name="grants")
    account = models.ForeignKey(Account, models.CASCADE, null=True, related_name="grants")
    level = models.PositiveSmallIntegerField(choices=Level)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="grant_level_valid", condition=Q(level__range=(Level.READ, Level.EDIT))
            ),
            models.CheckConstraint(
                name="grant_has_one_target",
                condition=Q(user__isnull=False, team=None, account=None)
                | Q(user=None, team__isnull=False, account=None)
                | Q(user=None, team=None, account__isnull=False),
            ),
            models.UniqueConstraint(name="grant_unique_user", fields=["session", "user"]),
            models.UniqueConstraint(name="grant_unique_team", fields=["session", "team"]),
            models.UniqueConstraint(name="grant_unique_account", fields=["session", "account"]),
        ]

    @property
    def target_type(self) -> TargetType:
        if self.user_id:
            return TargetType.USER
        return TargetType.TEAM if self.team_id else TargetType.ACCOUNT

    @property
    def target_id(self) -> UUID | None:
        return self.user_id or self.team_id or self.account_id


class SessionAccess(models.Model):
    """Effective permission: a database view with the highest level per session and user.

    Filter it by `session` or by `user`; PostgreSQL applies either inside the view. A trashed
    session has no rows. The SQL is in the migration `direct_sessions`.
    """

    pk = models.CompositePrimaryKey("session_id", "user_id")
    session = models.ForeignKey(Session, models.DO_NOTHING, related_name="access")
    user = models.ForeignKey(User, models.DO_NOTHING, related_name="access")
    level = models.PositiveSmallIntegerField(choices=Level)

    class Meta:
        managed = False
        db_table = "session_access"


class AccessRequest(BaseModel):
    # No database constraint: a request for an unknown id is stored like any other, so that the
    # requester cannot tell which sessions exist.
    session = models.ForeignKey(
        Session, models.CASCADE, related_name="access_requests", db_constraint=False
    )
    user = models.ForeignKey(User, models.CASCADE, related_name="access_requests")
    level = models.PositiveSmallIntegerField(choices=Level)
    note = models.TextField(default="")
    state = models.CharField(
        max_length=16, choices=AccessRequestState, default=AccessRequestState.PENDING
    )

    class Meta:
        constraints = [
            create_choice_constraint("state", AccessRequestState),
            models.CheckConstraint(
                name="accessrequest_level_valid", condition=Q(level__range=(Level.READ, Level.EDIT))
            ),
            models.UniqueConstraint(
                name="accessrequest_one_pending",
                fields=["session", "user"],
                condition=Q(state=AccessRequestState.PENDING),
            ),
        ]


class SyncedItem(BaseModel):
    """Session content that clients cache. Write it only through `SessionWrite`."""

    item_kind: ClassVar[ItemKind]
    # The foreign key to the user who created the item.
    creator_field: ClassVar[str] = "creator"

    session = models.ForeignKey(Session, models.CASCADE, related_name="+", db_index=False)
    # The session's revision at the item's last change.
    revision = models.PositiveIntegerField(default=0)

    class Meta:
        abstract = True
        indexes = [models.Index(name="%(class)s_revision", fields=["session", "revision"])]


class Tombstone(models.Model):
    """The id of a deleted row. Clients generate ids, so rows of two kinds can share one.

    The tombstone of a `SyncedItem` has a `session` and a `revision`, and syncs like an item. That
    of any other row, such as a label or a session, has neither, and its `kind` is UNSYNCED_KIND.
    """

    pk = models.CompositePrimaryKey("id", "kind")
    id = models.UUIDField()
    session = models.ForeignKey(
        Session, models.CASCADE, null=True, related_name="+", db_index=False
    )
    kind = models.CharField(max_length=16, choices=ItemKind)
    revision = models.PositiveIntegerField(null=True)
    created_at = models.DateTimeField(default=timezone.now, db_default=Now())

    class Meta:
        indexes = [models.Index(name="tombstone_revision", fields=["session", "revision"])]
        constraints = [
            models.CheckConstraint(
                name="tombstone_synced_has_revision",
                condition=Q(kind=UNSYNCED_KIND, session=None, revision=None)
                | (~Q(kind=UNSYNCED_KIND) & Q(session__isnull=False, revision__isnull=False)),
            )
        ]


class MoveTombstone(models.Model):
    """The id of an item that moved from `session` to another one. It syncs like a `Tombstone`.

    It never expires, because an item that returns finds its card through it.
    """

    pk = models.CompositePrimaryKey("id", "kind", "session_id")
    id = models.UUIDField()
    session = models.ForeignKey(Session, models.CASCADE, related_name="+", db_index=False)
    kind = models.CharField(max_length=16, choices=ItemKind)
    revision = models.PositiveIntegerField()
    # The item's `message` in `session`.
    card_id = models.UUIDField()

    class Meta:
        indexes = [models.Index(name="movetombstone_revision", fields=["session", "revision"])]
