"""Exchanges a mailed code for a token."""

from dataclasses import dataclass

from django.conf import settings
from django.db import transaction
from django.utils.crypto import constant_time_compare

from threadwork.accounts import sign_in_limits
from threadwork.accounts.models import SignInCode, SignInEvent, SignInEventKind, User
from threadwork.accounts.services import create_user
from threadwork.accounts.sign_in_codes import derive_code, expire_code
from threadwork.accounts.tokens import create_token
from threadwork.core import limits
from threadwork.core.errors import ForbiddenError, InvalidFieldError, ThrottledError
from threadwork.invitations.selectors import list_pending_invitations


@dataclass
class SignInResult:
    token: str
    user: User


def sign_in(*, email: str, code: str, client_address: str, device_name: str = "") -> SignInResult:
    if not _redeem_code(email, code, sign_in_limits.hash_client_address(client_address)):
        # Raised after the commit, so that the guess stays counted.
        message = "That code isn't right. Check your newest email, or ask for a new code."
        raise InvalidFieldError("code", message, code="code_incorrect")
    return issue_token(email=email, device_name=device_name)


@transaction.atomic
def issue_token(*, email: str, device_name: str = "") -> SignInResult:
    """Sign in a verified address. Its first sign-in creates the user.

    The errors reveal whether the address is registered, so only its owner may see them.
    """
    # The lock makes a concurrent `disable_user` revoke this token too.
    user = User.objects.select_for_update(no_key=True).filter(email=email).first()
    if user is None and not can_sign_up(email):
        raise ForbiddenError(
            "This address can't create an account on this server. Use your work address, or ask "
            "someone there to invite you by email.",
            code="sign_up_restricted",
        )
    if user is not None and not user.is_active:
        message = "Your account is disabled. Ask the person who runs this server."
        raise ForbiddenError(message, code="user_disabled")
    user = user or create_user(email=email)
    return SignInResult(create_token(user=user, device_name=device_name), user)


def can_sign_up(email: str) -> bool:
    """The one rule for who may become a user."""
    return not settings.SIGNUP_DOMAINS or _is_expected_address(email)


def _is_expected_address(email: str) -> bool:
    """Whether the domain of `email` is in SIGNUP_DOMAINS, or it has a pending invitation."""
    if email.rpartition("@")[2] in settings.SIGNUP_DOMAINS:
        return True
    return list_pending_invitations().filter(email=email).exists()


@transaction.atomic
def _redeem_code(email: str, code: str, client_key: str) -> bool:
    """Return whether `code` matches, and expire it if so."""
    stored_code = SignInCode.objects.select_for_update().filter(email=email).first()
    is_short_code = len(code) != limits.LONG_SIGN_IN_CODE
    if is_short_code:
        _enforce_guess_limits(email, client_key)

    length = limits.SIGN_IN_CODE if is_short_code else limits.LONG_SIGN_IN_CODE
    if stored_code and constant_time_compare(code, derive_code(stored_code, length)):
        if stored_code.is_expired:
            message = "This code is no longer valid. Ask for a new one."
            raise InvalidFieldError("code", message, code="code_expired")
        expire_code(stored_code)
        if _is_expected_address(email):
            sign_in_limits.exempt_emails_from_client_limit(email, client_key)
        return True

    # Also without a stored code, so that no reply reveals whether one was mailed.
    if is_short_code:
        SignInEvent.objects.create(
            kind=SignInEventKind.WRONG_GUESS, email=email, client_key=client_key
        )
    return False


def _enforce_guess_limits(email: str, client_key: str) -> None:
    if sign_in_limits.is_short_code_blocked(email, client_key):
        raise ThrottledError(
            "Too many wrong codes were tried. Enter the long code from the email instead."
        )
    if not sign_in_limits.has_attempts_left(email, client_key):
        message = "Too many wrong codes were tried. Ask for a new code, or enter the long code."
        raise InvalidFieldError("code", message, code="code_expired")
