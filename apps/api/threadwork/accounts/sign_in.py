"""Sign-in with a mailed code, and sign-out."""

import logging
import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from knox.models import AuthToken

from threadwork.accounts.models import SignInCode, User
from threadwork.accounts.services import create_user
from threadwork.core import limits
from threadwork.core.errors import InvalidFieldError, ThrottledError
from threadwork.core.realtime import close_room, get_token_room

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
# Counted in PostgreSQL, so that this bound on guessing also holds while Redis is down.
MAX_REQUEST_COUNT = 10
REQUEST_WINDOW = timedelta(hours=1)

MAIL_BODY = """Enter this code in Threadwork to sign in:

{code}

It works once, for 10 minutes. If you didn't ask for it, you can ignore this email.
"""


@dataclass
class SignInResult:
    token: str
    user: User


def send_sign_in_code(*, email: str) -> None:
    code = _create_code(email)
    try:
        send_mail(f"{code} is your Threadwork code", MAIL_BODY.format(code=code), None, [email])
    # ValueError: an address that cannot be encoded in a mail header.
    except (OSError, ValueError) as error:
        logger.error("Sign-in mail failed with %s", type(error).__name__)
        message = "We couldn't send the email. Check the address and try again."
        raise InvalidFieldError("email", message, code="mail_failed") from error


def sign_in(*, email: str, code: str) -> SignInResult:
    with transaction.atomic():
        stored_code = SignInCode.objects.select_for_update().filter(email=email).first()
        if stored_code is None or not _is_usable(stored_code):
            message = "This code is no longer valid. Ask for a new one."
            raise InvalidFieldError("code", message, code="code_expired")

        if constant_time_compare(stored_code.digest, _hash_code(email, code)):
            stored_code.digest = ""
            stored_code.save()
            return issue_token(email=email)

        stored_code.attempt_count += 1
        stored_code.save()
    # Raised after the commit, so that the failed attempt stays counted.
    message = "That code isn't right. Check it and try again."
    raise InvalidFieldError("code", message, code="code_incorrect")


def issue_token(*, email: str) -> SignInResult:
    """Sign in a verified address. Its first sign-in creates the user."""
    user = User.objects.filter(email=email).first() or create_user(email=email)
    _, token = AuthToken.objects.create(user)
    return SignInResult(token, user)


def revoke_token(*, auth_token: AuthToken) -> None:
    room = get_token_room(auth_token.digest)
    auth_token.delete()
    close_room(room)


@transaction.atomic
def _create_code(email: str) -> str:
    now = timezone.now()
    stored_code, _ = SignInCode.objects.select_for_update().get_or_create(email=email)
    if stored_code.window_started_at <= now - REQUEST_WINDOW:
        stored_code.window_started_at = now
        stored_code.request_count = 0
    if stored_code.request_count >= MAX_REQUEST_COUNT:
        raise ThrottledError("Too many codes were requested. Try again in an hour.")

    code = "".join(secrets.choice("0123456789") for _ in range(limits.SIGN_IN_CODE))
    stored_code.digest = _hash_code(email, code)
    stored_code.expires_at = now + CODE_LIFETIME
    stored_code.attempt_count = 0
    stored_code.request_count += 1
    stored_code.save()
    return code


def _is_usable(stored_code: SignInCode) -> bool:
    return (
        stored_code.digest != ""
        and stored_code.expires_at > timezone.now()
        and stored_code.attempt_count < MAX_ATTEMPT_COUNT
    )


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
