import secrets
from typing import cast
from uuid import UUID

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models import Q
from django.utils import timezone

from threadwork.core import limits
from threadwork.core.models import BaseModel, create_choice_constraint, create_not_empty_constraint

# Omits the look-alike characters 0, O, 1, I and L.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(limits.INVITE_CODE))


class Role(models.TextChoices):
    ADMIN = "admin"
    MEMBER = "member"


class User(BaseModel, AbstractBaseUser):
    """A deleted user keeps an inactive row without email or account, as the author of messages."""

    password = None  # type: ignore[assignment]
    last_login = None

    email = models.EmailField(max_length=limits.EMAIL, unique=True, null=True)
    display_name = models.CharField(max_length=limits.DISPLAY_NAME, default="")
    avatar = models.FileField(max_length=255, default="")
    avatar_version = models.PositiveIntegerField(default=0)
    time_zone = models.CharField(max_length=limits.TIME_ZONE, default="UTC")
    # The current account: new sessions, labels and teams are created in it.
    account = models.ForeignKey("Account", models.PROTECT, null=True, related_name="+")
    is_active = models.BooleanField(default=True)

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_active_has_email_and_account",
                condition=Q(is_active=False) | Q(email__isnull=False, account__isnull=False),
            )
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def current_account_id(self) -> UUID:
        """`account_id`, which is null only for a deleted user."""
        return cast(UUID, self.account_id)

    @property
    def avatar_url(self) -> str | None:
        return f"/users/{self.id}/avatar?version={self.avatar_version}" if self.avatar else None


class Account(BaseModel):
    name = models.CharField(max_length=limits.ACCOUNT_NAME)
    owner = models.ForeignKey(User, models.PROTECT, related_name="owned_accounts")
    # True for the account created at the owner's first sign-in, which the owner cannot leave.
    is_personal = models.BooleanField(default=False)
    invite_code = models.CharField(
        max_length=limits.INVITE_CODE, unique=True, default=generate_invite_code
    )

    class Meta:
        constraints = [
            create_not_empty_constraint("name"),
            models.UniqueConstraint(
                name="account_one_personal_per_owner",
                fields=["owner"],
                condition=Q(is_personal=True),
            ),
        ]


class AccountMember(BaseModel):
    account = models.ForeignKey(Account, models.CASCADE, related_name="members", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=16, choices=Role, default=Role.MEMBER)

    class Meta:
        constraints = [
            create_choice_constraint("role", Role),
            models.UniqueConstraint(name="accountmember_unique", fields=["account", "user"]),
        ]

    @property
    def is_permanent(self) -> bool:
        """Whether the account is the user's personal one."""
        return self.account.is_personal and self.account.owner_id == self.user_id


class Team(BaseModel):
    account = models.ForeignKey(Account, models.CASCADE, related_name="teams")
    name = models.CharField(max_length=limits.TEAM_NAME)

    class Meta:
        constraints = [create_not_empty_constraint("name")]


class TeamMember(BaseModel):
    team = models.ForeignKey(Team, models.CASCADE, related_name="members", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="team_memberships")

    class Meta:
        constraints = [models.UniqueConstraint(name="teammember_unique", fields=["team", "user"])]


class TokenDevice(models.Model):
    """The name that a client gave at sign-in. A token without one has no row."""

    # The migration declares this foreign key with ON DELETE CASCADE, so that deleting tokens in SQL
    # works, as the restore procedure does.
    token = models.OneToOneField(
        "knox.AuthToken",
        models.DO_NOTHING,
        primary_key=True,
        db_constraint=False,
        related_name="device",
    )
    name = models.CharField(max_length=limits.DEVICE_NAME)


def generate_seed() -> str:
    return secrets.token_hex(32)


class SignInCode(models.Model):
    """The seed from which `sign_in_codes.derive_code` computes the codes of an address."""

    email = models.EmailField(max_length=limits.EMAIL, primary_key=True)
    seed = models.CharField(max_length=64, default=generate_seed)
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(default=timezone.now)

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= timezone.now()


class SignInEventKind(models.TextChoices):
    # The mail server has not accepted the email.
    EMAIL_PENDING = "email_pending"
    EMAIL_SENT = "email_sent"
    WRONG_GUESS = "wrong_guess"


class SignInEvent(models.Model):
    """What `sign_in_limits` counts. An empty `email` or `client_key` exempts it from that limit."""

    kind = models.CharField(max_length=16, choices=SignInEventKind)
    email = models.EmailField(max_length=limits.EMAIL)
    client_key = models.CharField(max_length=64)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(name="signinevent_email", fields=["email", "created_at"]),
            models.Index(name="signinevent_client", fields=["client_key", "created_at"]),
        ]
        constraints = [create_choice_constraint("kind", SignInEventKind)]
