"""Mails sign-in codes. No reply depends on whether the address is registered."""

import logging
import textwrap
from contextlib import suppress
from threading import Thread

from django.core.mail import EmailMessage
from django.db import transaction
from django.utils import timezone

from threadwork.accounts import sign_in_limits
from threadwork.accounts.models import SignInCode, SignInEvent, SignInEventKind, User
from threadwork.accounts.sign_in_codes import CODE_LIFETIME, derive_code, lock_code, renew_code
from threadwork.core import limits
from threadwork.core.errors import InvalidFieldError, MailUnavailableError, ThrottledError
from threadwork.core.mail import (
    AddressRejectedError,
    MailError,
    MailServerError,
    MailTimeoutError,
    send_email,
)

logger = logging.getLogger(__name__)

EMAIL_BODY = """Enter this code in Threadwork to sign in:

{code}

It works once, for 10 minutes. If you didn't ask for it, you can ignore this email.

If Threadwork asks for the long code, enter {long_code}.
"""

LONG_CODE_EMAIL_BODY = """Enter this long code in Threadwork to sign in:

{long_code}

Too many wrong codes were tried, so you get a long one. Enter all 16 digits, even if Threadwork \
first asks for 6.

It works once, for 10 minutes. If you didn't ask for it, you can ignore this email.
"""


def send_sign_in_code(*, email: str, client_address: str = "") -> None:
    client_key = sign_in_limits.hash_client_address(client_address)
    if sign_in_limits.is_client_email_limited(client_key):
        _send_to_active_user(email, client_key)
        raise ThrottledError(
            "Too many codes were requested from your network. If you've signed in before, use "
            "the code in your newest email. If you're new here, try another network."
        )

    with transaction.atomic():
        stored_code = lock_code(email)
        _enforce_address_limits(stored_code, client_key)
        renew_code(stored_code)
        # Counted before the send, so that concurrent requests cannot exceed the limits.
        event = SignInEvent.objects.create(
            kind=SignInEventKind.EMAIL_PENDING, email=email, client_key=client_key
        )

    message = _create_email(stored_code, client_key)
    if User.objects.filter(email=email, is_active=False).exists():
        # Only connects, so that an outage gives the same reply as for any other address.
        message.to = []
    _send_counted_email(message, event)


def _enforce_address_limits(stored_code: SignInCode, client_key: str) -> None:
    emails = sign_in_limits.list_blocking_emails(stored_code, client_key)
    if any(event.kind == SignInEventKind.EMAIL_SENT for event in emails):
        raise ThrottledError("We've already emailed you a code. Use the one in your newest email.")
    if emails:
        raise MailUnavailableError()


def _send_counted_email(message: EmailMessage, event: SignInEvent) -> None:
    events = SignInEvent.objects.filter(id=event.id)
    try:
        _send_and_log(message)
    except MailServerError as error:
        events.delete()
        raise MailUnavailableError() from error
    except MailError as error:
        # A client can cause this failure by its choice of address, so it counts against the client.
        # Otherwise one client could keep all of the concurrent sends busy.
        events.update(email="")
        if isinstance(error, MailTimeoutError):
            # The email may still arrive, so it also counts against the address.
            SignInEvent.objects.create(kind=SignInEventKind.EMAIL_PENDING, email=event.email)
        if isinstance(error, AddressRejectedError):
            text = "This address doesn't accept email. Check it and try again."
            raise InvalidFieldError("email", text, code="mail_failed") from error
        raise MailUnavailableError() from error
    events.update(kind=SignInEventKind.EMAIL_SENT)


def _send_to_active_user(email: str, client_key: str) -> None:
    """People behind one router share a client's limit, so it must not stop a user's code."""
    if not User.objects.filter(email=email, is_active=True).exists():
        return
    with transaction.atomic():
        stored_code = lock_code(email)
        renewed_at = stored_code.expires_at - CODE_LIFETIME
        if renewed_at > timezone.now() - sign_in_limits.RESEND_INTERVAL:
            return
        renew_code(stored_code)
    # In a thread, because waiting for SMTP would reveal that the address is registered.
    message = _create_email(stored_code, client_key)
    Thread(target=_send_ignoring_errors, args=[message], name="sign-in-email").start()


def _send_ignoring_errors(message: EmailMessage) -> None:
    with suppress(MailError):
        _send_and_log(message)


def _send_and_log(message: EmailMessage) -> None:
    try:
        send_email(message)
    except MailError as error:
        logger.error("Sign-in mail failed with %s", error)
        raise


def _create_email(stored_code: SignInCode, client_key: str) -> EmailMessage:
    long_code = derive_code(stored_code, limits.LONG_SIGN_IN_CODE)
    is_blocked = sign_in_limits.is_short_code_blocked(stored_code.email, client_key)
    code = long_code if is_blocked else derive_code(stored_code, limits.SIGN_IN_CODE)
    template = LONG_CODE_EMAIL_BODY if is_blocked else EMAIL_BODY
    body = template.format(code=code, long_code=" ".join(textwrap.wrap(long_code, 4)))
    return EmailMessage(f"{code} is your Threadwork code", body, to=[stored_code.email])
