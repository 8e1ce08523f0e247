from datetime import datetime, timedelta
from typing import cast

from django.db import models
from django.db.models import Q
from django.utils import timezone

from threadwork.accounts.models import Account, Team, User
from threadwork.core import limits
from threadwork.core.models import BaseModel, create_choice_constraint
from threadwork.sessions.models import Level, Session

LIFETIME = timedelta(days=limits.INVITATION_DAYS)


class InvitationState(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    # Never stored: `current_state` derives it from `sent_at`.
    EXPIRED = "expired"


class Invitation(BaseModel):
    """To an `account` and its `teams`, or to a `session` at `level`. One per target and address."""

    sender = models.ForeignKey(User, models.CASCADE, related_name="sent_invitations")
    email = models.EmailField(max_length=limits.EMAIL)
    account = models.ForeignKey(Account, models.CASCADE, null=True, related_name="invitations")
    teams = models.ManyToManyField(Team, related_name="+")
    session = models.ForeignKey(Session, models.CASCADE, null=True, related_name="invitations")
    level = models.PositiveSmallIntegerField(choices=Level, null=True)
    state = models.CharField(
        max_length=16, choices=InvitationState, default=InvitationState.PENDING
    )
    sent_at = models.DateTimeField(default=timezone.now)
    is_undeliverable = models.BooleanField(default=False)

    class Meta:
        constraints = [
            create_choice_constraint("state", InvitationState),
            models.CheckConstraint(
                name="invitation_has_one_target",
                condition=Q(account__isnull=False, session=None, level=None)
                | Q(account=None, session__isnull=False, level__isnull=False),
            ),
            models.UniqueConstraint(name="invitation_account_unique", fields=["email", "account"]),
            models.UniqueConstraint(name="invitation_session_unique", fields=["email", "session"]),
        ]

    @property
    def target_name(self) -> str:
        return cast(Account | Session, self.account or self.session).name

    @property
    def expires_at(self) -> datetime:
        return self.sent_at + LIFETIME

    @property
    def current_state(self) -> str:
        is_expired = self.state == InvitationState.PENDING and self.expires_at <= timezone.now()
        return InvitationState.EXPIRED if is_expired else self.state


class InvitationEmail(models.Model):
    """A queued or sent email. It outlives its invitation, because the rate limits count it."""

    invitation = models.ForeignKey(Invitation, models.SET_NULL, null=True, related_name="emails")
    # From `rate_limits.hash_mailbox`.
    sender_key = models.CharField(max_length=64, db_index=True)
    recipient_key = models.CharField(max_length=64, db_index=True)
    created_at = models.DateTimeField(default=timezone.now)
    # Null once no further attempt follows.
    next_attempt_at = models.DateTimeField(null=True, default=timezone.now, db_index=True)
