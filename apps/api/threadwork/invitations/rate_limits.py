"""Limits on invitation emails. They are counted in PostgreSQL, so they hold while Redis is down."""

from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import salted_hmac

from threadwork.core import limits
from threadwork.core.advisory_locks import acquire_advisory_lock
from threadwork.core.errors import ThrottledError
from threadwork.invitations.models import InvitationEmail

WINDOW = timedelta(days=1)


def hash_mailbox(email: str) -> str:
    """The same key for the aliases of a mailbox: `a.b+tag@x.com` and `ab@x.com`."""
    local_part, _, domain = email.rpartition("@")
    mailbox = local_part.partition("+")[0].replace(".", "")
    return salted_hmac("invitation-mailbox", f"{mailbox}@{domain}").hexdigest()


def enforce_email_limits(*, sender_key: str, recipient_key: str) -> None:
    """Raise 429 unless one more email is allowed. Call with the sender locked, as the last lock."""
    acquire_advisory_lock(recipient_key)
    emails = InvitationEmail.objects.filter(created_at__gt=timezone.now() - WINDOW)
    if emails.filter(sender_key=sender_key).count() >= limits.DAILY_SENT_INVITATIONS:
        raise ThrottledError(
            f"You can send {limits.DAILY_SENT_INVITATIONS} invitations a day. "
            "Share the link instead, or continue tomorrow."
        )
    received_emails = emails.filter(recipient_key=recipient_key)
    sender_keys = list(received_emails.values_list("sender_key", flat=True))
    if (
        len(sender_keys) >= limits.DAILY_RECEIVED_INVITATIONS
        or sender_keys.count(sender_key) >= limits.DAILY_RECEIVED_INVITATIONS_PER_SENDER
    ):
        message = (
            "This address has had too many invitations today. "
            "Share the link instead, or try again tomorrow."
        )
        raise ThrottledError(message, field_errors={"email": [message]})
