"""The two codes of an email address. Both derive from one stored seed and SECRET_KEY.

A request repeats the codes while they are valid, so it cannot invalidate those that another person
requested, and it gives a guess no second code to match.
"""

from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import salted_hmac

from threadwork.accounts.models import SignInCode, SignInEvent, generate_seed

CODE_LIFETIME = timedelta(minutes=10)


def lock_code(email: str) -> SignInCode:
    """A new row is expired until `renew_code`."""
    stored_code, _ = SignInCode.objects.select_for_update().get_or_create(email=email)
    return stored_code


def renew_code(stored_code: SignInCode) -> None:
    now = timezone.now()
    if stored_code.is_expired:
        stored_code.seed = generate_seed()
        stored_code.created_at = now
    stored_code.expires_at = now + CODE_LIFETIME
    stored_code.save()


def expire_code(stored_code: SignInCode) -> None:
    stored_code.expires_at = timezone.now()
    stored_code.save()


def erase_sign_in_history(email: str | None) -> None:
    SignInCode.objects.filter(email=email).delete()
    SignInEvent.objects.filter(email=email).delete()


def derive_code(stored_code: SignInCode, length: int) -> str:
    """`length` is part of the HMAC key, so the short code reveals nothing of the long one."""
    digest = salted_hmac(f"sign-in-code:{length}", stored_code.seed, algorithm="sha256").digest()
    return str(int.from_bytes(digest) % 10**length).zfill(length)
