"""Sends every email of the server, and classifies its failures.

The message of a `MailError` is safe to log. The SMTP reply, which can quote the recipient or the
subject, is only in its `__cause__`.
"""

import re
from contextlib import suppress
from smtplib import SMTPDataError, SMTPRecipientsRefused, SMTPResponseException, SMTPSenderRefused
from threading import BoundedSemaphore

from django.core.mail import EmailMessage, get_connection

from threadwork.core.connections import release_connection

# For a request: shorter than the app's 15-second request timeout.
REQUEST_TIMEOUT_SECONDS = 10
# For a job. A server can filter a message before it acknowledges it, and a retry after a timeout
# at that step delivers a duplicate (RFC 5321, section 6.1).
JOB_TIMEOUT_SECONDS = 120
MAX_CONCURRENT_SEND_COUNT = 16
SEMAPHORE_TIMEOUT_SECONDS = 2

# Authentication is required (RFC 4954).
_AUTHENTICATION_CODES = range(530, 539)
# RFC 5321, section 4.5.3.1.10: as a reply to RCPT, 552 is temporary.
_STORAGE_EXCEEDED_CODE = 552
# RFC 3463, class 5.7: a policy such as "relay access denied", which says nothing of the address.
_POLICY_STATUS = re.compile(rb"5\.7\.\d+\b")

_send_semaphore = BoundedSemaphore(MAX_CONCURRENT_SEND_COUNT)


class MailError(Exception):
    pass


class TemporaryMailError(MailError):
    """The same email may succeed later."""


class MailServerError(TemporaryMailError):
    """The server is unreachable, or rejects the login or the sender, so every email fails."""


class MailTimeoutError(TemporaryMailError):
    """The server stopped answering during the transfer, and may still deliver the email."""


class PermanentMailError(MailError):
    """The same email would fail again."""


class AddressRejectedError(PermanentMailError):
    pass


def send_email(message: EmailMessage, *, timeout_seconds: int = REQUEST_TIMEOUT_SECONDS) -> None:
    """Send `message` to its one recipient, or raise a `MailError`. Call it outside a transaction.

    `timeout_seconds` applies to each SMTP reply. A `message` without a recipient only connects and
    logs in.
    """
    release_connection()
    if not _send_semaphore.acquire(timeout=SEMAPHORE_TIMEOUT_SECONDS):
        raise MailServerError(f"{MAX_CONCURRENT_SEND_COUNT} emails in progress")
    try:
        _transfer_email(message, timeout_seconds)
    finally:
        _send_semaphore.release()


def _transfer_email(message: EmailMessage, timeout_seconds: int) -> None:
    message.connection = connection = get_connection(timeout=timeout_seconds)
    is_connected = False
    try:
        connection.open()
        is_connected = True
        message.send()
    # ValueError: an address or a password that cannot be encoded.
    except (OSError, ValueError) as error:
        error_class = _classify_error(error) if is_connected else MailServerError
        raise error_class(_describe_error(error)) from error
    finally:
        # A failed QUIT does not change the outcome.
        with suppress(OSError):
            connection.close()


def _classify_error(error: Exception) -> type[MailError]:
    match error:
        case SMTPRecipientsRefused():
            [(code, text)] = error.recipients.values()
            if code in _AUTHENTICATION_CODES:
                return MailServerError
            is_permanent = code >= 500 and code != _STORAGE_EXCEEDED_CODE
            is_address_error = is_permanent and not _POLICY_STATUS.match(text)
            return AddressRejectedError if is_address_error else TemporaryMailError
        case SMTPDataError() if error.smtp_code >= 500:
            return PermanentMailError
        # The domain has no IDNA encoding.
        case UnicodeError():
            return AddressRejectedError
        case SMTPSenderRefused() | ValueError():
            return MailServerError
        # smtplib raises SMTPServerDisconnected while it handles the socket's timeout.
        case OSError(__context__=TimeoutError()):
            return MailTimeoutError
    return TemporaryMailError


def _describe_error(error: Exception) -> str:
    name = type(error).__name__
    match error:
        case SMTPRecipientsRefused():
            [(code, _)] = error.recipients.values()
            return f"{name} {code}"
        case SMTPResponseException():
            return f"{name} {error.smtp_code}"
        case OSError(__context__=TimeoutError()):
            return "TimeoutError"
    return name
