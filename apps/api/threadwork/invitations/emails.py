"""The invitation email goes to strangers, so it holds no name or other text that a user chose."""

import re
import unicodedata

from django.conf import settings
from django.core.mail import EmailMessage

from threadwork.core import limits
from threadwork.invitations.models import Invitation

# Excludes quoted local parts and characters such as "/", with which an address can spell a URL.
_PLAIN_ADDRESS = re.compile(r"[a-z0-9._+'&-]{1,64}@[\w.-]+")

SUBJECT = "You're invited to Threadwork"
BODY = """{sender_email} invited you to {target} on Threadwork.

Open this link on your phone, and sign in with this email address:

{url}

The invitation lasts {day_count} days. If you don't know the sender, ignore this email.
"""


def is_plain_address(email: str) -> bool:
    # IDNA encoding applies NFKC, so other forms are further aliases of the same mailbox.
    return unicodedata.is_normalized("NFKC", email) and _PLAIN_ADDRESS.fullmatch(email) is not None


def create_invitation_email(invitation: Invitation) -> EmailMessage:
    body = BODY.format(
        sender_email=invitation.sender.email,
        target="join their team" if invitation.account_id else "a project",
        url=f"{settings.PUBLIC_URL}/i/{invitation.id}",
        day_count=limits.INVITATION_DAYS,
    )
    headers = {"Auto-Submitted": "auto-generated"}
    return EmailMessage(SUBJECT, body, to=[invitation.email], headers=headers)
